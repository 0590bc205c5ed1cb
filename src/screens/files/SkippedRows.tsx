import type {ContactFileFormat, SkippedRow} from '@pitchfolio/domain';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Card, Row, SectionTitle, Sheet} from '../../components';
import {fileStrings} from '../../constants/strings/files';

const MAX_INLINE_ROW_COUNT = 5;

interface SkippedRowsProps {
  format: ContactFileFormat;
  skippedRows: SkippedRow[];
}

/** The first skipped rows with their reasons, and a sheet with all of them. */
export function SkippedRows({format, skippedRows}: SkippedRowsProps): ReactElement | null {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const inlineRows = skippedRows.slice(0, MAX_INLINE_ROW_COUNT);
  const {title, formatLocation} = fileStrings.skipped[format];
  const seeAllLink = {label: fileStrings.seeAll, onPress: () => setIsSheetVisible(true)};

  function renderRow({rowNumber, reason}: SkippedRow, hasDivider: boolean): ReactElement {
    return (
      <Row
        key={rowNumber}
        title={formatLocation(rowNumber)}
        subtitle={reason}
        numberOfLines={0}
        hasDivider={hasDivider}
      />
    );
  }

  if (skippedRows.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle
        icon="alert-circle-outline"
        title={title}
        count={skippedRows.length}
        isPadded={false}
        link={skippedRows.length > inlineRows.length ? seeAllLink : undefined}
      />
      <Card isPadded={false}>
        {inlineRows.map((row, index) => renderRow(row, index < inlineRows.length - 1))}
      </Card>
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}>
        <FlashList data={skippedRows} renderItem={({item}) => renderRow(item, true)} />
      </Sheet>
    </View>
  );
}
