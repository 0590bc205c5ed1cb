import type {ContactFile} from '@pitchfolio/domain';
import {
  type FileImportResult,
  importContactFile,
  pickContactFile,
} from '../../services/files/importContactFile';
import {type ContactImport, useContactImport} from '../contactImport/useContactImport';
import {type FilePicker, useFilePicker} from './useFilePicker';

export function useContactFilePicker(): FilePicker<ContactFile> {
  return useFilePicker(pickContactFile);
}

export function useContactFileImport(): ContactImport<ContactFile, FileImportResult> {
  return useContactImport(importContactFile);
}
