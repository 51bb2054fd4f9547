import type en from '../en/manage';

export default {} satisfies typeof en;
