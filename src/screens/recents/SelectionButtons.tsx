import type {ReactElement} from 'react';
import {Button, ButtonRow} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {historyStrings} from '../../constants/strings/history';
import type {HistorySelection} from '../../hooks/history/useHistorySelection';

interface SelectionButtonsProps {
  selection: HistorySelection;
  isCompact?: boolean;
}

export function SelectionButtons({selection, isCompact}: SelectionButtonsProps): ReactElement {
  const selectedCount = selection.selectedIds?.length ?? 0;
  return (
    <ButtonRow>
      <Button
        variant="tonal"
        isCompact={isCompact}
        label={commonStrings.cancel}
        onPress={selection.cancelSelection}
      />
      <Button
        variant="danger"
        isCompact={isCompact}
        label={historyStrings.formatDeleteLabel(selectedCount)}
        isDisabled={selectedCount === 0}
        onPress={selection.deleteSelectedItems}
      />
    </ButtonRow>
  );
}
