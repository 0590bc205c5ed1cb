import {Linking, Platform} from 'react-native';
import {handOffAdapter} from './handOff';

it.each([
  ['ios', 'sms:+14155550132&body=Q%26A%20%231%20%2B%20more%3F%0AZo%C3%AB'],
  ['android', 'sms:+14155550132?body=Q%26A%20%231%20%2B%20more%3F%0AZo%C3%AB'],
] as const)('encodes an SMS body for %s', async (system, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', system);

  await handOffAdapter.openSmsComposer('+14155550132', 'Q&A #1 + more?\nZoë');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('leaves out an empty SMS body', async () => {
  await handOffAdapter.openSmsComposer('+14155550132', '');

  expect(Linking.openURL).toHaveBeenLastCalledWith('sms:+14155550132');
});

it.each([
  ['+14155550132', null, 'tel:+14155550132'],
  ['+14155550132', '214', 'tel:+14155550132,214'],
  ['555 01#', null, 'tel:55501%23'],
])('dials %s with extension %s', async (phoneNumber, extension, expectedUrl) => {
  await handOffAdapter.openDialer(phoneNumber, extension);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('lets no address add a header to a mail link', async () => {
  await handOffAdapter.openMailComposer('ana?bcc=eve@firm.example');

  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:ana%3Fbcc%3Deve@firm.example');
});

it('rejects when no app handles the link', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(handOffAdapter.openDialer('+14155550132', null)).rejects.toThrow('No Activity');
});
