import NetInfo from '@react-native-community/netinfo';
import {NativeModules, Platform} from 'react-native';
import {createFakeForegroundAdapter} from '../../../dev/fakes/foreground';
import {createNetworkAdapter} from './network';

jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    getCurrentState: jest.fn(),
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));

function setSystemState(state: object) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
}

it('is online until the system reports a state', () => {
  setSystemState({isConnected: false});

  expect(createNetworkAdapter(createFakeForegroundAdapter()).isOnline()).toBe(true);
});

it.each([
  ['ios', {isConnected: true}, true],
  ['ios', {isConnected: null}, true],
  ['ios', {isConnected: false}, false],
  ['android', {isConnected: true, isInternetReachable: true}, true],
  ['android', {isConnected: true, isInternetReachable: false}, false],
  ['android', {isConnected: false, isInternetReachable: false}, false],
] as const)('on %s reads %j as online: %s', async (system, state, expectedIsOnline) => {
  jest.replaceProperty(Platform, 'OS', system);
  setSystemState(state);
  const network = createNetworkAdapter(createFakeForegroundAdapter());

  await NetInfo.refresh();

  expect(network.isOnline()).toBe(expectedIsOnline);
});

it('sends no reachability request', async () => {
  setSystemState({isConnected: true});
  createNetworkAdapter(createFakeForegroundAdapter());

  await NetInfo.refresh();

  expect(fetchMock).not.toHaveBeenCalled();
});

it('notices a change that happened in the background', async () => {
  setSystemState({isConnected: true, isInternetReachable: true});
  const foreground = createFakeForegroundAdapter();
  const network = createNetworkAdapter(foreground);
  await NetInfo.refresh();
  foreground.setInForeground(false);
  setSystemState({isConnected: false});
  const nextState = new Promise(resolve => network.subscribe(resolve));

  foreground.setInForeground(true);

  expect(await nextState).toBe(false);
});
