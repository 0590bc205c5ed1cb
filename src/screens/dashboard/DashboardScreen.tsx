import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState, QueryState, Screen, SelectorStrip, TabTopBar} from '../../components';
import {ConfirmEmailBanner} from '../../components/ConfirmEmailBanner';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {SyncStatusBadge} from '../../components/SyncStatusBadge';
import {dashboardStrings} from '../../constants/strings/dashboard';
import {spacing} from '../../constants/theme';
import {type Dashboard, useDashboard} from '../../hooks/dashboard/useDashboard';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {formatLongDate} from '../../utils/formatTime';
import {UnsentSharesStrip} from '../sharing/UnsentSharesStrip';
import {NewFollowUpSheets} from '../tasks/NewFollowUpSheets';
import {ActivitySection} from './ActivitySection';
import {CountTiles} from './CountTiles';
import {TaskSection} from './TaskSection';

export function DashboardScreen(): ReactElement {
  const query = useDashboard();
  const now = useCurrentMinute();
  return (
    <Screen
      topBar={<TabTopBar title={dashboardStrings.title} />}
      strips={
        <>
          <SelectorStrip
            icon="calendar-blank-outline"
            label={formatLongDate(now)}
            trailing={<SyncStatusBadge />}
          />
          <UnsentSharesStrip />
        </>
      }
      isPadded={false}>
      <SessionExpiredBanner style={styles.banner} />
      <ConfirmEmailBanner style={styles.banner} />
      <QueryState query={query}>
        {dashboard =>
          dashboard.isEmpty ? <EmptyDashboard /> : <DashboardSections dashboard={dashboard} />
        }
      </QueryState>
    </Screen>
  );
}

function DashboardSections({dashboard}: {dashboard: Dashboard}): ReactElement {
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <CountTiles counts={dashboard.counts} />
      <TaskSection
        collection="followUps"
        dashboard={dashboard}
        onAdd={() => setIsPickerVisible(true)}
      />
      <TaskSection
        collection="actions"
        dashboard={dashboard}
        onAdd={() => navigation.navigate('ActionEditor', {})}
      />
      <ActivitySection entries={dashboard.history} />
      <NewFollowUpSheets
        isPickerVisible={isPickerVisible}
        onPickerClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

function EmptyDashboard(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-multiple-plus-outline"
      title={dashboardStrings.emptyTitle}
      message={dashboardStrings.emptyMessage}
      action={{
        icon: 'account-arrow-down-outline',
        label: dashboardStrings.importContacts,
        onPress: () => navigation.navigate('DeviceImport'),
      }}
      secondaryAction={{
        icon: 'plus',
        label: dashboardStrings.addContact,
        onPress: () => navigation.navigate('NewContact'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
