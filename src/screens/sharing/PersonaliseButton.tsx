import {type RewriteTone, rewriteToneSchema} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Row, Sheet, SwitchRow, Text} from '../../components';
import {aiStrings} from '../../constants/strings/sharing';
import {type IconName, spacing} from '../../constants/theme';
import {useUpdateProfile} from '../../hooks/profile/useUpdateProfile';
import {getShortName} from '../../hooks/sharing/getShortName';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import type {RewriteControl} from '../../hooks/sharing/useRewrite';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useProfile} from '../../hooks/useProfile';
import {requestConfirmation} from '../../store/confirmations';

const TONE_ICONS: Record<RewriteTone, IconName> = {
  warmer: 'hand-heart-outline',
  shorter: 'text-short',
  formal: 'briefcase-outline',
};

interface PersonaliseButtonProps {
  data: ComposerData;
  rewrite: RewriteControl;
}

/** Asks for consent on first use, and then for a tone. */
export function PersonaliseButton({data, rewrite}: PersonaliseButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const {hasAiConsent} = useProfile();
  const updateProfile = useUpdateProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isUsingNotes, setIsUsingNotes] = useState(false);

  async function openToneSheet(): Promise<void> {
    if (hasAiConsent) {
      setIsSheetVisible(true);
    } else if (await requestConfirmation(aiStrings.consentConfirmation)) {
      updateProfile.mutate({hasAiConsent: true}, {onSuccess: () => setIsSheetVisible(true)});
    }
  }

  function selectTone(tone: RewriteTone): void {
    setIsSheetVisible(false);
    rewrite.startRewrite(tone, isUsingNotes);
  }

  return (
    <>
      <View style={styles.row}>
        {!isOnline && <Text variant="secondary">{aiStrings.offline}</Text>}
        <Button
          variant="text"
          icon="creation-outline"
          label={aiStrings.personalise}
          isBusy={rewrite.isPending}
          isDisabled={!isOnline}
          style={styles.button}
          onPress={openToneSheet}
        />
      </View>
      <Sheet
        isVisible={isSheetVisible}
        title={aiStrings.personalise}
        subtitle={aiStrings.formatSubtitle(getShortName(data.contact))}
        isPadded={false}
        onClose={() => setIsSheetVisible(false)}>
        {data.recentNoteCount > 0 && (
          <SwitchRow
            label={aiStrings.useNotes}
            description={aiStrings.formatNotesDescription(data.recentNoteCount)}
            value={isUsingNotes}
            isPadded
            onValueChange={setIsUsingNotes}
          />
        )}
        {rewriteToneSchema.options.map(tone => (
          <Row
            key={tone}
            icon={TONE_ICONS[tone]}
            title={aiStrings.tones[tone].label}
            subtitle={aiStrings.tones[tone].description}
            hasChevron
            onPress={() => selectTone(tone)}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The touch target extends into the gap above the label row, which keeps its height.
  button: {marginTop: -20, paddingTop: 20, marginBottom: -spacing.xs},
});
