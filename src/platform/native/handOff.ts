import {Linking, Platform} from 'react-native';
import type {HandOffAdapter} from '../adapters';

/** Leaves `+` and `,` as they are, because they are part of a dial string's syntax. */
function encodePhoneNumber(phoneNumber: string): string {
  return encodeURIComponent(phoneNumber.replace(/\s/g, '')).replace(/%2B|%2C/g, decodeURIComponent);
}

export const handOffAdapter: HandOffAdapter = {
  async openSmsComposer(e164, text) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    // URLSearchParams would write a space as "+", which SMS apps keep.
    const query = text ? `${separator}body=${encodeURIComponent(text)}` : '';
    await Linking.openURL(`sms:${encodePhoneNumber(e164)}${query}`);
  },
  async openDialer(phoneNumber, extension) {
    // A comma makes the dialler pause before it sends the extension.
    const dialString = extension ? `${phoneNumber},${extension}` : phoneNumber;
    await Linking.openURL(`tel:${encodePhoneNumber(dialString)}`);
  },
  async openMailComposer(address) {
    await Linking.openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);
  },
  async openBrowser(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
