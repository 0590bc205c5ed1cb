import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {commonStrings} from '../constants/strings/common';
import {radius, shadows, sizes, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import type {ToastMessage} from '../store/toasts';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TONE_ICONS = {
  success: {name: 'check-circle', color: 'success'},
  info: {name: 'information', color: 'primary'},
  error: {name: 'alert-circle', color: 'danger'},
} as const;

const toastConfig: ToastConfig = {
  message: ({props, isVisible}) => <ToastCard {...props} isVisible={isVisible} />,
};

/** Shows toasts under the top bar, clear of the keyboard and of pinned actions. A tap hides one. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast type="message" config={toastConfig} topOffset={insets.top + sizes.topBar + spacing.sm} />
  );
}

// The library renders its default type with empty props before the first toast.
function ToastCard({
  tone,
  message,
  action,
  isVisible,
}: Partial<ToastMessage> & {isVisible: boolean}): ReactElement | null {
  const styles = useStyles();
  if (!tone) {
    return null;
  }
  return (
    <View aria-hidden={!isVisible} style={[styles.toast, !isVisible && styles.hidden]}>
      <Touchable
        role="alert"
        accessibilityHint={commonStrings.dismiss}
        onPress={Toast.hide}
        style={styles.content}>
        <Icon {...TONE_ICONS[tone]} />
        <Text variant="compact" style={styles.message}>
          {message}
        </Text>
      </Touchable>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.high,
  },
  hidden: {pointerEvents: 'none'},
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: {flex: 1, paddingVertical: spacing.md},
}));
