import type {ContactColumn} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Banner} from '../../components';
import {contactFileStrings} from '../../constants/strings/files';
import {nameColumns} from './nameColumns';

const MAX_NAMED_COLUMN_COUNT = 6;

/** Names the columns that hold values and will not be imported. */
export function UnusedColumnsBanner({columns}: {columns: ContactColumn[]}): ReactElement | null {
  const names = nameColumns(columns)
    .filter(column => column.meaning === 'unused' && column.sampleValues.length > 0)
    .map(column => column.name);
  if (names.length === 0) {
    return null;
  }
  return (
    <Banner
      message={contactFileStrings.formatUnusedColumns(
        names.slice(0, MAX_NAMED_COLUMN_COUNT),
        names.length - MAX_NAMED_COLUMN_COUNT,
      )}
    />
  );
}
