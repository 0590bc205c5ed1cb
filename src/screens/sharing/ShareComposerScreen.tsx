import type {ReactElement} from 'react';
import {RecordFallbackScreen} from '../../components';
import {composerStrings} from '../../constants/strings/sharing';
import {useComposerData} from '../../hooks/sharing/useComposerData';
import type {StackScreenProps} from '../../navigation/types';
import {Composer} from './Composer';

export function ShareComposerScreen({route}: StackScreenProps<'ShareComposer'>): ReactElement {
  const query = useComposerData(route.params.contactId);
  if (query.data) {
    return <Composer key={route.params.contactId} data={query.data} start={route.params} />;
  }
  return (
    <RecordFallbackScreen
      title={composerStrings.title}
      query={query}
      missingIcon="account-off-outline"
      missingTitle={composerStrings.missingContactTitle}
      missingMessage={composerStrings.missingContactMessage}
    />
  );
}
