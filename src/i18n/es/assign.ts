import type en from '../en/assign';

export default {} satisfies typeof en;
