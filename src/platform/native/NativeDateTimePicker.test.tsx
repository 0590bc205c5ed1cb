import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NativeDateTimePicker} from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const MONDAY_9_AM = new Date(2030, 0, 7, 9);
const FRIDAY_9_AM = new Date(2030, 0, 11, 9);
const FRIDAY_3_PM = new Date(2030, 0, 11, 15);

function renderPicker(system: 'ios' | 'android', maximumValue?: number) {
  jest.replaceProperty(Platform, 'OS', system);
  const props = {
    label: 'Due date',
    value: MONDAY_9_AM.getTime(),
    maximumValue,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

function getOpenDialog() {
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('reports each change of the inline iOS picker', () => {
  const {onChange} = renderPicker('ios');

  fireEvent(screen.getByLabelText('Due date'), 'valueChange', {}, FRIDAY_3_PM);

  expect(onChange.mock.calls).toEqual([[FRIDAY_3_PM.getTime()]]);
});

describe('on Android', () => {
  it('asks for a time on the chosen day', () => {
    renderPicker('android');

    getOpenDialog().onValueChange({}, FRIDAY_9_AM);

    expect(getOpenDialog()).toMatchObject({mode: 'time', value: FRIDAY_9_AM});
  });

  it.each([
    ['without a bound', undefined, FRIDAY_3_PM],
    ['within its bound', FRIDAY_9_AM.getTime(), FRIDAY_9_AM],
  ])('reports once after both dialogs, %s', (_name, maximumValue, expectedDate) => {
    const {onChange, onClose} = renderPicker('android', maximumValue);

    getOpenDialog().onValueChange({}, FRIDAY_9_AM);
    getOpenDialog().onValueChange({}, FRIDAY_3_PM);

    expect(onChange.mock.calls).toEqual([[expectedDate.getTime()]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a change when the time dialog is dismissed', () => {
    const {onChange, onClose} = renderPicker('android');

    getOpenDialog().onValueChange({}, FRIDAY_9_AM);
    getOpenDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its parent renders again', () => {
    const props = renderPicker('android');

    screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
