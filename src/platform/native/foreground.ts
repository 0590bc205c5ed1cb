import {AppState} from 'react-native';
import {createObservable} from '../../utils/observable';
import type {ForegroundAdapter} from '../adapters';

/** iOS's `inactive` state, as under a permission prompt, counts as the foreground. */
export function createForegroundAdapter(): ForegroundAdapter {
  const isInForeground = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', state => isInForeground.setValue(state !== 'background'));
  return {isInForeground: isInForeground.getValue, subscribe: isInForeground.subscribe};
}
