import type {PlaybookItem} from '@pitchfolio/domain';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {Button, IconButton, Row, Sheet} from '../../components';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {itemStrings} from '../../constants/strings/playbooks';
import {useItemCommands} from '../../hooks/playbooks/useItemCommands';

interface ReorderItemsSheetProps {
  isVisible: boolean;
  items: PlaybookItem[];
  onClose(): void;
}

export function ReorderItemsSheet({
  isVisible,
  items,
  onClose,
}: ReorderItemsSheetProps): ReactElement {
  const {reorderItem} = useItemCommands();
  return (
    <Sheet
      isVisible={isVisible}
      title={itemStrings.reorderTitle}
      subtitle={itemStrings.reorderHint}
      isScrollable={false}
      footer={<Button label={itemStrings.done} onPress={onClose} />}
      onClose={onClose}>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item, index}) => (
          <Row
            icon={ITEM_KINDS[item.kind].icon}
            title={item.title}
            subtitle={ITEM_KINDS[item.kind].label}
            numberOfLines={2}
            trailingControl={
              <>
                <IconButton
                  variant="tonal"
                  icon="arrow-up"
                  label={itemStrings.formatMoveUp(item.title)}
                  isDisabled={index === 0}
                  onPress={() => reorderItem(item, -1)}
                />
                <IconButton
                  variant="tonal"
                  icon="arrow-down"
                  label={itemStrings.formatMoveDown(item.title)}
                  isDisabled={index === items.length - 1}
                  onPress={() => reorderItem(item, 1)}
                />
              </>
            }
          />
        )}
      />
    </Sheet>
  );
}
