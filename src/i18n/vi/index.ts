import account from './account';
import assign from './assign';
import board from './board';
import clock from './clock';
import common from './common';
import desk from './desk';
import errors from './errors';
import manage from './manage';
import notifications from './notifications';
import settings from './settings';
import timesheets from './timesheets';
import today from './today';

export default {
  account,
  assign,
  board,
  clock,
  common,
  desk,
  errors,
  manage,
  notifications,
  settings,
  timesheets,
  today,
};
