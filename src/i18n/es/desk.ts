import type en from '../en/desk';

export default {} satisfies typeof en;
