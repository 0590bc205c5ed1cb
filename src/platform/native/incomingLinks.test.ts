import {Linking} from 'react-native';
import {incomingLinksAdapter} from './incomingLinks';

const SIGN_IN_URL = 'pitchfolio://sign-in?token=abc';

it.each([
  [SIGN_IN_URL, SIGN_IN_URL],
  [undefined, null],
])('reports the initial link %s as %s', async (systemUrl, expectedUrl) => {
  (Linking.getInitialURL as jest.Mock).mockResolvedValue(systemUrl);

  expect(await incomingLinksAdapter.getInitialUrl()).toBe(expectedUrl);
});

it('delivers a link that arrives while the app runs', () => {
  const listener = jest.fn();
  incomingLinksAdapter.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({url: SIGN_IN_URL});

  expect(listener.mock.calls).toEqual([[SIGN_IN_URL]]);
});
