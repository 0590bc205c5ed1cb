import {AppState, type AppStateStatus} from 'react-native';
import {createForegroundAdapter} from './foreground';

it.each<[string, AppStateStatus[], boolean[]]>([
  ['an iOS permission prompt', ['inactive', 'active'], []],
  ['leaving and returning on iOS', ['inactive', 'background', 'active'], [false, true]],
  ['leaving and returning on Android', ['background', 'active'], [false, true]],
])('reports %s', (_name, states, expectedChanges) => {
  const changes: boolean[] = [];
  createForegroundAdapter().subscribe(isInForeground => changes.push(isInForeground));

  states.forEach(state => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));

  expect(changes).toEqual(expectedChanges);
});
