import type {Channel} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, SwitchRow} from '../../components';
import {composerStrings} from '../../constants/strings/sharing';
import {spacing} from '../../constants/theme';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import type {SendForm} from '../../hooks/sharing/useSendForm';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatDateTime} from '../../utils/formatTime';

interface ComposerFooterProps {
  data: ComposerData;
  channel: Channel;
  form: SendForm;
  hasFollowUpSwitch: boolean;
}

export function ComposerFooter({
  data,
  channel,
  form,
  hasFollowUpSwitch,
}: ComposerFooterProps): ReactElement {
  const {contact, scheduledFollowUp} = data;
  const now = useCurrentMinute();
  const describeFollowUp = form.isFollowUpRequested
    ? composerStrings.formatReplacedFollowUp
    : composerStrings.formatKeptFollowUp;

  return (
    <>
      {hasFollowUpSwitch && (
        <View style={styles.switch}>
          <SwitchRow
            icon="calendar-clock-outline"
            label={composerStrings.followUp}
            description={
              scheduledFollowUp
                ? describeFollowUp(formatDateTime(scheduledFollowUp.dueAt, now))
                : undefined
            }
            value={form.isFollowUpRequested}
            isDisabled={contact.isOptedOut}
            onValueChange={form.setIsFollowUpRequested}
          />
        </View>
      )}
      <Button
        icon="send"
        label={composerStrings.send[channel]}
        isDisabled={contact.isOptedOut}
        onPress={form.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switch: {marginTop: -spacing.sm, marginBottom: -spacing.xs},
});
