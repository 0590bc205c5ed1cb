import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAndroidBack} from '../useAndroidBack';
import {useHistoryDeletion} from './useHistoryDeletion';

export interface HistorySelection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  startSelection(): void;
  cancelSelection(): void;
  toggleItem(itemId: string): void;
  deleteSelectedItems(): Promise<void>;
}

export function useHistorySelection(): HistorySelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const cancelSelection = useCallback(() => setSelectedIds(null), []);
  const deleteItems = useHistoryDeletion(cancelSelection);

  useFocusEffect(useCallback(() => cancelSelection, [cancelSelection]));
  useAndroidBack(selectedIds !== null, cancelSelection);

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    cancelSelection,
    toggleItem: itemId =>
      setSelectedIds(ids =>
        ids?.includes(itemId) ? ids.filter(id => id !== itemId) : [...(ids ?? []), itemId],
      ),
    deleteSelectedItems: () => deleteItems(selectedIds ?? []),
  };
}
