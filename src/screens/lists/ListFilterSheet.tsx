import type {ReactElement} from 'react';
import {OptionSheet, type SheetOption} from '../../components';
import {listStrings} from '../../constants/strings/lists';
import {SYSTEM_LISTS} from '../../constants/systemLists';
import {useCustomLists} from '../../hooks/lists/useLists';
import {useSystemListIds} from '../../hooks/lists/useSystemListIds';
import {ListCountBadge} from './ListCountBadge';

interface ListFilterSheetProps {
  isVisible: boolean;
  /** Undefined stands for all contacts. */
  listId: string | undefined;
  onSelect(listId: string | undefined): void;
  onClose(): void;
}

export function ListFilterSheet(props: ListFilterSheetProps): ReactElement | null {
  // Reading the lists counts their members, so it waits until the sheet is open.
  return props.isVisible ? <OpenFilterSheet {...props} /> : null;
}

function OpenFilterSheet({listId, onSelect, ...sheetProps}: ListFilterSheetProps): ReactElement {
  const systemListIds = useSystemListIds();
  const customLists = useCustomLists().data ?? [];
  const options: SheetOption<string | null>[] = [
    {value: null, label: listStrings.allContacts, icon: 'account-multiple-outline'},
    ...systemListIds.map(id => ({
      value: id,
      label: SYSTEM_LISTS[id].name,
      icon: SYSTEM_LISTS[id].icon,
    })),
    ...customLists.map(list => ({
      value: list.id,
      label: list.name,
      icon: 'format-list-bulleted' as const,
    })),
  ];

  return (
    <OptionSheet
      {...sheetProps}
      title={listStrings.filterTitle}
      options={options.map(option => ({
        ...option,
        trailing: <ListCountBadge listId={option.value ?? undefined} />,
      }))}
      value={listId ?? null}
      onSelect={value => onSelect(value ?? undefined)}
    />
  );
}
