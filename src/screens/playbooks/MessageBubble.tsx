import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components';
import {itemStrings} from '../../constants/strings/playbooks';
import {radius, spacing} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';

export interface MessageBubbleProps {
  subject: string | null;
  text: string;
  /** Underlined where it occurs in `text`. */
  mediaUrl: string | null;
}

export function MessageBubble({subject, text, mediaUrl}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const [firstPart, ...laterParts] = mediaUrl ? text.split(mediaUrl) : [text];
  return (
    <View style={styles.bubble}>
      {subject ? <Text variant="bodyStrong">{subject}</Text> : null}
      {text === '' ? (
        <Text color="textSecondary">{itemStrings.emptyPreview}</Text>
      ) : (
        <Text>
          {firstPart}
          {laterParts.map((part, index) => (
            <Fragment key={index}>
              <Text style={styles.link}>{mediaUrl}</Text>
              {part}
            </Fragment>
          ))}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    borderBottomRightRadius: radius.input,
    backgroundColor: colors.tint,
  },
  link: {textDecorationLine: 'underline'},
}));
