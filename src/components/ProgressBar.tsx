import type {ReactElement} from 'react';
import {View} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {radius, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {formatNumber} from '../utils/formatText';
import {Text} from './Text';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({label, completedCount, totalCount}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = totalCount > 0 ? Math.min(100, (100 * completedCount) / totalCount) : 0;
  const countText = commonStrings.formatProgress(
    formatNumber(completedCount),
    formatNumber(totalCount),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={countText}
      style={styles.container}>
      <View style={styles.texts}>
        <Text variant="compactStrong" style={styles.label}>
          {label}
        </Text>
        <Text variant="secondary">{countText}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {alignSelf: 'stretch', gap: spacing.sm},
  texts: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  track: {overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border},
  fill: {height: 8, borderRadius: radius.pill, backgroundColor: colors.primary},
}));
