import {useEffect, useRef, useState} from 'react';
import {importStrings} from '../../constants/strings/deviceImport';
import type {
  ImportOptions,
  ImportProgress,
  ImportResult,
} from '../../services/contactImport/importRun';
import type {ServiceContext} from '../../services/context';
import {useServiceMutation} from '../useServiceMutation';

export type {ImportProgress, ImportResult};

export interface ContactImport<Input, Result> {
  isRunning: boolean;
  /** Null until the contacts have been counted. */
  progress: ImportProgress | null;
  result: Result | undefined;
  start(input: Input): void;
  stop(): void;
}

/** Runs `importContacts` from a screen. If the user leaves, it continues and ends with a toast. */
export function useContactImport<Input, Result extends ImportResult>(
  importContacts: (
    context: ServiceContext,
    input: Input,
    options: ImportOptions,
  ) => Promise<Result>,
): ContactImport<Input, Result> {
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const mutation = useServiceMutation(
    async (context, {input, signal}: {input: Input; signal: AbortSignal}) => {
      try {
        const result = await importContacts(context, input, {signal, onProgress: setProgress});
        if (!isMountedRef.current) {
          context.showNotice({
            tone: 'success',
            message: importStrings.formatNotice(result.addedCount, result.mergedCount),
          });
        }
        return result;
      } finally {
        controllerRef.current = null;
      }
    },
  );

  return {
    isRunning: mutation.isPending,
    progress,
    result: mutation.data,
    start(input) {
      if (!controllerRef.current) {
        controllerRef.current = new AbortController();
        setProgress(null);
        mutation.mutate({input, signal: controllerRef.current.signal});
      }
    },
    stop: () => controllerRef.current?.abort(),
  };
}
