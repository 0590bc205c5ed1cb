import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {WebViewProps} from '../../src/platform';
import {useSystemColors} from './useSystemColors';

const LINE_WIDTHS = ['60%', '100%', '94%', '98%', '72%'] as const;

/**
 * Draws the outline of a page, labelled "Web page <url>", and requests nothing. A `url` that
 * contains "unreachable" fails to load.
 */
export function FakeWebView({url, onLoadEnd, onError}: WebViewProps): ReactElement {
  const colors = useSystemColors();
  const fillStyle = {backgroundColor: colors.fill};

  const finishLoad = useEffectEvent((loadedUrl: string) => {
    if (loadedUrl.includes('unreachable')) {
      onError();
    }
    onLoadEnd();
  });
  useEffect(() => finishLoad(url), [url]);

  return (
    <View
      accessibilityLabel={`Web page ${url}`}
      style={[styles.page, {backgroundColor: colors.page}]}>
      <View style={[styles.banner, fillStyle]}>
        <Text style={[styles.caption, {color: colors.secondaryText}]}>
          On a phone, the linked page appears here
        </Text>
      </View>
      {LINE_WIDTHS.map(width => (
        <View key={width} style={[styles.line, fillStyle, {width}]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, gap: 12, padding: 16},
  banner: {aspectRatio: 16 / 9, borderRadius: 8, justifyContent: 'center', padding: 24},
  caption: {fontFamily: 'Roboto-Regular', fontSize: 15, textAlign: 'center'},
  line: {height: 14, borderRadius: 4},
});
