import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {useContext, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {commonStrings} from '../constants/strings/common';
import {sizes, spacing} from '../constants/theme';
import {AccountContext} from '../hooks/useServiceContext';
import {createThemedStyles} from '../hooks/useTheme';
import {IconButton, type IconAction} from './IconButton';
import {SyncAlertStrip} from './SyncAlertStrip';
import {Text} from './Text';

interface TopBarProps {
  title: string;
  /** Defaults to a back button; null shows no button. */
  leadingAction?: IconAction | null;
  actions?: IconAction[];
}

export function TopBar({title, leadingAction, actions = []}: TopBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isAccountOpen = useContext(AccountContext) !== null;
  // The Dashboard shows the sync status in its own strip.
  const isDashboard = useContext(NavigationRouteContext)?.name === 'Dashboard';
  const backAction: IconAction = {
    icon: 'chevron-left',
    label: commonStrings.back,
    onPress: () => navigation?.goBack(),
  };

  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <View style={styles.content}>
        {leadingAction !== null && (
          <IconButton color="onTopBar" {...(leadingAction ?? backAction)} />
        )}
        <Text
          role="heading"
          variant="title"
          color="onTopBar"
          numberOfLines={1}
          style={[styles.title, leadingAction === null && styles.leadingTitle]}>
          {title}
        </Text>
        {actions.map(action => (
          <IconButton key={action.icon} color="onTopBar" {...action} />
        ))}
      </View>
      {isAccountOpen && !isDashboard && <SyncAlertStrip />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {backgroundColor: colors.topBar},
  content: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  title: {flex: 1, marginHorizontal: 6},
  leadingTitle: {paddingLeft: spacing.xs},
}));
