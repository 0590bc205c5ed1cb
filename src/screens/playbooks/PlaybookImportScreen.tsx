import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner, Button, Screen, SectionTitle, Text, TopBar} from '../../components';
import {loadPlaybookStrings, playbookStrings} from '../../constants/strings/playbooks';
import type {FilePicker} from '../../hooks/files/useFilePicker';
import {usePlaybookForm} from '../../hooks/playbooks/usePlaybookForm';
import {type PlaybookFile, usePlaybookFilePicker} from '../../hooks/playbooks/usePlaybookLoading';
import {ChooseFileScreen} from '../files/ChooseFileScreen';
import {FileStrip} from '../files/FileStrip';
import {SkippedRows} from '../files/SkippedRows';
import {ItemPreview} from './ItemPreview';
import {PlaybookFields} from './PlaybookFields';

const MAX_PREVIEW_ITEM_COUNT = 20;

export function PlaybookImportScreen(): ReactElement {
  const picker = usePlaybookFilePicker();
  return picker.file ? (
    <PlaybookFilePreview key={picker.file.fileName} file={picker.file} picker={picker} />
  ) : (
    <ChooseFileScreen
      title={loadPlaybookStrings.importTitle}
      heading={loadPlaybookStrings.introTitle}
      message={loadPlaybookStrings.introMessage}
      details={loadPlaybookStrings.columns}
      picker={picker}
    />
  );
}

function PlaybookFilePreview({
  file,
  picker,
}: {
  file: PlaybookFile;
  picker: FilePicker<PlaybookFile>;
}): ReactElement {
  const navigation = useNavigation();
  const {values: items, skippedRows} = file;
  const hiddenCount = items.length - MAX_PREVIEW_ITEM_COUNT;
  const form = usePlaybookForm({mode: 'create', name: file.suggestedName, items}, playbook => {
    // Removes this screen and "Load a playbook" below it.
    navigation.dispatch(StackActions.pop(2));
    navigation.navigate('PlaybookDetail', {playbookId: playbook.id});
  });

  return (
    <Screen
      topBar={<TopBar title={loadPlaybookStrings.importTitle} />}
      strips={<FileStrip fileName={file.fileName} picker={picker} />}
      footer={
        <Button
          label={loadPlaybookStrings.formatImport(items.length)}
          isDisabled={items.length === 0}
          isBusy={form.isSaving}
          onPress={form.submit}
        />
      }>
      {items.length > 0 ? (
        <PlaybookFields control={form.control} />
      ) : (
        <Banner tone="warning" message={loadPlaybookStrings.noItems} />
      )}
      <SkippedRows format="csv" skippedRows={skippedRows} />
      {items.length > 0 && (
        <SectionTitle
          icon="check-circle-outline"
          title={loadPlaybookStrings.itemSection}
          count={items.length}
          isPadded={false}
        />
      )}
      {items.slice(0, MAX_PREVIEW_ITEM_COUNT).map((item, index) => (
        <ItemPreview key={index} item={item} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary">{playbookStrings.formatMoreItems(hiddenCount)}</Text>
      )}
    </Screen>
  );
}
