import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {NativeWebView} from './NativeWebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

function renderWebView(onError = jest.fn()) {
  render(<NativeWebView url="https://video.example" onLoadEnd={jest.fn()} onError={onError} />);
  return screen.root.props;
}

it('decides on every URL itself, so the library hands none to the system', () => {
  expect(renderWebView().originWhitelist).toEqual(['*']);
});

it.each([
  [{url: 'https://video.example/next'}, true],
  [{url: 'about:srcdoc', isTopFrame: false}, true],
  [{url: 'data:text/html,page', isTopFrame: true}, false],
  [{url: 'http://video.example'}, false],
  [{url: 'tel:+14155550132', isTopFrame: false}, false],
  [{url: 'pitchfolio://sign-in?token=abc'}, false],
  [{url: 'file:///data/account.sqlite'}, false],
])('allows the request %j: %s', (request, expectedIsAllowed) => {
  expect(renderWebView().onShouldStartLoadWithRequest(request)).toBe(expectedIsAllowed);
});

it.each([
  ['https://docs.example', 1],
  ['pitchfolio://sign-in?token=abc', 0],
])('hands a new window for %s to the system %i times', (targetUrl, expectedCount) => {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);

  renderWebView().onOpenWindow({nativeEvent: {targetUrl}});

  expect(Linking.openURL).toHaveBeenCalledTimes(expectedCount);
});

it.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  eventName => {
    const onError = jest.fn();

    renderWebView(onError)[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
