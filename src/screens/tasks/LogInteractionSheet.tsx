import {INTERACTION_TYPES} from '@pitchfolio/domain';
import {endOfDay} from 'date-fns/endOfDay';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Button, FormTextField, SegmentedControl, Sheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {callLogStrings} from '../../constants/strings/notes';
import {useInteractionForm} from '../../hooks/tasks/useTaskForms';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {DateTimeField} from './DateTimeField';

const TYPE_OPTIONS = INTERACTION_TYPES.map(value => ({
  value,
  label: callLogStrings.types[value],
}));

interface LogInteractionSheetProps {
  contactId: string;
  onClose(): void;
}

/** Logs an incoming call or a reply by hand. Visible while mounted. */
export function LogInteractionSheet({contactId, onClose}: LogInteractionSheetProps): ReactElement {
  const {control, isDirty, isSaving, submitForm} = useInteractionForm(contactId, onClose);
  const {field: typeField} = useController({control, name: 'type'});
  const {field: timeField, fieldState: timeState} = useController({control, name: 'at'});
  const now = useCurrentMinute();
  return (
    <Sheet
      isVisible
      title={callLogStrings.title}
      subtitle={callLogStrings.subtitle}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={commonStrings.save} isBusy={isSaving} onPress={submitForm} />}>
      <SegmentedControl
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <DateTimeField
        label={callLogStrings.timeLabel}
        value={timeField.value}
        maximumValue={endOfDay(now).getTime()}
        error={timeState.error?.message}
        onChange={timeField.onChange}
      />
      <FormTextField
        control={control}
        name="detail"
        label={callLogStrings.detailLabel}
        hint={commonStrings.optional}
        multiline
        autoCapitalize="sentences"
        autoComplete="off"
      />
    </Sheet>
  );
}
