import type {PlaybookItemDetails} from '@pitchfolio/domain';
import {useRef, useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

interface Selection {
  start: number;
  end: number;
}

interface CursorInsertion {
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
  /** Replaces the selection with `text`, or appends it to a field that has had no cursor. */
  insertText(text: string): void;
}

export function useCursorInsertion(
  control: Control<PlaybookItemDetails>,
  name: 'subject' | 'body',
): CursorInsertion {
  const {field} = useController({control, name});
  const selectionRef = useRef<Selection | null>(null);
  // The selection is controlled only after an insertion: on Android it otherwise lags behind typing.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  return {
    inputProps: {
      selection: requestedSelection,
      onSelectionChange(event) {
        selectionRef.current = event.nativeEvent.selection;
        setRequestedSelection(undefined);
      },
    },
    insertText(text) {
      const value = field.value ?? '';
      const {start, end} = selectionRef.current ?? {start: value.length, end: value.length};
      // Android reports a selection that was dragged backwards with `start` after `end`.
      const prefix = value.slice(0, Math.min(start, end)) + text;
      field.onChange(prefix + value.slice(Math.max(start, end)));
      selectionRef.current = {start: prefix.length, end: prefix.length};
      setRequestedSelection(selectionRef.current);
    },
  };
}
