import type {ReactElement} from 'react';
import {SectionTitle} from '../../components';
import {SyncSummary} from '../../components/SyncSummary';
import {syncStrings} from '../../constants/strings/sync';

export function SyncSettings(): ReactElement {
  return (
    <>
      <SectionTitle icon="sync" title={syncStrings.title} />
      <SyncSummary />
    </>
  );
}
