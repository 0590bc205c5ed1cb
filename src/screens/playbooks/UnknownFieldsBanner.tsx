import type {ReactElement} from 'react';
import {Banner} from '../../components';
import {composerStrings} from '../../constants/strings/sharing';

export function UnknownFieldsBanner({
  unknownFields,
}: {
  unknownFields: string[];
}): ReactElement | null {
  if (unknownFields.length === 0) {
    return null;
  }
  const placeholders = unknownFields.map(field => `{{${field}}}`).join(', ');
  return <Banner tone="warning" message={composerStrings.formatUnknownFields(placeholders)} />;
}
