import type {ActionForm} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import {View} from 'react-native';
import {Chip, ChipRow, SelectField} from '../../components';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {actionStrings} from '../../constants/strings/tasks';
import {useCompany} from '../../hooks/company/useCompany';
import {useContactName} from '../../hooks/contacts/useSurvivingContact';
import {CoWorkerPickerSheet} from '../company/CoWorkerPickerSheet';

interface CounterpartFieldProps {
  control: Control<ActionForm>;
  /** Shown until the contact has been read, and for a company contact that was withdrawn. */
  initialName: string;
}

/** The contact or co-worker on the other side of an action. */
export function CounterpartField({control, initialName}: CounterpartFieldProps): ReactElement {
  const {field, fieldState} = useController({control, name: 'contactId'});
  const contactName = useContactName(field.value) ?? initialName;
  const company = useCompany();
  const [visiblePicker, setVisiblePicker] = useState<'contact' | 'coWorker' | null>(null);
  return (
    <View>
      <SelectField
        label={actionStrings.contactLabel}
        value={contactName}
        placeholder={actionStrings.contactPlaceholder}
        error={fieldState.error?.message}
        onPress={() => setVisiblePicker('contact')}
      />
      {company && (
        <ChipRow>
          <Chip
            icon="domain"
            label={actionStrings.pickCoWorker}
            onPress={() => setVisiblePicker('coWorker')}
          />
        </ChipRow>
      )}
      <ContactPickerSheet
        isVisible={visiblePicker === 'contact'}
        title={actionStrings.contactPlaceholder}
        onSelect={contact => field.onChange(contact.id)}
        onClose={() => setVisiblePicker(null)}
      />
      <CoWorkerPickerSheet
        isVisible={visiblePicker === 'coWorker'}
        onSelect={field.onChange}
        onClose={() => setVisiblePicker(null)}
      />
    </View>
  );
}
