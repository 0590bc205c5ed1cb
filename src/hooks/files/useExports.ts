import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {CONTACT_LIST_TABLES} from '../../database/repositories/contactLists';
import {countOwnContacts} from '../../database/repositories/exports';
import type {ServiceContext} from '../../services/context';
import {exportAccount} from '../../services/files/exportAccount';
import {type ContactExportRequest, exportContacts} from '../../services/files/exportContacts';
import type {ExportProgress} from '../../services/files/exportFile';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useServiceMutation} from '../useServiceMutation';

interface FileExport<Request> {
  isRunning: boolean;
  /** Null unless the export is running and its size is known. */
  progress: ExportProgress | null;
  startExport(request: Request, onShared?: () => void): void;
}

function useFileExport<Request>(
  runExport: (
    context: ServiceContext,
    request: Request,
    onProgress: (progress: ExportProgress) => void,
  ) => Promise<void>,
): FileExport<Request> {
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const mutation = useServiceMutation((context, request: Request) =>
    runExport(context, request, setProgress),
  );
  return {
    isRunning: mutation.isPending,
    progress,
    startExport: (request, onShared) =>
      mutation.mutate(request, {onSuccess: onShared, onSettled: () => setProgress(null)}),
  };
}

export function useContactExport(): FileExport<ContactExportRequest> {
  return useFileExport(exportContacts);
}

export function useAccountExport(): FileExport<void> {
  return useFileExport((context, _request, onProgress) => exportAccount(context, onProgress));
}

/** The number of contacts that an export of `listId`, or of all contacts, would hold. */
export function useOwnContactCount(listId?: string): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['ownContactCount', listId],
    tables: CONTACT_LIST_TABLES,
    read: ({database, userId, adapters}) =>
      countOwnContacts(database, {listId, userId, now: adapters.clock.getTime()}),
  });
}
