import {COLUMN_MEANINGS, type ContactColumn, setColumnMeaning} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, Card, OptionSheet, Row, SectionTitle, Text} from '../../components';
import {COLUMN_MEANING_LABELS, contactFileStrings} from '../../constants/strings/files';
import {spacing} from '../../constants/theme';
import {joinParts} from '../../utils/formatText';
import {nameColumns, type NamedColumn} from './nameColumns';

const MEANING_OPTIONS = COLUMN_MEANINGS.map(value => ({
  value,
  label: COLUMN_MEANING_LABELS[value],
}));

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
          subtitle={joinParts(...selectedColumn.sampleValues.slice(0, 3))}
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
