import type {ReactElement} from 'react';
import {importStrings} from '../constants/strings/deviceImport';
import type {ImportProgress} from '../hooks/contactImport/useContactImport';
import {EmptyState} from './EmptyState';
import {LoadingState} from './LoadingState';
import {ProgressBar} from './ProgressBar';

const PHASE_HEADINGS = {
  reading: {icon: 'file-search-outline', title: importStrings.readingTitle},
  storing: {icon: 'account-arrow-down-outline', title: importStrings.storingTitle},
  merging: {icon: 'call-merge', title: importStrings.mergingTitle},
} as const;

/** The body of a screen while it imports contacts. */
export function ImportProgressView({progress}: {progress: ImportProgress | null}): ReactElement {
  if (!progress) {
    return <LoadingState message={importStrings.readingTitle} />;
  }
  return (
    <EmptyState {...PHASE_HEADINGS[progress.phase]} message={importStrings.progressHint}>
      <ProgressBar
        label={importStrings.progressLabel}
        completedCount={progress.completedCount}
        totalCount={progress.totalCount}
      />
    </EmptyState>
  );
}
