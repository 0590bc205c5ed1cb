import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useHistoryDeletion} from './useHistoryDeletion';

export interface HistorySelection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  start(): void;
  cancel(): void;
  toggleItem(itemId: string): void;
  deleteSelectedItems(): Promise<void>;
}

export function useHistorySelection(): HistorySelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const deleteItems = useHistoryDeletion(() => setSelectedIds(null));

  useFocusEffect(useCallback(() => () => setSelectedIds(null), []));

  return {
    selectedIds,
    start: () => setSelectedIds([]),
    cancel: () => setSelectedIds(null),
    toggleItem: itemId =>
      setSelectedIds(ids =>
        ids?.includes(itemId) ? ids.filter(id => id !== itemId) : [...(ids ?? []), itemId],
      ),
    deleteSelectedItems: () => deleteItems(selectedIds ?? []),
  };
}
