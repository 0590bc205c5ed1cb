import {composeMessage, type PlaybookItemDetails} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {spacing} from '../../constants/theme';
import {MessageBubble} from './MessageBubble';
import {PLACEHOLDER_VALUES} from './placeholderValues';
import {UnknownFieldsBanner} from './UnknownFieldsBanner';

/** An item's title, kind and whole message, with labels in place of its merge fields. */
export function ItemPreview({item}: {item: PlaybookItemDetails}): ReactElement {
  const {icon, label} = ITEM_KINDS[item.kind];
  const message = composeMessage(item, {
    ...PLACEHOLDER_VALUES,
    mediaUrl: item.mediaUrl ?? PLACEHOLDER_VALUES.mediaUrl,
  });
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Icon name={icon} size={18} />
        <Text variant="compactStrong" numberOfLines={2} style={styles.title}>
          {item.title}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
      <MessageBubble
        subject={item.subject && message.subject}
        text={message.text}
        mediaUrl={item.mediaUrl}
      />
      <UnknownFieldsBanner unknownFields={message.unknownFields} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, marginBottom: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
