import {itemKindSchema, type PlaybookItemDetails} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import {OptionSheet, SelectorStrip} from '../../components';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {itemStrings} from '../../constants/strings/playbooks';

const KIND_OPTIONS = itemKindSchema.options.map(kind => ({value: kind, ...ITEM_KINDS[kind]}));

export function ItemKindStrip({control}: {control: Control<PlaybookItemDetails>}): ReactElement {
  const {field} = useController({control, name: 'kind'});
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {icon, label} = ITEM_KINDS[field.value];
  return (
    <>
      <SelectorStrip
        icon={icon}
        label={label}
        accessibilityLabel={`${itemStrings.kind}: ${label}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={itemStrings.kind}
        options={KIND_OPTIONS}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
