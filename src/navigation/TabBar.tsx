import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text, Touchable, type IconName} from '../components';
import {fonts} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';

const TAB_ICONS: Record<string, {icon: IconName; selectedIcon: IconName}> = {
  Dashboard: {icon: 'view-dashboard-outline', selectedIcon: 'view-dashboard'},
  Contacts: {icon: 'card-account-details-outline', selectedIcon: 'card-account-details'},
  Playbooks: {icon: 'book-open-page-variant-outline', selectedIcon: 'book-open-page-variant'},
  Recents: {icon: 'clock-outline', selectedIcon: 'clock'},
  Lists: {icon: 'view-list-outline', selectedIcon: 'view-list'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const {icon, selectedIcon} = TAB_ICONS[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
              navigation.navigate(route.name);
            }}
            style={styles.tab}>
            <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
            <Text
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={isSelected && styles.selectedLabel}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2},
  selectedLabel: {fontFamily: fonts.bold},
}));
