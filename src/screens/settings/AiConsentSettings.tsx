import type {ReactElement} from 'react';
import {SectionTitle, SwitchRow} from '../../components';
import {settingsStrings} from '../../constants/strings/settings';
import {aiStrings} from '../../constants/strings/sharing';
import {useUpdateProfile} from '../../hooks/profile/useUpdateProfile';
import {useProfile} from '../../hooks/useProfile';
import {requestConfirmation} from '../../store/confirmations';

export function AiConsentSettings(): ReactElement {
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
      <SwitchRow
        isPadded
        label={settingsStrings.aiConsent}
        description={settingsStrings.aiConsentDescription}
        value={profile.hasAiConsent}
        onValueChange={setConsent}
      />
    </>
  );
}
