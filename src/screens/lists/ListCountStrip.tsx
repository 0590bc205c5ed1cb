import type {ReactElement} from 'react';
import {SelectorStrip, Text} from '../../components';
import type {IconName} from '../../constants/theme';
import {useListContactCount} from '../../hooks/lists/useLists';
import {formatCount} from '../../utils/formatText';

interface ListCountStripProps {
  listId: string;
  icon: IconName;
  description: string;
}

export function ListCountStrip({listId, icon, description}: ListCountStripProps): ReactElement {
  const contactCount = useListContactCount(listId).data;
  return (
    <SelectorStrip
      icon={icon}
      label={description}
      trailing={
        contactCount !== undefined && (
          <Text variant="secondary">{formatCount(contactCount, 'contact')}</Text>
        )
      }
    />
  );
}
