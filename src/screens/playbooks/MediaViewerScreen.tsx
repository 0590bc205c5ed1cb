import {formatMediaUrl, normalizeMediaUrl} from '@pitchfolio/domain';
import {type ReactElement, useEffect, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  ScrollBody,
  SelectorStrip,
  TopBar,
} from '../../components';
import {mediaStrings} from '../../constants/strings/playbooks';
import {useMediaLink} from '../../hooks/playbooks/useMediaLink';
import {useAdapters} from '../../hooks/useEnvironment';
import {useIsOnline} from '../../hooks/useIsOnline';
import {createThemedStyles} from '../../hooks/useTheme';
import type {StackScreenProps} from '../../navigation/types';

const PDF_URL_PATTERN = /^[^?#]*\.pdf(?:[?#]|$)/i;

export function MediaViewerScreen({route}: StackScreenProps<'MediaViewer'>): ReactElement {
  const {title} = route.params;
  // A company item is written by another user, so its link is validated again.
  const url = normalizeMediaUrl(route.params.url);
  const {shareLink, openInBrowser} = useMediaLink();

  if (!url) {
    return (
      <Screen topBar={<TopBar title={title} />}>
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={mediaStrings.refusedTitle}
          message={mediaStrings.refusedMessage}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar
          title={title}
          actions={[
            {
              icon: 'share-variant-outline',
              label: mediaStrings.shareLink,
              onPress: () => shareLink({url, title}),
            },
          ]}
        />
      }
      strips={<SelectorStrip icon="link-variant" label={formatMediaUrl(url)} />}
      footer={
        <Button
          variant="tonal"
          icon="open-in-new"
          label={mediaStrings.openInBrowser}
          onPress={() => openInBrowser(url)}
        />
      }>
      <MediaPage key={url} url={url} />
    </Screen>
  );
}

function MediaPage({url}: {url: string}): ReactElement {
  const styles = useStyles();
  const {WebView, network} = useAdapters();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(
    () =>
      network.subscribe(() =>
        setStatus(currentStatus => (currentStatus === 'failed' ? 'loading' : currentStatus)),
      ),
    [network],
  );

  // Android's web view downloads a PDF and stays blank.
  if (Platform.OS === 'android' && PDF_URL_PATTERN.test(url)) {
    return (
      <ScrollBody>
        <EmptyState
          icon="file-pdf-box"
          title={mediaStrings.pdfTitle}
          message={mediaStrings.pdfMessage}
        />
      </ScrollBody>
    );
  }
  if (!isOnline && status !== 'loaded') {
    return (
      <ScrollBody>
        <EmptyState
          icon="cloud-off-outline"
          title={mediaStrings.offlineTitle}
          message={mediaStrings.offlineMessage}
        />
      </ScrollBody>
    );
  }
  if (status === 'failed') {
    return (
      <ScrollBody>
        <ErrorState
          title={mediaStrings.errorTitle}
          message={mediaStrings.errorMessage}
          onRetry={() => setStatus('loading')}
        />
      </ScrollBody>
    );
  }
  return (
    <>
      <WebView
        url={url}
        onLoadEnd={() =>
          setStatus(currentStatus => (currentStatus === 'loading' ? 'loaded' : currentStatus))
        }
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View style={styles.loading}>
          <LoadingState message={mediaStrings.loading} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  loading: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
}));
