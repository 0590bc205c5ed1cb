import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SectionTitle, SwitchRow} from '../../components';
import {settingsStrings} from '../../constants/strings/settings';
import {aiStrings} from '../../constants/strings/sharing';
import {useUpdateProfile} from '../../hooks/profile/useUpdateProfile';
import {useProfile} from '../../hooks/useProfile';
import {createThemedStyles} from '../../hooks/useTheme';
import {requestConfirmation} from '../../store/confirmations';

export function AiConsentSettings(): ReactElement {
  const styles = useStyles();
  const profile = useProfile();
  const update = useUpdateProfile();

  async function setConsent(hasAiConsent: boolean): Promise<void> {
    if (!hasAiConsent || (await requestConfirmation(aiStrings.consentConfirmation))) {
      update.mutate({hasAiConsent});
    }
  }

  return (
    <>
      <SectionTitle icon="creation-outline" title={aiStrings.personalise} />
      <View style={styles.row}>
        <SwitchRow
          isPadded
          label={settingsStrings.aiConsent}
          description={settingsStrings.aiConsentDescription}
          value={profile.hasAiConsent}
          onValueChange={setConsent}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface},
}));
