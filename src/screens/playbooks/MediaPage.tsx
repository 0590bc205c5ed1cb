import {type ReactElement, useEffect, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {EmptyState, ErrorState, LoadingState, ScrollBody} from '../../components';
import {mediaStrings} from '../../constants/strings/playbooks';
import {useAdapters} from '../../hooks/useEnvironment';
import {useIsOnline} from '../../hooks/useIsOnline';
import {createThemedStyles} from '../../hooks/useTheme';

const PDF_URL_PATTERN = /^[^?#]*\.pdf(?:[?#]|$)/i;

/** The web view of `url`, with its loading, error and offline states. */
export function MediaPage({url}: {url: string}): ReactElement {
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
