import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '../../components';
import {dashboardStrings} from '../../constants/strings/dashboard';
import {type ColorName, spacing} from '../../constants/theme';
import {type Dashboard, MAX_EXACT_COUNT} from '../../hooks/dashboard/useDashboard';
import {formatCappedCount} from '../../utils/formatCappedCount';

export function CountTiles({counts}: Pick<Dashboard, 'counts'>): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <CountTile
        label={dashboardStrings.overdue.title}
        count={counts.overdue}
        color={counts.overdue > 0 ? 'danger' : 'primary'}
        onPress={() => navigation.navigate('TaskList', {listName: 'overdue'})}
      />
      <CountTile
        label={dashboardStrings.today.title}
        count={counts.today}
        onPress={() => navigation.navigate('TaskList', {listName: 'today'})}
      />
      <CountTile
        label={dashboardStrings.sharedThisWeek}
        count={counts.sharedThisWeek}
        onPress={() => navigation.navigate('Tabs', {screen: 'Recents'})}
      />
    </View>
  );
}

interface CountTileProps {
  label: string;
  count: number;
  color?: ColorName;
  onPress(): void;
}

function CountTile({label, count, color = 'primary', onPress}: CountTileProps): ReactElement {
  const countText = formatCappedCount(count, MAX_EXACT_COUNT);
  return (
    <Card
      accessibilityLabel={`${label}: ${countText}`}
      isPadded={false}
      style={styles.tile}
      onPress={onPress}>
      <Text variant="headline" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {countText}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  tile: {
    flex: 1,
    minHeight: 70,
    gap: 2,
    paddingVertical: 9,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
});
