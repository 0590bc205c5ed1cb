import {zodResolver} from '@hookform/resolvers/zod';
import {
  getProfileChanges,
  type Profile,
  profileFormSchema,
  type ProfileFormValues,
} from '@pitchfolio/domain';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useAccountEmail} from '../auth/useAccountEmail';
import {useProfile, useRegionCode} from '../useProfile';
import {useUpdateProfile} from './useUpdateProfile';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, Profile>;

interface ProfileEditor {
  form: ProfileForm;
  isSaving: boolean;
  /** Validates, stores the edited fields and ends Profile setup. */
  saveProfile(): Promise<void>;
}

function buildRows(values: string[]): {value: string}[] {
  return (values.length > 0 ? values : ['']).map(value => ({value}));
}

export function useProfileForm(onSaved?: () => void): ProfileEditor {
  const [initialProfile] = useState(useProfile());
  const email = useAccountEmail();
  const regionCode = useRegionCode();
  const update = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      name: initialProfile.name,
      title: initialProfile.title ?? '',
      org: initialProfile.org ?? '',
      phones: buildRows(initialProfile.phones),
      emails: buildRows(initialProfile.isOnboarded ? initialProfile.emails : [email]),
      website: initialProfile.website ?? '',
      regionCode,
    },
  });

  const submitForm = form.handleSubmit(profile =>
    update.mutate(
      {...getProfileChanges(initialProfile, profile), email, isOnboarded: true},
      {onSuccess: onSaved},
    ),
  );
  return {form, isSaving: update.isPending, saveProfile: () => submitForm()};
}
