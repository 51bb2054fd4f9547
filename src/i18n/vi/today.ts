import type en from '../en/today';

export default {
  chooseDate: 'Chọn ngày',
  chooseTime: 'Chọn giờ',
} satisfies typeof en;
