import type {Unsubscribe} from '../../utils/emitter';
import {createSerialRunner} from '../../utils/serialRunner';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';
import {mergeDuplicates} from './mergeDuplicates';

/** Detects duplicates after every change of a contact, and resumes an interrupted check. */
export function startDuplicateDetection(context: ServiceContext): Unsubscribe {
  const requestDetection = createSerialRunner(() =>
    mergeDuplicates(context).catch(error => reportError('Duplicate detection', error)),
  );
  void requestDetection();
  return context.database.subscribe(changedTables => {
    // A download queues its contacts for reconciliation, which detects their duplicates.
    if (changedTables.has('contacts') && !changedTables.has('reconciliationQueue')) {
      void requestDetection();
    }
  });
}
