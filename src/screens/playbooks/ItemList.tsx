import type {Playbook, PlaybookItem} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {SectionTitle} from '../../components';
import {itemStrings} from '../../constants/strings/playbooks';
import {useItemShareCounts} from '../../hooks/playbooks/useShareCounts';
import {ItemCard} from './ItemCard';
import {type ItemSheetName, ItemSheets} from './ItemSheets';
import {ReorderItemsSheet} from './ReorderItemsSheet';

interface ItemListProps {
  playbook: Playbook;
  items: PlaybookItem[];
  isEditable: boolean;
}

export function ItemList({playbook, items, isEditable}: ItemListProps): ReactElement {
  const navigation = useNavigation();
  const shareCounts = useItemShareCounts(items.map(item => item.id));
  const [selection, setSelection] = useState<{item: PlaybookItem; sheetName: ItemSheetName} | null>(
    null,
  );
  const [isReordering, setIsReordering] = useState(false);
  const reorderLink = {label: itemStrings.reorder, onPress: () => setIsReordering(true)};

  function editItem(item: PlaybookItem): void {
    navigation.navigate('PlaybookItemEditor', {playbookId: playbook.id, item});
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <SectionTitle
            icon="format-list-numbered"
            title={itemStrings.section}
            count={items.length}
            link={isEditable && items.length > 1 ? reorderLink : undefined}
          />
        }
        renderItem={({item}) => (
          <ItemCard
            item={item}
            shareCount={shareCounts.get(item.id) ?? 0}
            isEditable={isEditable}
            onOpen={() =>
              isEditable ? editItem(item) : setSelection({item, sheetName: 'message'})
            }
            onAddLink={() => setSelection({item, sheetName: 'link'})}
            onShowOptions={() => setSelection({item, sheetName: 'options'})}
            onShare={() => setSelection({item, sheetName: 'recipient'})}
          />
        )}
      />
      {selection && (
        <ItemSheets
          {...selection}
          playbook={playbook}
          isEditable={isEditable}
          onShowSheet={sheetName => setSelection({item: selection.item, sheetName})}
          onEdit={() => editItem(selection.item)}
          onClose={() => setSelection(null)}
        />
      )}
      <ReorderItemsSheet
        isVisible={isReordering}
        items={items}
        onClose={() => setIsReordering(false)}
      />
    </>
  );
}
