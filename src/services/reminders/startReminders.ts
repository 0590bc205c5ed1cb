import {TASK_TABLES} from '../../database/repositories/tasks';
import type {Unsubscribe} from '../../utils/emitter';
import {createSerialRunner} from '../../utils/serialRunner';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';
import {reconcileReminders, type SchedulerState} from './reconcileReminders';

/** A longer delay overflows setTimeout, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Lets an exact system alarm fire first, so that its reminder does not alert twice. */
const DELIVERY_GRACE_PERIOD_MS = 1_000;

// A notification shows its contact's name.
const SOURCE_TABLES = [...TASK_TABLES, 'contacts'];

/** Reconciles reminders on start, on foreground, after each edit or download, and when one is due. */
export function startReminders(context: ServiceContext): Unsubscribe {
  const {clock, foreground} = context.adapters;
  const state: SchedulerState = {
    fingerprints: new Map(),
    hasExactAlarms: true,
    hasRequestedPermission: false,
    isStopped: false,
  };
  let dueTimer: ReturnType<typeof setTimeout> | undefined;

  const runReconciliation = createSerialRunner(async () => {
    if (state.isStopped) {
      return;
    }
    const nextDueAt = await reconcileReminders(context, state);
    clearTimeout(dueTimer);
    if (nextDueAt !== null && !state.isStopped) {
      const delayMs = Math.max(nextDueAt - clock.getTime(), 0) + DELIVERY_GRACE_PERIOD_MS;
      dueTimer = setTimeout(requestReconciliation, Math.min(delayMs, MAX_TIMER_DELAY_MS));
    }
  });

  function requestReconciliation(): void {
    runReconciliation().catch(error => reportError('Reminder reconciliation', error));
  }

  const unsubscribers = [
    context.database.subscribe(changedTables => {
      if (SOURCE_TABLES.some(table => changedTables.has(table))) {
        requestReconciliation();
      }
    }),
    foreground.subscribe(isInForeground => {
      if (isInForeground) {
        requestReconciliation();
      }
    }),
  ];
  requestReconciliation();

  return () => {
    state.isStopped = true;
    clearTimeout(dueTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
