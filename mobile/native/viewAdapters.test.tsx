import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { ServicesContext } from '../src/hooks/useServices';
import { CodeScanner } from './scanner/CodeScanner';
import { useQrCodeOutput } from './scanner/useQrCodeOutput.android';
import { TimePicker } from './TimePicker';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

describe('the code scanner', () => {
  const props = { active: true, onScan: jest.fn(), onError: jest.fn() };

  test('reports only readable codes on iOS', () => {
    render(<CodeScanner {...props} />);
    const [{ onObjectsScanned }] = jest.mocked(useObjectOutput).mock.lastCall!;
    onObjectsScanned!([{}, { value: undefined }, { value: 'CODE' }] as never);
    expect(props.onScan.mock.calls).toEqual([['CODE']]);
  });

  test('reports only readable codes on Android', () => {
    renderHook(() => useQrCodeOutput(props));
    const [{ onBarcodeScanned }] = jest.mocked(useBarcodeScannerOutput).mock
      .lastCall!;
    onBarcodeScanned([{}, { rawValue: 'CODE' }] as never);
    expect(props.onScan.mock.calls).toEqual([['CODE']]);
  });
});

describe('the time picker', () => {
  const onChange = jest.fn();
  const pickedDate = new Date('2000-01-01T07:05:00Z');

  function renderPicker(platform: 'ios' | 'android') {
    jest.replaceProperty(Platform, 'OS', platform);
    render(
      <ServicesContext value={{ phone: { uses24HourClock: false } } as never}>
        <TimePicker
          value="22:00"
          onChange={onChange}
          accessibilityLabel="Start time"
        />
      </ServicesContext>,
    );
  }

  test("shows the value without depending on the phone's time zone", () => {
    renderPicker('ios');
    const { timeZoneName, value } =
      screen.UNSAFE_getByType(DateTimePicker).props;
    expect([timeZoneName, value.getUTCHours()]).toEqual(['UTC', 22]);
  });

  test('reports the wheels as HH:mm on iOS', () => {
    renderPicker('ios');
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, pickedDate);
    expect(onChange).toHaveBeenCalledWith('07:05');
  });

  test("reports the system dialog's time as HH:mm on Android", () => {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) =>
        onValueChange!({} as never, pickedDate),
      );
    renderPicker('android');
    fireEvent.press(
      screen.getByRole('button', { name: 'Start time, 10:00 PM' }),
    );
    expect(onChange).toHaveBeenCalledWith('07:05');
  });
});
