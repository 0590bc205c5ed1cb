import type {ReactElement} from 'react';
import {Button, ButtonRow, Screen, Text, TopBar} from '../../components';
import {ConfirmEmailBanner} from '../../components/ConfirmEmailBanner';
import {OverlayHost} from '../../components/OverlayHost';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {authStrings} from '../../constants/strings/auth';
import {profileStrings} from '../../constants/strings/profile';
import {useSignOut} from '../../hooks/auth/useSignOut';
import {useProfileForm} from '../../hooks/profile/useProfileForm';
import {confirmDiscard} from '../../store/confirmations';
import {SignInLinkPrompt} from '../auth/SignInLinkPrompt';
import {ProfileFields} from './ProfileFields';

/** Shown instead of the signed-in shell, so it has its own host for sheets and emailed links. */
export function ProfileSetupScreen(): ReactElement {
  const signOut = useSignOut();
  const {form, isSaving, saveProfile} = useProfileForm();
  const {isDirty} = form.formState;

  async function skipSetup(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      form.reset();
      await saveProfile();
    }
  }

  return (
    <OverlayHost>
      <Screen
        topBar={
          <TopBar
            title={profileStrings.setupTitle}
            leadingAction={null}
            actions={[{icon: 'logout', label: authStrings.signOut, onPress: signOut}]}
          />
        }
        footer={
          <ButtonRow>
            <Button variant="tonal" label={profileStrings.skip} onPress={skipSetup} />
            <Button label={profileStrings.finishSetup} isBusy={isSaving} onPress={saveProfile} />
          </ButtonRow>
        }>
        <SessionExpiredBanner />
        <ConfirmEmailBanner />
        <Text variant="compact" color="textSecondary">
          {profileStrings.setupMessage}
        </Text>
        <ProfileFields form={form} />
      </Screen>
      <SignInLinkPrompt />
    </OverlayHost>
  );
}
