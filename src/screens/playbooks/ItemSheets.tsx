import type {Playbook, PlaybookItem} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  ActionSheet,
  Button,
  OptionSheet,
  Sheet,
  type SheetAction,
  type SheetOption,
} from '../../components';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {AUDIENCE_DESCRIPTIONS, itemStrings, mediaStrings} from '../../constants/strings/playbooks';
import {useItemCommands} from '../../hooks/playbooks/useItemCommands';
import {useMediaLink} from '../../hooks/playbooks/useMediaLink';
import {usePlaybooks} from '../../hooks/playbooks/usePlaybooks';
import {ItemLinkSheet} from './ItemLinkSheet';
import {ItemPreview} from './ItemPreview';

export type ItemSheetName = 'options' | 'message' | 'recipient' | 'destination' | 'link';

interface ItemSheetsProps {
  playbook: Playbook;
  item: PlaybookItem;
  isEditable: boolean;
  sheetName: ItemSheetName;
  onShowSheet(sheetName: ItemSheetName): void;
  onEdit(): void;
  onClose(): void;
}

/** A company playbook states its audience, because moving an item there publishes it. */
function buildDestinationOption(
  {name, industry, audience}: Playbook,
  index: number,
): SheetOption<number> {
  return audience === 'personal'
    ? {
        value: index,
        icon: 'book-open-page-variant-outline',
        label: name,
        description: industry ?? '',
      }
    : {
        value: index,
        icon: 'office-building-outline',
        label: name,
        description: AUDIENCE_DESCRIPTIONS[audience],
      };
}

/** The sheets that act on one item, of which `sheetName` is visible. */
export function ItemSheets({
  playbook,
  item,
  isEditable,
  sheetName,
  onShowSheet,
  onEdit,
  onClose,
}: ItemSheetsProps): ReactElement {
  const navigation = useNavigation();
  const commands = useItemCommands();
  const {shareLink} = useMediaLink();
  const {data: playbooks = []} = usePlaybooks();
  const destinations = playbooks.filter(
    ({id, ownerId}) => id !== playbook.id && ownerId === playbook.ownerId,
  );
  const {title, mediaUrl} = item;

  const optionalActions: (SheetAction | false)[] = [
    isEditable
      ? {icon: 'pencil-outline', label: itemStrings.edit, onPress: onEdit}
      : {
          icon: 'message-text-outline',
          label: itemStrings.readMessage,
          onPress: () => onShowSheet('message'),
        },
    mediaUrl !== null && {
      icon: 'share-variant-outline',
      label: mediaStrings.shareLink,
      onPress: () => shareLink({url: mediaUrl, title}),
    },
    isEditable && {
      icon: 'content-copy',
      label: itemStrings.duplicate,
      onPress: () => commands.duplicateItem(item),
    },
    isEditable &&
      destinations.length > 0 && {
        icon: 'folder-move-outline',
        label: itemStrings.move,
        onPress: () => onShowSheet('destination'),
      },
    isEditable && {
      icon: 'delete-outline',
      label: itemStrings.delete,
      isDestructive: true,
      onPress: () => commands.deleteItem(item),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'options'}
        title={title}
        subtitle={ITEM_KINDS[item.kind].label}
        actions={optionalActions.filter(action => action !== false)}
        onClose={onClose}
      />
      <OptionSheet
        isVisible={sheetName === 'destination'}
        title={itemStrings.move}
        subtitle={title}
        options={destinations.map(buildDestinationOption)}
        onSelect={index => commands.moveItem(item, destinations[index])}
        onClose={onClose}
      />
      <Sheet
        isVisible={sheetName === 'message'}
        title={playbook.name}
        footer={
          <Button
            icon="send-outline"
            label={itemStrings.share}
            onPress={() => onShowSheet('recipient')}
          />
        }
        onClose={onClose}>
        <ItemPreview item={item} />
      </Sheet>
      {sheetName === 'link' && <ItemLinkSheet item={item} onClose={onClose} />}
      <ContactPickerSheet
        isVisible={sheetName === 'recipient'}
        title={itemStrings.formatShareWith(title)}
        preferredIndustry={playbook.industry}
        onSelect={contact =>
          navigation.navigate('ShareComposer', {contactId: contact.id, itemId: item.id})
        }
        onClose={onClose}
      />
    </>
  );
}
