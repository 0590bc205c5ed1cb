import type {Channel} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, SwitchRow} from '../../components';
import {composerStrings} from '../../constants/strings/sharing';
import {spacing} from '../../constants/theme';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import type {SendForm} from '../../hooks/sharing/useSendForm';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {formatDateTime} from '../../utils/formatTime';

interface ComposerFooterProps {
  data: ComposerData;
  channel: Channel;
  form: SendForm;
}

export function ComposerFooter({data, channel, form}: ComposerFooterProps): ReactElement {
  const {contact, scheduledFollowUp} = data;
  const now = useCurrentMinute();
  const isKeyboardVisible = useIsKeyboardVisible();
  const describeFollowUp = form.isFollowUpRequested
    ? composerStrings.formatReplacedFollowUp
    : composerStrings.formatKeptFollowUp;

  return (
    <>
      {/* Above a small phone's keyboard, the switch would leave no room for the message. */}
      {!isKeyboardVisible && (
        <View style={scheduledFollowUp ? styles.twoLineSwitch : styles.oneLineSwitch}>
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
  oneLineSwitch: {marginTop: -spacing.sm, marginBottom: -spacing.xs},
  twoLineSwitch: {marginTop: -spacing.xs},
});
