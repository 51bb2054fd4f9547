import type en from '../en/board';

export default {} satisfies typeof en;
