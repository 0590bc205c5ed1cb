import type {ReactElement} from 'react';
import {contactStrings, pickerStrings} from '../constants/strings/contacts';
import {EmptyState} from './EmptyState';

/** The empty state of a searchable list of contacts. */
export function NoContactsState({searchQuery}: {searchQuery: string}): ReactElement {
  return searchQuery.trim() ? (
    <EmptyState
      icon="magnify"
      title={contactStrings.noMatchTitle}
      message={contactStrings.noMatchMessage}
    />
  ) : (
    <EmptyState
      icon="card-account-details-outline"
      title={contactStrings.emptyTitle}
      message={pickerStrings.emptyMessage}
    />
  );
}
