import type {Channel} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, SwitchRow} from '../../components';
import {composerStrings} from '../../constants/strings/sharing';
import {spacing} from '../../constants/theme';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatDateTime} from '../../utils/formatTime';
import type {SendForm} from './useSendForm';

interface ComposerFooterProps {
  data: ComposerData;
  channel: Channel;
  form: SendForm;
}

export function ComposerFooter({data, channel, form}: ComposerFooterProps): ReactElement {
  const {contact, scheduledFollowUp} = data;
  const now = useCurrentMinute();
  const describeFollowUp = form.isFollowUpRequested
    ? composerStrings.formatReplacedFollowUp
    : composerStrings.formatKeptFollowUp;

  return (
    <View style={styles.footer}>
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
      <Button
        icon="send"
        label={composerStrings.send[channel]}
        isDisabled={contact.isOptedOut}
        onPress={form.submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.xs, marginTop: -spacing.sm},
});
