import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: key => key, i18n: { language: 'fr' } }),
}));

const props = {
  date: '2026-03-01',
  maximumDate: '2026-03-10',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  it('opens on the date in local time', () => {
    render(<AndroidDatePicker {...props} />);
    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      value: new Date(2026, 2, 1, 12),
      minimumDate: undefined,
      maximumDate: new Date(2026, 2, 10, 23, 59, 59),
    });
  });

  it('stays open when the parent renders, and calls its latest callback', () => {
    const onSelect = jest.fn();
    render(<AndroidDatePicker {...props} />).rerender(
      <AndroidDatePicker {...props} onSelect={onSelect} />,
    );
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
      {},
      new Date(2026, 2, 5, 23, 30),
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onSelect).toHaveBeenCalledWith('2026-03-05');
  });
});

describe('iOS', () => {
  beforeEach(() => {
    render(
      <SafeAreaInsetsContext value={{ bottom: 34 }}>
        <IosDatePicker {...props} />
      </SafeAreaInsetsContext>,
    );
    act(() =>
      DateTimePicker.mock.lastCall[0].onValueChange(
        {},
        new Date(2026, 2, 5, 0, 30),
      ),
    );
  });

  it('selects the date on confirmation', () => {
    fireEvent.press(screen.getByText('native.chooseDate'));
    expect(props.onSelect.mock.calls).toEqual([['2026-03-05']]);
  });

  it('selects nothing on cancellation', () => {
    fireEvent.press(screen.getByText('native.cancel'));
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onSelect).not.toHaveBeenCalled();
  });
});
