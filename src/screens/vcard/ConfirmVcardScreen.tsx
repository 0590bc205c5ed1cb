import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Button, Card, EmptyState, QueryState, Screen, Text, TopBar} from '../../components';
import {vcardStrings} from '../../constants/strings/vcard';
import {spacing} from '../../constants/theme';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {getErrorMessage} from '../../hooks/useServiceMutation';
import {useSendVcards} from '../../hooks/vcard/useSendVcards';
import {useVcardRecipientCounts} from '../../hooks/vcard/useVcardRecipients';
import type {StackScreenProps} from '../../navigation/types';
import {createId} from '../../utils/ids';
import {RecipientsSheet} from './RecipientsSheet';
import {VcardEmailPreview} from './VcardEmailPreview';

export function ConfirmVcardScreen({navigation}: StackScreenProps<'ConfirmVcard'>): ReactElement {
  const [runId] = useState(createId);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const countsQuery = useVcardRecipientCounts(excludedIds);
  const send = useSendVcards();
  const disableGuard = useDiscardGuard(excludedIds.length > 0);

  const {recipientCount = 0, excludedCount = 0} = countsQuery.data ?? {};
  const hasReachableContacts = recipientCount + excludedCount > 0;

  function startRun(): void {
    send.mutate(
      {runId, excludedContactIds: excludedIds, recipientCount},
      {
        onSuccess() {
          disableGuard();
          navigation.goBack();
        },
      },
    );
  }

  function closeSheet(ids: string[]): void {
    setExcludedIds(ids);
    setIsSheetVisible(false);
  }

  const footer = hasReachableContacts && (
    <>
      {send.error && <Banner tone="danger" message={getErrorMessage(send.error)} />}
      <Button
        icon="send-outline"
        label={vcardStrings.formatSend(recipientCount)}
        isDisabled={recipientCount === 0}
        isBusy={send.isPending || countsQuery.isPlaceholderData}
        onPress={startRun}
      />
    </>
  );

  return (
    <Screen topBar={<TopBar title={vcardStrings.confirmTitle} />} footer={footer}>
      <QueryState query={countsQuery}>
        {({unreachableCount}) =>
          hasReachableContacts ? (
            <>
              <Card>
                <Text variant="headline" color="primary">
                  {vcardStrings.formatRecipientCount(recipientCount)}
                </Text>
                <Text variant="secondary">
                  {vcardStrings.formatOmittedCounts(excludedCount, unreachableCount)}
                </Text>
                <Button
                  variant="tonal"
                  isCompact
                  icon="account-minus-outline"
                  label={vcardStrings.leavePeopleOut}
                  isDisabled={send.isPending}
                  onPress={() => setIsSheetVisible(true)}
                  style={styles.button}
                />
              </Card>
              <VcardEmailPreview excludedIds={excludedIds} />
            </>
          ) : (
            <EmptyState
              icon="card-account-mail-outline"
              title={vcardStrings.noRecipientsTitle}
              message={vcardStrings.noRecipientsMessage}
              action={{
                label: vcardStrings.openContacts,
                onPress: () => navigation.popTo('Tabs', {screen: 'Contacts'}),
              }}
            />
          )
        }
      </QueryState>
      {isSheetVisible && <RecipientsSheet initialExcludedIds={excludedIds} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: spacing.md},
});
