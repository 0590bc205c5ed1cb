import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CountBadge, Icon, Logo, Text, Touchable, type IconName} from '../components';
import {SyncStatusBadge} from '../components/SyncStatusBadge';
import {commonStrings} from '../constants/strings/common';
import {navigationStrings} from '../constants/strings/navigation';
import {radius, sizes, spacing} from '../constants/theme';
import {useSignOut} from '../hooks/auth/useSignOut';
import {usePossibleDuplicateCount} from '../hooks/duplicates/usePossibleDuplicateCount';
import {useUnreadReminderCount} from '../hooks/reminders/useUnreadReminderCount';
import {useProfile} from '../hooks/useProfile';
import {createThemedStyles} from '../hooks/useTheme';
import {joinParts} from '../utils/formatText';
import type {StackRoutes} from './types';

interface MenuEntry {
  route: keyof StackRoutes;
  icon: IconName;
  label: string;
  badge?: {count: number; description: string};
}

function useMenuEntries(): MenuEntry[] {
  const unreadCount = useUnreadReminderCount();
  const duplicateCount = usePossibleDuplicateCount();
  return [
    {route: 'Profile', icon: 'account-outline', label: navigationStrings.profile},
    {route: 'ShareVcard', icon: 'card-account-mail-outline', label: navigationStrings.shareVcard},
    {
      route: 'Notifications',
      icon: 'bell-outline',
      label: navigationStrings.notifications,
      badge: {
        count: unreadCount,
        description: navigationStrings.formatNotificationsLabel(unreadCount),
      },
    },
    {route: 'Company', icon: 'office-building-outline', label: navigationStrings.company},
    {
      route: 'Duplicates',
      icon: 'call-merge',
      label: navigationStrings.duplicates,
      badge: {
        count: duplicateCount,
        description: navigationStrings.formatDuplicatesLabel(duplicateCount),
      },
    },
    {route: 'Settings', icon: 'cog-outline', label: navigationStrings.settings},
  ];
}

export function SideMenu({navigation}: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const profile = useProfile();
  const entries = useMenuEntries();
  const signOut = useSignOut();
  const isClosed = useDrawerStatus() === 'closed';
  const profileSummary = joinParts(profile.title, profile.org);

  function openRoute(route: keyof StackRoutes): void {
    navigation.closeDrawer();
    navigation.navigate('Main', {screen: route});
  }

  return (
    <ScrollView
      role="menu"
      aria-hidden={isClosed}
      style={styles.menu}
      contentContainerStyle={[
        styles.content,
        {paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.lg},
      ]}>
      <View style={styles.brand}>
        <Logo size={40} isInverted />
        <Text variant="display" color="onTopBar" style={styles.appName}>
          {commonStrings.appName}
        </Text>
      </View>
      <View style={styles.profile}>
        <Text variant="bodyStrong" color="onTopBar" numberOfLines={2}>
          {profile.name || profile.email}
        </Text>
        {profileSummary !== '' && (
          <Text variant="caption" color="onTopBarSecondary" numberOfLines={2}>
            {profileSummary}
          </Text>
        )}
        <View style={styles.syncStatus}>
          <SyncStatusBadge />
        </View>
      </View>
      <View style={styles.entries}>
        {entries.map(({route, icon, label, badge}) => (
          <Touchable
            role="menuitem"
            key={route}
            aria-label={badge?.description ?? label}
            onPress={() => openRoute(route)}
            style={styles.entry}>
            <Icon name={icon} color="onTopBar" />
            <Text color="onTopBar" style={styles.entryLabel}>
              {label}
            </Text>
            {badge && <CountBadge count={badge.count} />}
          </Touchable>
        ))}
      </View>
      <Touchable
        role="menuitem"
        aria-label={navigationStrings.signOut}
        onPress={signOut}
        style={styles.signOut}>
        <Icon name="logout" size={18} color="onTopBar" />
        <Text color="onTopBar" style={styles.entryLabel}>
          {navigationStrings.signOut}
        </Text>
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: {backgroundColor: colors.topBar},
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: 20},
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs},
  appName: {flexShrink: 1, fontSize: 26},
  profile: {
    gap: 2,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.topBarHighlight,
  },
  syncStatus: {alignItems: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md},
  entries: {flexGrow: 1},
  entry: {minHeight: sizes.input, flexDirection: 'row', alignItems: 'center', gap: 14},
  entryLabel: {flex: 1, fontSize: 16},
  signOut: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.onTopBarSecondary,
    borderRadius: radius.input,
  },
}));
