import {
  type ContactDetails,
  formatPhoneNumber,
  getDisplayName,
  getEmailKey,
  getPhoneKey,
} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Icon, type IconName, Row, Text} from '../../components';
import {duplicateStrings} from '../../constants/strings/duplicates';
import {useRegionCode} from '../../hooks/useProfile';
import {joinParts} from '../../utils/formatText';

const MAX_VISIBLE_VALUE_COUNT = 4;

interface ContactSummaryProps {
  details: ContactDetails;
  /** The values with these keys come first and are emphasised. */
  matchKeys: string[];
  onPress?(): void;
}

export function ContactSummary({details, matchKeys, onPress}: ContactSummaryProps): ReactElement {
  const regionCode = useRegionCode();
  const name = getDisplayName(details);
  const position = joinParts(details.title, details.org !== name && details.org);
  const values: {icon: IconName; text: string; isMatch: boolean}[] = [
    ...details.phones.map(phone => ({
      icon: 'phone-outline' as const,
      text: formatPhoneNumber(phone, regionCode),
      isMatch: matchKeys.includes(getPhoneKey(phone)),
    })),
    ...details.emails.map(email => ({
      icon: 'email-outline' as const,
      text: email.address,
      isMatch: matchKeys.includes(getEmailKey(email)),
    })),
  ].sort((first, second) => Number(second.isMatch) - Number(first.isMatch));

  return (
    <Row
      title={name}
      numberOfLines={2}
      leading={
        <View style={styles.avatar}>
          <Avatar name={name} />
        </View>
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
      subtitle={
        <View style={styles.lines}>
          {position ? (
            <Text variant="secondary" numberOfLines={2}>
              {position}
            </Text>
          ) : null}
          {values.slice(0, MAX_VISIBLE_VALUE_COUNT).map(({icon, text, isMatch}, index) => (
            <View key={index} style={styles.value}>
              <Icon name={icon} size={16} color={isMatch ? 'primary' : 'textSecondary'} />
              <Text
                variant={isMatch ? 'label' : 'secondary'}
                color={isMatch ? 'primary' : 'text'}
                numberOfLines={1}
                style={styles.valueText}>
                {text}
              </Text>
            </View>
          ))}
          {values.length > MAX_VISIBLE_VALUE_COUNT && (
            <Text variant="secondary">
              {duplicateStrings.formatMoreValues(values.length - MAX_VISIBLE_VALUE_COUNT)}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: {alignSelf: 'flex-start', marginTop: 2},
  lines: {gap: 2, paddingBottom: 2},
  value: {flexDirection: 'row', alignItems: 'center', gap: 6},
  valueText: {flex: 1},
});
