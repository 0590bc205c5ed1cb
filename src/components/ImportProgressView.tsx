import type {ReactElement} from 'react';
import {importStrings} from '../constants/strings/deviceImport';
import type {ImportProgress} from '../hooks/contactImport/useContactImport';
import {EmptyState} from './EmptyState';
import {LoadingState} from './LoadingState';
import {ProgressBar} from './ProgressBar';

/** The body of a screen while it imports contacts. */
export function ImportProgressView({progress}: {progress: ImportProgress | null}): ReactElement {
  if (!progress) {
    return <LoadingState message={importStrings.readingTitle} />;
  }
  const isMerging = progress.phase === 'merging';
  return (
    <EmptyState
      icon={isMerging ? 'call-merge' : 'account-arrow-down-outline'}
      title={isMerging ? importStrings.mergingTitle : importStrings.storingTitle}
      message={importStrings.progressHint}>
      <ProgressBar
        label={importStrings.progressLabel}
        completedCount={progress.completedCount}
        totalCount={progress.totalCount}
      />
    </EmptyState>
  );
}
