import type en from '../en/timesheets';

export default {} satisfies typeof en;
