import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {commonStrings} from '../constants/strings/common';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';
import {QueryState} from './QueryState';
import {Screen} from './Screen';
import {TopBar} from './TopBar';

interface RecordFallbackScreenProps {
  title: string;
  query: UseQueryResult<unknown>;
  missingIcon: IconName;
  missingTitle: string;
  missingMessage: string;
}

/** Replaces a screen whose record is still loading, failed to load or no longer exists. */
export function RecordFallbackScreen({
  title,
  query,
  missingIcon,
  missingTitle,
  missingMessage,
}: RecordFallbackScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen topBar={<TopBar title={title} />}>
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon={missingIcon}
            title={missingTitle}
            message={missingMessage}
            action={{label: commonStrings.goBack, onPress: navigation.goBack}}
          />
        }>
        {() => null}
      </QueryState>
    </Screen>
  );
}
