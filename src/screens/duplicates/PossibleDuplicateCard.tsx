import {getDisplayName, getMatchReason} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, ButtonRow} from '../../components';
import {duplicateStrings, reviewCauseMessages} from '../../constants/strings/duplicates';
import {
  type PossibleDuplicate,
  useKeepSeparate,
  useMergePossibleDuplicate,
} from '../../hooks/duplicates/usePossibleDuplicates';
import {requestConfirmation} from '../../store/confirmations';
import {ContactPairCard} from './ContactPairCard';

function confirmExposure(): Promise<boolean> {
  return requestConfirmation({
    title: duplicateStrings.exposureTitle,
    message: duplicateStrings.exposureMessage,
    confirmLabel: duplicateStrings.merge,
  });
}

export function PossibleDuplicateCard({pair}: {pair: PossibleDuplicate}): ReactElement {
  const navigation = useNavigation();
  const mergeMutation = useMergePossibleDuplicate();
  const separateMutation = useKeepSeparate();
  const {firstContact, secondContact} = pair;
  const formatLabel = (action: string): string =>
    duplicateStrings.formatPairAction(
      action,
      getDisplayName(firstContact),
      getDisplayName(secondContact),
    );

  async function handleMerge(): Promise<void> {
    if (
      firstContact.sharedWithCompany === secondContact.sharedWithCompany ||
      (await confirmExposure())
    ) {
      mergeMutation.mutate(pair);
    }
  }

  return (
    <ContactPairCard
      reason={getMatchReason(pair.matchKey)}
      description={reviewCauseMessages[pair.cause]}
      contacts={[firstContact, secondContact]}
      onOpenContact={contact => navigation.navigate('ContactDetail', {contactId: contact.id})}>
      <ButtonRow>
        <Button
          label={duplicateStrings.keepSeparate}
          accessibilityLabel={formatLabel(duplicateStrings.keepSeparate)}
          variant="tonal"
          isCompact
          isBusy={separateMutation.isPending}
          isDisabled={mergeMutation.isPending}
          onPress={() => separateMutation.mutate(pair)}
        />
        <Button
          label={duplicateStrings.merge}
          accessibilityLabel={formatLabel(duplicateStrings.merge)}
          icon="call-merge"
          isCompact
          isBusy={mergeMutation.isPending}
          isDisabled={separateMutation.isPending}
          onPress={handleMerge}
        />
      </ButtonRow>
    </ContactPairCard>
  );
}
