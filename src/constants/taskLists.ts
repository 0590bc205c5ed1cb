import {HISTORY_TYPES} from './historyTypes';
import {dashboardStrings} from './strings/dashboard';
import {actionStrings, followUpStrings} from './strings/tasks';

/** The icon and text of each list of open tasks. */
export const TASK_LISTS = {
  actions: {icon: HISTORY_TYPES.action.icon, strings: actionStrings},
  followUps: {icon: HISTORY_TYPES.followup.icon, strings: followUpStrings},
  overdue: {icon: 'check-circle-outline', strings: dashboardStrings.overdue},
  today: {icon: 'calendar-check-outline', strings: dashboardStrings.today},
} as const;
