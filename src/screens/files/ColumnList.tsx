import {COLUMN_MEANINGS, type ContactColumn, setColumnMeaning} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Banner, Button, Card, OptionSheet, Row, SectionTitle, Text} from '../../components';
import {COLUMN_MEANING_LABELS, contactFileStrings} from '../../constants/strings/files';
import {spacing} from '../../constants/theme';

const MAX_NAMED_COLUMN_COUNT = 6;
const MEANING_OPTIONS = COLUMN_MEANINGS.map(value => ({
  value,
  label: COLUMN_MEANING_LABELS[value],
}));

interface NamedColumn extends ContactColumn {
  index: number;
  name: string;
}

function nameColumns(columns: ContactColumn[]): NamedColumn[] {
  return columns.map((column, index) => ({
    ...column,
    index,
    name: column.header || contactFileStrings.formatColumnName(index),
  }));
}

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

interface ColumnListProps {
  columns: ContactColumn[];
  onChange(columns: ContactColumn[]): void;
}

/** Each column with its first value and its meaning, which a tap changes. */
export function ColumnList({columns, onChange}: ColumnListProps): ReactElement {
  const [selectedColumn, setSelectedColumn] = useState<NamedColumn | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleColumns = nameColumns(columns).filter(
    column => isExpanded || column.sampleValues.length > 0,
  );
  const hiddenCount = columns.length - visibleColumns.length;

  return (
    <View>
      <SectionTitle
        icon="table-column"
        title={contactFileStrings.columnsSection}
        count={columns.length}
        isPadded={false}
      />
      <Text variant="secondary" style={styles.hint}>
        {contactFileStrings.columnsHint}
      </Text>
      <Card isPadded={false}>
        {visibleColumns.map((column, index) => (
          <Row
            key={column.index}
            title={column.name}
            subtitle={column.sampleValues[0]}
            accessibilityLabel={`${column.name}: ${COLUMN_MEANING_LABELS[column.meaning]}`}
            trailing={
              <Badge
                tone={column.meaning === 'unused' ? 'neutral' : 'success'}
                label={COLUMN_MEANING_LABELS[column.meaning]}
              />
            }
            hasChevron
            hasDivider={index < visibleColumns.length - 1}
            onPress={() => setSelectedColumn(column)}
          />
        ))}
      </Card>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={contactFileStrings.formatMoreColumns(hiddenCount)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {selectedColumn && (
        <OptionSheet
          isVisible
          title={contactFileStrings.formatColumnQuestion(selectedColumn.name)}
          subtitle={selectedColumn.sampleValues.slice(0, 3).join(' · ')}
          options={MEANING_OPTIONS}
          value={selectedColumn.meaning}
          onSelect={meaning => onChange(setColumnMeaning(columns, selectedColumn.index, meaning))}
          onClose={() => setSelectedColumn(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {marginTop: -spacing.xs, marginBottom: spacing.sm},
});
