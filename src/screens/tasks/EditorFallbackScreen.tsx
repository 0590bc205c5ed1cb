import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {EmptyState, QueryState, Screen, TopBar} from '../../components';
import {taskStrings} from '../../constants/strings/tasks';

interface EditorFallbackScreenProps {
  title: string;
  query: UseQueryResult<unknown>;
  strings: {missingTitle: string; missingMessage: string};
}

/** An editor whose record is still loading, failed to load or no longer exists. */
export function EditorFallbackScreen({
  title,
  query,
  strings,
}: EditorFallbackScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen topBar={<TopBar title={title} />}>
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="text-box-remove-outline"
            title={strings.missingTitle}
            message={strings.missingMessage}
            action={{label: taskStrings.goBack, onPress: navigation.goBack}}
          />
        }>
        {() => null}
      </QueryState>
    </Screen>
  );
}
