import {useState} from 'react';
import type {ServiceContext} from '../../services/context';
import {getErrorMessage, useServiceMutation} from '../useServiceMutation';

export interface FilePicker<File> {
  /** A cancelled or refused pick keeps the previous file. */
  file: File | null;
  errorMessage: string | null;
  isPicking: boolean;
  pickFile(): void;
  setFile(file: File): void;
}

export function useFilePicker<File>(
  pickFile: (context: ServiceContext) => Promise<File | null>,
): FilePicker<File> {
  const [file, setFile] = useState<File | null>(null);
  const pickMutation = useServiceMutation(pickFile, {isErrorInline: true});
  return {
    file,
    errorMessage: pickMutation.error && getErrorMessage(pickMutation.error),
    isPicking: pickMutation.isPending,
    pickFile: () =>
      pickMutation.mutate(undefined, {onSuccess: pickedFile => setFile(pickedFile ?? file)}),
    setFile,
  };
}
