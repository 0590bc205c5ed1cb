import type {ReactElement} from 'react';
import {EmptyState, QueryState, Screen, TopBar} from '../../components';
import {composerStrings} from '../../constants/strings/sharing';
import {useComposerData} from '../../hooks/sharing/useComposerData';
import type {StackScreenProps} from '../../navigation/types';
import {Composer} from './Composer';

export function ShareComposerScreen({route}: StackScreenProps<'ShareComposer'>): ReactElement {
  const query = useComposerData(route.params.contactId);
  if (query.data) {
    return <Composer data={query.data} start={route.params} />;
  }

  const missingContactState = (
    <EmptyState
      icon="account-off-outline"
      title={composerStrings.missingContactTitle}
      message={composerStrings.missingContactMessage}
    />
  );
  return (
    <Screen topBar={<TopBar title={composerStrings.title} />}>
      <QueryState query={query} empty={missingContactState}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
