import type {ReactElement} from 'react';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Called after the sheet's `onClose`. */
  onPress(): void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

export function ActionSheet({actions, ...sheetProps}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isPadded={false}>
      {actions.map(action => (
        <Row
          key={action.label}
          title={action.label}
          titleColor={action.isDestructive ? 'danger' : 'text'}
          subtitle={action.description}
          numberOfLines={2}
          leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'info'} />}
          isDisabled={action.isDisabled}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
