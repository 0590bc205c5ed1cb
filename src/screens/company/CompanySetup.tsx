import {zodResolver} from '@hookform/resolvers/zod';
import {createCompanyRequestSchema, joinCompanyRequestSchema} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {
  Banner,
  Button,
  FormTextField,
  Screen,
  SectionTitle,
  SegmentedControl,
  TopBar,
} from '../../components';
import {InfoCard} from '../../components/InfoCard';
import {companySetupStrings as strings, companyStrings} from '../../constants/strings/company';
import {useCreateCompany, useJoinCompany} from '../../hooks/company/useCompanyMutations';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useProfile} from '../../hooks/useProfile';
import {getErrorMessage} from '../../hooks/useServiceMutation';

type SetupMode = 'join' | 'create';

const MODE_OPTIONS: {value: SetupMode; label: string}[] = [
  {value: 'join', label: strings.joinTab},
  {value: 'create', label: strings.createTab},
];

/** The Company screen of a user who has no company. */
export function CompanySetup(): ReactElement {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const [mode, setMode] = useState<SetupMode>('join');
  const joinForm = useForm({
    resolver: zodResolver(joinCompanyRequestSchema),
    defaultValues: {code: ''},
  });
  const createForm = useForm({
    resolver: zodResolver(createCompanyRequestSchema),
    defaultValues: {name: profile.org ?? ''},
  });
  const joinMutation = useJoinCompany();
  const createMutation = useCreateCompany();
  const isBusy = joinMutation.isPending || createMutation.isPending;
  useDiscardGuard([joinForm.formState.isDirty, createForm.formState.isDirty].includes(true));

  const submitJoinForm = joinForm.handleSubmit(request =>
    joinMutation.mutate(request, {
      onError: error => joinForm.setError('code', {message: getErrorMessage(error)}),
    }),
  );
  const submitCreateForm = createForm.handleSubmit(request =>
    createMutation.mutate(request, {
      onError: error => createForm.setError('name', {message: getErrorMessage(error)}),
    }),
  );

  async function handleSubmit(): Promise<void> {
    if (!isBusy) {
      await (mode === 'join' ? submitJoinForm() : submitCreateForm());
    }
  }

  return (
    <Screen
      topBar={<TopBar title={companyStrings.title} />}
      footer={
        <Button
          label={mode === 'join' ? strings.join : strings.create}
          isBusy={isBusy}
          isDisabled={!isOnline}
          onPress={handleSubmit}
        />
      }>
      {!isOnline && <Banner tone="warning" icon="cloud-off-outline" message={strings.offline} />}
      <SegmentedControl<SetupMode> options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'join' && (
        <FormTextField
          control={joinForm.control}
          name="code"
          label={strings.codeLabel}
          placeholder={strings.codePlaceholder}
          helperText={strings.codeHelp}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={handleSubmit}
        />
      )}
      {mode === 'create' && (
        <FormTextField
          control={createForm.control}
          name="name"
          label={strings.nameLabel}
          helperText={strings.nameHelp}
          autoCapitalize="words"
          autoComplete="organization"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={handleSubmit}
        />
      )}
      <View>
        <SectionTitle
          icon="office-building-outline"
          title={strings.benefitsTitle}
          isPadded={false}
        />
        <InfoCard rows={strings.benefits} />
      </View>
    </Screen>
  );
}
