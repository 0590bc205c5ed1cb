import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import {createObservable} from '../../utils/observable';
import type {ForegroundAdapter, NetworkAdapter} from '../adapters';

function isStateOnline({isConnected, isInternetReachable}: NetInfoState): boolean {
  // Only Android validates the network itself. Without the probe, iOS always reports false.
  return isConnected !== false && (Platform.OS === 'ios' || isInternetReachable !== false);
}

export function createNetworkAdapter(foreground: ForegroundAdapter): NetworkAdapter {
  const isOnline = createObservable(true);
  // The library's probe would send a request to a third party every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(state => isOnline.setValue(isStateOnline(state)));
  // iOS reports no changes while the app is in the background.
  foreground.subscribe(isInForeground => {
    if (isInForeground) {
      void NetInfo.refresh();
    }
  });
  return {isOnline: isOnline.getValue, subscribe: isOnline.subscribe};
}
