import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CountTile} from '../../components/CountTile';
import {dashboardStrings} from '../../constants/strings/dashboard';
import {spacing} from '../../constants/theme';
import {type Dashboard, MAX_EXACT_COUNT} from '../../hooks/dashboard/useDashboard';
import {formatCappedCount} from '../../utils/formatCappedCount';

export function CountTiles({counts}: Pick<Dashboard, 'counts'>): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <CountTile
        label={dashboardStrings.overdue.title}
        countText={formatCappedCount(counts.overdue, MAX_EXACT_COUNT)}
        color={counts.overdue > 0 ? 'danger' : 'primary'}
        onPress={() => navigation.navigate('TaskList', {listName: 'overdue'})}
      />
      <CountTile
        label={dashboardStrings.today.title}
        countText={formatCappedCount(counts.today, MAX_EXACT_COUNT)}
        onPress={() => navigation.navigate('TaskList', {listName: 'today'})}
      />
      <CountTile
        label={dashboardStrings.sharedThisWeek}
        countText={formatCappedCount(counts.sharedThisWeek, MAX_EXACT_COUNT)}
        onPress={() =>
          navigation.navigate('Tabs', {screen: 'Recents', params: {filter: {type: 'share'}}})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 2,
  },
});
