import type {ReactElement} from 'react';
import {Card} from './Card';
import type {IconName} from './Icon';
import {Row} from './Row';

export interface InfoRow {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A card of read-only rows that explain a feature. */
export function InfoCard({rows}: {rows: readonly InfoRow[]}): ReactElement {
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Row key={row.title} {...row} numberOfLines={0} hasDivider={index < rows.length - 1} />
      ))}
    </Card>
  );
}
