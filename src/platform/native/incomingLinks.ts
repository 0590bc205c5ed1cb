import {Linking} from 'react-native';
import type {IncomingLinksAdapter} from '../adapters';

export const incomingLinksAdapter: IncomingLinksAdapter = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
