import type {ReactElement} from 'react';
import {commonStrings} from '../constants/strings/common';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): unknown;
}

export function ErrorState({
  title = commonStrings.loadErrorTitle,
  message = commonStrings.loadErrorMessage,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{label: commonStrings.retry, icon: 'refresh', onPress: onRetry}}
    />
  );
}
