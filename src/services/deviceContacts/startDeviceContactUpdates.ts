import type {Unsubscribe} from '../../utils/emitter';
import {createSerialRunner} from '../../utils/serialRunner';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';
import {deviceStatusChanges} from './deviceSettings';
import {dismissRecordsOfDeletedContacts} from './dismissedRecords';
import {updateDeviceContacts} from './importDeviceContacts';

/** Re-reads the address book now and on each foreground. Call it once the first screen is drawn. */
export function startDeviceContactUpdates(context: ServiceContext): Unsubscribe {
  const reportFailure = (error: unknown): void => reportError('Device contact update', error);
  const requestUpdate = createSerialRunner(() =>
    updateDeviceContacts(context).catch(reportFailure),
  );
  const requestDismissal = createSerialRunner(() =>
    dismissRecordsOfDeletedContacts(context.database).catch(reportFailure),
  );

  const unsubscribers = [
    context.adapters.foreground.subscribe(isInForeground => {
      if (isInForeground) {
        // The user may be returning from the system's permission settings.
        deviceStatusChanges.emit();
        void requestUpdate();
      }
    }),
    context.database.subscribe(changedTables => {
      if (changedTables.has('contacts') && changedTables.has('tombstones')) {
        void requestDismissal();
      }
    }),
  ];
  void requestUpdate();
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
