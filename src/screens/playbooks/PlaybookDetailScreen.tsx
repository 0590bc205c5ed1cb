import type {Playbook} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {
  Button,
  EmptyState,
  QueryState,
  RecordFallbackScreen,
  Screen,
  TopBar,
} from '../../components';
import {itemStrings, playbookStrings} from '../../constants/strings/playbooks';
import {usePlaybook, usePlaybookItems} from '../../hooks/playbooks/usePlaybooks';
import {useProfile} from '../../hooks/useProfile';
import type {StackScreenProps} from '../../navigation/types';
import {ItemList} from './ItemList';
import {PlaybookOptionsSheet} from './PlaybookOptionsSheet';
import {PlaybookStrips} from './PlaybookStrips';

export function PlaybookDetailScreen({route}: StackScreenProps<'PlaybookDetail'>): ReactElement {
  const playbookQuery = usePlaybook(route.params.playbookId);
  if (playbookQuery.data) {
    return <PlaybookDetail playbook={playbookQuery.data} />;
  }
  return (
    <RecordFallbackScreen
      title={playbookStrings.fallbackTitle}
      query={playbookQuery}
      missingIcon="book-off-outline"
      missingTitle={playbookStrings.missingTitle}
      missingMessage={playbookStrings.missingMessage}
    />
  );
}

function PlaybookDetail({playbook}: {playbook: Playbook}): ReactElement {
  const navigation = useNavigation();
  const itemsQuery = usePlaybookItems(playbook.id);
  const isEditable = useProfile().id === playbook.ownerId;
  const [isOptionsSheetVisible, setIsOptionsSheetVisible] = useState(false);
  const optionsAction = {
    icon: 'dots-vertical',
    label: playbookStrings.options,
    onPress: () => setIsOptionsSheetVisible(true),
  } as const;

  return (
    <Screen
      isScrollable={!itemsQuery.data?.length}
      topBar={<TopBar title={playbook.name} actions={isEditable ? [optionsAction] : []} />}
      strips={<PlaybookStrips playbook={playbook} isEditable={isEditable} />}
      footer={
        isEditable && (
          <Button
            icon="plus"
            label={itemStrings.add}
            onPress={() => navigation.navigate('PlaybookItemEditor', {playbookId: playbook.id})}
          />
        )
      }>
      <QueryState
        query={itemsQuery}
        empty={
          <EmptyState
            icon="message-plus-outline"
            title={itemStrings.emptyTitle}
            message={isEditable ? itemStrings.emptyMessage : itemStrings.readOnlyEmptyMessage}
          />
        }>
        {items => <ItemList playbook={playbook} items={items} isEditable={isEditable} />}
      </QueryState>
      <PlaybookOptionsSheet
        isVisible={isOptionsSheetVisible}
        playbook={playbook}
        onClose={() => setIsOptionsSheetVisible(false)}
      />
    </Screen>
  );
}
