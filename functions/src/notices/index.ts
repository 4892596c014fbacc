import type {Area} from '../core/area';
import {announceCase} from './cases';
import {announceDecision} from './decisions';
import {readAllNotices, readNotices} from './inbox';
import {mailUnreadNotices} from './mail';
import {announceMessage, dropReadNotices} from './messages';
import {announcePlan} from './plans';
import {sendReminders} from './reminders';
import {announceRemedy} from './remedies';
import {announceBooking, announceRefund} from './sessions';
import {announceTasks} from './tasks';

export const notices: Area = {
  endpoints: [readNotices, readAllNotices],
  jobs: [sendReminders, mailUnreadNotices],
  triggers: [
    announceBooking,
    announceRefund,
    announceRemedy,
    announcePlan,
    announceMessage,
    dropReadNotices,
    announceTasks,
    announceDecision,
    announceCase,
  ],
};
