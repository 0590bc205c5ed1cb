import type {Unsubscribe} from '../../utils/emitter';
import {startEmailConfirmationWatch} from '../auth/startEmailConfirmationWatch';
import {startCompanyCache} from '../company/startCompanyCache';
import type {ServiceContext} from '../context';
import {startDuplicateDetection} from '../duplicates/startDuplicateDetection';
import {startReminders} from '../reminders/startReminders';
import {startSendQueue} from '../sharing/startSendQueue';
import {startVcardRunWatch} from '../vcard/startVcardRunWatch';

/** The work that runs for as long as an account is open. */
export const BACKGROUND_JOBS: ((context: ServiceContext) => Unsubscribe)[] = [
  startCompanyCache,
  startEmailConfirmationWatch,
  startDuplicateDetection,
  startReminders,
  startSendQueue,
  startVcardRunWatch,
];
