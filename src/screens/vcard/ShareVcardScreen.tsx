import {getMissingProfileFields, getNextVcardRunTime} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner, Button, Screen, SectionTitle, Text, TopBar} from '../../components';
import {ConfirmEmailBanner} from '../../components/ConfirmEmailBanner';
import {InfoCard} from '../../components/InfoCard';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {profileStrings} from '../../constants/strings/profile';
import {vcardStrings} from '../../constants/strings/vcard';
import {useIsEmailConfirmed} from '../../hooks/auth/useIsEmailConfirmed';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useProfile} from '../../hooks/useProfile';
import {useSyncStatus} from '../../hooks/useSyncStatus';
import type {StackScreenProps} from '../../navigation/types';
import {formatDateTime} from '../../utils/formatTime';
import {ProfileCard} from './ProfileCard';
import {VcardRunStatus} from './VcardRunStatus';

export function ShareVcardScreen({navigation}: StackScreenProps<'ShareVcard'>): ReactElement {
  const now = useCurrentMinute();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const isEmailConfirmed = useIsEmailConfirmed();
  const isSignedIn = useSyncStatus().state !== 'signInRequired';
  const nextRunAt = getNextVcardRunTime(profile, now);

  const missingFields = getMissingProfileFields(profile);
  const isProfileComplete = missingFields.length === 0;
  const canShare =
    isProfileComplete && nextRunAt === null && isOnline && isSignedIn && isEmailConfirmed;

  function openProfile(): void {
    navigation.navigate('Profile');
  }

  return (
    <Screen
      topBar={<TopBar title={vcardStrings.share} />}
      footer={
        <>
          <Text variant="secondary" align="center">
            {nextRunAt === null
              ? vcardStrings.limit
              : vcardStrings.formatNextRun(formatDateTime(nextRunAt, now))}
          </Text>
          <Button
            icon="card-account-mail-outline"
            label={vcardStrings.share}
            isDisabled={!canShare}
            onPress={() => navigation.navigate('ConfirmVcard')}
          />
        </>
      }>
      {!isOnline && <Banner icon="cloud-off-outline" message={vcardStrings.offline} />}
      <SessionExpiredBanner />
      {!isProfileComplete && (
        <Banner
          tone="warning"
          message={profileStrings.formatMissingFields(missingFields)}
          action={{label: vcardStrings.completeProfile, onPress: openProfile}}
        />
      )}
      <ConfirmEmailBanner />
      {profile.vcardRun && <VcardRunStatus run={profile.vcardRun} />}
      <View>
        <SectionTitle
          icon="card-account-details-outline"
          title={vcardStrings.card}
          link={{label: vcardStrings.editProfile, onPress: openProfile}}
          isPadded={false}
        />
        <ProfileCard />
      </View>
      <View>
        <SectionTitle
          icon="information-outline"
          title={vcardStrings.explanationTitle}
          isPadded={false}
        />
        <InfoCard rows={vcardStrings.explanation} />
      </View>
    </Screen>
  );
}
