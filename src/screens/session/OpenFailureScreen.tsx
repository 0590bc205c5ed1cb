import type {ReactElement} from 'react';
import {ErrorState, Screen} from '../../components';
import {syncStrings} from '../../constants/strings/sync';

export function OpenFailureScreen({onRetry}: {onRetry(): void}): ReactElement {
  return (
    <Screen>
      <ErrorState
        title={syncStrings.openFailureTitle}
        message={syncStrings.openFailureMessage}
        onRetry={onRetry}
      />
    </Screen>
  );
}
