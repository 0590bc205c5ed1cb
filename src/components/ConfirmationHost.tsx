import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {radius, shadows, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {resolveConfirmation, useConfirmationStore} from '../store/confirmations';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Overlay} from './Overlay';
import {ScrollBody} from './ScrollBody';
import {Text} from './Text';

function cancelConfirmation(): void {
  resolveConfirmation(false);
}

/** Shows the dialog of the pending requestConfirmation call. */
export function ConfirmationHost(): ReactElement | null {
  const styles = useStyles();
  const request = useConfirmationStore(state => state.pending?.request);
  useEffect(() => cancelConfirmation, []);

  if (!request) {
    return null;
  }
  return (
    <Overlay onDismiss={cancelConfirmation}>
      <View style={styles.container}>
        <View
          role="alertdialog"
          aria-label={request.title}
          onAccessibilityEscape={cancelConfirmation}
          style={styles.dialog}>
          <ScrollBody>
            <Text role="heading" variant="title">
              {request.title}
            </Text>
            {request.message ? <Text color="textSecondary">{request.message}</Text> : null}
          </ScrollBody>
          <View style={styles.actions}>
            <ButtonRow>
              <Button
                variant="tonal"
                label={request.cancelLabel ?? commonStrings.cancel}
                onPress={cancelConfirmation}
              />
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => resolveConfirmation(true)}
              />
            </ButtonRow>
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 342,
    maxHeight: '85%',
    padding: spacing.xs,
    paddingTop: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.high,
  },
  actions: {padding: spacing.lg, paddingTop: spacing.xs},
}));
