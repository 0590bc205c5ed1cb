import type {ContactColumn} from '@pitchfolio/domain';
import {contactFileStrings} from '../../constants/strings/files';

export interface NamedColumn extends ContactColumn {
  index: number;
  name: string;
}

/** Names each column by its header or, without one, by its position. */
export function nameColumns(columns: ContactColumn[]): NamedColumn[] {
  return columns.map((column, index) => ({
    ...column,
    index,
    name: column.header || contactFileStrings.formatColumnName(index),
  }));
}
