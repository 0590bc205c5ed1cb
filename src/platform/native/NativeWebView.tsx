import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../views';

const HTTPS_URL_PATTERN = /^https:\/\//i;
const INLINE_FRAME_URL_PATTERN = /^(about|blob|data):/i;

/** Only iOS asks about a frame inside the page, with `isTopFrame` false. */
function isRequestAllowed({url, isTopFrame}: {url: string; isTopFrame?: boolean}): boolean {
  return (
    HTTPS_URL_PATTERN.test(url) || (isTopFrame === false && INLINE_FRAME_URL_PATTERN.test(url))
  );
}

/** Shows https pages only, so a page cannot start a call, a message or a sign-in link. */
export function NativeWebView({url, onLoadEnd, onError}: WebViewProps): ReactElement {
  function openWindow(targetUrl: string): void {
    if (HTTPS_URL_PATTERN.test(targetUrl)) {
      Linking.openURL(targetUrl).catch(onError);
    }
  }

  return (
    <WebView
      source={{uri: url}}
      // The library hands a URL outside this list to the system without asking the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isRequestAllowed}
      onOpenWindow={event => openWindow(event.nativeEvent.targetUrl)}
      incognito
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaCapturePermissionGrantType="deny"
      onLoadEnd={onLoadEnd}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
