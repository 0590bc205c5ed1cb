import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {confirmDiscard, resolveConfirmation} from '../store/confirmations';
import {Button} from './Button';

it('ignores presses until the promise from onPress settles', async () => {
  let resolveRequest = () => {};
  const handlePress = jest
    .fn()
    .mockReturnValueOnce(new Promise<void>(resolve => (resolveRequest = resolve)));
  render(<Button label="Save" onPress={handlePress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Save', busy: false}));
  fireEvent.press(screen.getByRole('button', {name: 'Save', busy: true}));
  expect(handlePress).toHaveBeenCalledTimes(1);

  await act(async () => resolveRequest());
  fireEvent.press(screen.getByRole('button', {name: 'Save', busy: false}));
  expect(handlePress).toHaveBeenCalledTimes(2);
});

it('is not busy while its request waits for a confirmation', async () => {
  render(<Button label="Discard" onPress={confirmDiscard} />);

  fireEvent.press(screen.getByRole('button', {name: 'Discard'}));

  expect(screen.getByRole('button', {name: 'Discard'})).not.toBeBusy();
  await act(async () => resolveConfirmation(false));
});

it.each([{isBusy: true}, {isDisabled: true}])('ignores a press with %j', props => {
  const handlePress = jest.fn();
  render(<Button label="Save" onPress={handlePress} {...props} />);

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(handlePress).not.toHaveBeenCalled();
});
