import type {ReactElement} from 'react';
import {Button, ButtonRow, Screen, TopBar} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {profileStrings} from '../../constants/strings/profile';
import {useProfileForm} from '../../hooks/profile/useProfileForm';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {StackScreenProps} from '../../navigation/types';
import {showToast} from '../../store/toasts';
import {ProfileFields} from './ProfileFields';

export function ProfileScreen({navigation}: StackScreenProps<'Profile'>): ReactElement {
  const {form, isSaving, saveProfile} = useProfileForm(handleSaved);
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  function handleSaved(): void {
    showToast({tone: 'success', message: profileStrings.saved});
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      topBar={<TopBar title={profileStrings.title} />}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={commonStrings.cancel} onPress={navigation.goBack} />
          <Button label={commonStrings.save} isBusy={isSaving} onPress={saveProfile} />
        </ButtonRow>
      }>
      <ProfileFields form={form} />
    </Screen>
  );
}
