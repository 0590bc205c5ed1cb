import type {ReactElement, ReactNode} from 'react';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Sheet} from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  value?: Value;
  footer?: ReactNode;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
}

/** A sheet that picks one of `options`. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps} isPadded={false}>
      {options.map(option => (
        <Row
          key={String(option.value)}
          role="radio"
          title={option.label}
          subtitle={option.description}
          numberOfLines={2}
          icon={option.icon}
          isChecked={option.value === value}
          isDisabled={option.isDisabled}
          trailing={
            <>
              {option.value === value && <Icon name="check" />}
              {option.trailing}
            </>
          }
          onPress={() => {
            sheetProps.onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
