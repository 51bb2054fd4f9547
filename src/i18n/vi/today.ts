import type en from '../en/today';

export default {} satisfies typeof en;
