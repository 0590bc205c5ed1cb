import type {ContactFileFormat} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, Icon, ProgressBar, Row, Sheet, Text} from '../../components';
import {exportStrings} from '../../constants/strings/files';
import {spacing} from '../../constants/theme';
import {useContactExport, useOwnContactCount} from '../../hooks/files/useExports';
import {useListName} from '../../hooks/lists/useLists';

const FORMATS: ContactFileFormat[] = ['csv', 'vcard'];

interface ExportContactsSheetProps {
  isVisible: boolean;
  /** Without it, all contacts are exported. */
  listId?: string;
  onClose(): void;
}

export function ExportContactsSheet(props: ExportContactsSheetProps): ReactElement | null {
  // Counting the contacts reads all of them, so it waits until the sheet is open.
  return props.isVisible ? <OpenExportSheet {...props} /> : null;
}

function OpenExportSheet({listId, onClose}: ExportContactsSheetProps): ReactElement {
  const [format, setFormat] = useState<ContactFileFormat>('csv');
  const title = useListName(listId).data ?? '';
  const {data: contactCount} = useOwnContactCount(listId);
  const {isRunning, progress, startExport} = useContactExport();

  return (
    <Sheet
      isVisible
      title={exportStrings.contactsTitle}
      subtitle={title}
      isPadded={false}
      footer={
        <Button
          icon="tray-arrow-up"
          label={contactCount ? exportStrings.formatExport(contactCount) : exportStrings.export}
          isDisabled={contactCount === 0}
          isBusy={isRunning}
          onPress={() => startExport({format, title, listId}, onClose)}
        />
      }
      onClose={onClose}>
      {FORMATS.map(option => (
        <Row
          key={option}
          {...exportStrings.formats[option]}
          role="radio"
          numberOfLines={0}
          isChecked={option === format}
          trailing={option === format && <Icon name="check" />}
          onPress={() => setFormat(option)}
        />
      ))}
      <View style={styles.notes}>
        {contactCount === 0 && <Banner tone="warning" message={exportStrings.noContacts} />}
        {progress ? (
          <ProgressBar label={exportStrings.progressLabel} {...progress} />
        ) : (
          <Text variant="secondary">{exportStrings.scopeHint}</Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notes: {gap: spacing.md, padding: spacing.lg},
});
