import type {Playbook} from '@pitchfolio/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner, Button, Screen, SectionTitle, Text, TopBar} from '../../components';
import {loadPlaybookStrings, playbookStrings} from '../../constants/strings/playbooks';
import type {FilePicker} from '../../hooks/files/useFilePicker';
import {usePlaybookForm} from '../../hooks/playbooks/usePlaybookForm';
import type {PlaybookFile} from '../../hooks/playbooks/usePlaybookLoading';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {FileStrip} from '../files/FileStrip';
import {SkippedRows} from '../files/SkippedRows';
import {ItemPreview} from './ItemPreview';
import {PlaybookFields} from './PlaybookFields';

const MAX_PREVIEW_ITEM_COUNT = 20;

interface PlaybookFilePreviewProps {
  file: PlaybookFile;
  picker: FilePicker<PlaybookFile>;
}

export function PlaybookFilePreview({file, picker}: PlaybookFilePreviewProps): ReactElement {
  const navigation = useNavigation();
  const {values: items, skippedRows} = file;
  const hiddenCount = items.length - MAX_PREVIEW_ITEM_COUNT;
  const form = usePlaybookForm({mode: 'create', name: file.suggestedName, items}, openPlaybook);
  const disableGuard = useDiscardGuard(form.isDirty);

  function openPlaybook(playbook: Playbook): void {
    disableGuard();
    // Removes this screen and "Load a playbook" below it.
    navigation.dispatch(StackActions.pop(2));
    navigation.navigate('PlaybookDetail', {playbookId: playbook.id});
  }

  return (
    <Screen
      topBar={<TopBar title={loadPlaybookStrings.importTitle} />}
      strips={<FileStrip fileName={file.fileName} picker={picker} />}
      footer={
        <Button
          label={loadPlaybookStrings.formatImport(items.length)}
          isDisabled={items.length === 0}
          isBusy={form.isSaving}
          onPress={form.submitForm}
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
