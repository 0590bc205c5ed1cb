import type {ReactElement} from 'react';
import {Banner, Button, Screen, TopBar} from '../../components';
import {ImportProgressView} from '../../components/ImportProgressView';
import {ImportResultView} from '../../components/ImportResultView';
import {importStrings} from '../../constants/strings/deviceImport';
import {contactFileStrings} from '../../constants/strings/files';
import {useContactFileImport, useContactFilePicker} from '../../hooks/files/useContactFileImport';
import type {StackScreenProps} from '../../navigation/types';
import {ChooseFileScreen} from './ChooseFileScreen';
import {ContactFilePreview} from './ContactFilePreview';
import {SkippedRows} from './SkippedRows';

export function ContactFileImportScreen({
  navigation,
}: StackScreenProps<'ContactFileImport'>): ReactElement {
  const picker = useContactFilePicker();
  const {isRunning, progress, result, start, stop} = useContactFileImport();
  const {file} = picker;
  const topBar = <TopBar title={contactFileStrings.title} />;

  if (!file) {
    return (
      <ChooseFileScreen
        title={contactFileStrings.title}
        heading={contactFileStrings.introTitle}
        message={contactFileStrings.introMessage}
        details={contactFileStrings.sources}
        picker={picker}
      />
    );
  }
  if (isRunning) {
    return (
      <Screen
        topBar={topBar}
        footer={<Button variant="tonal" label={importStrings.stop} onPress={stop} />}>
        <ImportProgressView progress={progress} />
      </Screen>
    );
  }
  if (result) {
    return (
      <Screen
        topBar={topBar}
        footer={<Button label={contactFileStrings.done} onPress={navigation.goBack} />}>
        <ImportResultView result={result} skippedCount={result.skippedRows.length} />
        {result.truncatedNumberCount > 0 && (
          <Banner
            tone="warning"
            message={contactFileStrings.formatTruncatedCount(result.truncatedNumberCount)}
            action={{
              label: contactFileStrings.openNeedsFixing,
              onPress: () => navigation.navigate('ListDetail', {listId: 'needsFixing'}),
            }}
          />
        )}
        <SkippedRows format={file.format} skippedRows={result.skippedRows} />
      </Screen>
    );
  }
  return <ContactFilePreview file={file} picker={picker} onImport={() => start(file)} />;
}
