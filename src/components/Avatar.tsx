import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {getInitials} from '../utils/formatText';
import {Icon} from './Icon';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({name, size = 40}: AvatarProps): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      {initials ? (
        <Text
          variant="sectionTitle"
          color="primary"
          allowFontScaling={false}
          style={{fontSize: size / 3, lineHeight: size / 2}}>
          {initials}
        </Text>
      ) : (
        <Icon name="account-outline" size={size / 2} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));
