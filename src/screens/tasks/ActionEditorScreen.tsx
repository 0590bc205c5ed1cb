import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {
  Button,
  ButtonRow,
  FieldFrame,
  FormTextField,
  RecordFallbackScreen,
  Screen,
  SegmentedControl,
  TopBar,
} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {actionStrings} from '../../constants/strings/tasks';
import {
  type ActionEditorData,
  useActionEditorData,
  useActionForm,
} from '../../hooks/tasks/useActionEditor';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {StackScreenProps} from '../../navigation/types';
import {showToast} from '../../store/toasts';
import {CounterpartField} from './CounterpartField';
import {DueField} from './DueField';

const DIRECTION_OPTIONS = (['taken', 'given'] as const).map(value => ({
  value,
  label: actionStrings.directions[value],
}));

export function ActionEditorScreen({route}: StackScreenProps<'ActionEditor'>): ReactElement {
  const {contactId, actionId} = route.params;
  const query = useActionEditorData(contactId, actionId);
  const title = actionId ? actionStrings.editTitle : actionStrings.newTitle;
  return query.data ? (
    <ActionEditor title={title} data={query.data} />
  ) : (
    <RecordFallbackScreen
      title={title}
      query={query}
      missingIcon="text-box-remove-outline"
      missingTitle={actionStrings.missingTitle}
      missingMessage={actionStrings.missingMessage}
    />
  );
}

function ActionEditor({title, data}: {title: string; data: ActionEditorData}): ReactElement {
  const navigation = useNavigation();
  const {control, isDirty, isSaving, submitForm} = useActionForm(data, closeAfterSave);
  const {field: directionField} = useController({control, name: 'direction'});
  const disableGuard = useDiscardGuard(isDirty);

  function closeAfterSave(): void {
    showToast({tone: 'success', message: actionStrings.saved});
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      topBar={<TopBar title={title} />}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={commonStrings.cancel} onPress={navigation.goBack} />
          <Button label={commonStrings.save} isBusy={isSaving} onPress={submitForm} />
        </ButtonRow>
      }>
      <FieldFrame
        label={actionStrings.directionLabel}
        helperText={actionStrings.directionHints[directionField.value]}>
        <SegmentedControl
          options={DIRECTION_OPTIONS}
          value={directionField.value}
          onChange={directionField.onChange}
        />
      </FieldFrame>
      <CounterpartField control={control} initialName={data.contactName} />
      <FormTextField
        control={control}
        name="title"
        label={actionStrings.titleLabel}
        placeholder={actionStrings.titlePlaceholders[directionField.value]}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
      />
      <DueField control={control} name="dueAt" />
    </Screen>
  );
}
