import type en from '../en/today';

export default {
  chooseDate: 'Elige un día',
  chooseTime: 'Elige una hora',
} satisfies typeof en;
