import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

export function showKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 253}}));
}

export function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
}
