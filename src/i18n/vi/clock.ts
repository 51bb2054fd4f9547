import type en from '../en/clock';

export default {} satisfies typeof en;
