import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {showToast} from '../store/toasts';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {TextField} from './TextField';
import {UiProviders} from './UiProviders';

function SheetFixture() {
  const [openSheet, setOpenSheet] = useState<'first' | 'second' | null>('first');
  const [code, setCode] = useState('');
  return (
    <>
      <Text>Screen content</Text>
      <Sheet
        isVisible={openSheet === 'first'}
        title="First"
        isDirty={code !== ''}
        onClose={() => setOpenSheet(null)}>
        <TextField
          label="Code"
          value={code}
          onChangeText={text => setCode(text.replace(/\D/g, ''))}
        />
        <Button label="Next" onPress={() => setOpenSheet('second')} />
      </Sheet>
      <Sheet isVisible={openSheet === 'second'} title="Second" onClose={() => setOpenSheet(null)}>
        <Text>Second content</Text>
      </Sheet>
    </>
  );
}

function renderFixture() {
  render(<SheetFixture />, {wrapper: UiProviders});
}

function pressButton(name: string) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('hides the screen from assistive technology until the sheet closes', async () => {
  renderFixture();
  expect(screen.queryByText('Screen content')).toBeNull();

  await pressButton('Close');

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

it('closes one sheet while opening another', async () => {
  renderFixture();

  await pressButton('Next');

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

it('keeps a field controlled by state outside the sheet', () => {
  renderFixture();

  fireEvent.changeText(screen.getByLabelText('Code'), '12');
  fireEvent.changeText(screen.getByLabelText('Code'), '12a');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
});

it.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('after "%s" in the discard dialog shows %d sheets', async (answer, expectedCount) => {
  renderFixture();
  fireEvent.changeText(screen.getByLabelText('Code'), '12');
  await pressButton('Close');

  await pressButton(answer);

  expect(screen.queryAllByDisplayValue('12')).toHaveLength(expectedCount);
});

it("closes the sheet on Android's back button and consumes the event", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  renderFixture();
  const [, handleBackPress] = addListenerSpy.mock.calls[0];

  const isConsumed = await act(async () => handleBackPress());

  expect(isConsumed).toBe(true);
  expect(screen.queryByRole('heading', {name: 'First'})).toBeNull();
});

it('keeps the action of a toast reachable above a sheet', async () => {
  const handleUndo = jest.fn();
  renderFixture();
  act(() =>
    showToast({tone: 'success', message: 'Done', action: {label: 'Undo', onPress: handleUndo}}),
  );

  await pressButton('Undo');

  expect(handleUndo).toHaveBeenCalledTimes(1);
});

it('hides a toast when it is tapped', async () => {
  renderFixture();
  act(() => showToast({tone: 'success', message: 'Contact saved'}));

  await act(async () => fireEvent.press(screen.getByText('Contact saved')));

  expect(screen.queryByText('Contact saved')).toBeNull();
});

it('recovers from a render error on "Try again"', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function FailingComponent() {
    if (isFailing) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(<FailingComponent />, {wrapper: UiProviders});
  isFailing = false;

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
