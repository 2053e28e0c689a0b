import { render } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { QrScanner } from './QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));

const props = { isActive: true, onScan: jest.fn(), onUnavailable: jest.fn() };

function scanCode(value) {
  Camera.mock.lastCall[0].codeScanner.onCodeScanned([{ type: 'qr', value }]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ id: 'back' });
});

it('reports only the first readable scan', () => {
  render(<QrScanner {...props} />);
  [undefined, 'first', 'second'].forEach(scanCode);
  expect(props.onScan.mock.calls).toEqual([['first']]);
});

it('scans again after it is reactivated', () => {
  const { rerender } = render(<QrScanner {...props} />);
  scanCode('first');
  rerender(<QrScanner {...props} isActive={false} />);
  scanCode('ignored');
  rerender(<QrScanner {...props} />);
  scanCode('second');
  expect(props.onScan.mock.calls).toEqual([['first'], ['second']]);
});

it('is unavailable on a phone without a camera', () => {
  useCameraDevice.mockReturnValue(undefined);
  render(<QrScanner {...props} />);
  jest.advanceTimersByTime(3000);
  expect(props.onUnavailable).toHaveBeenCalledTimes(1);
});

it('waits for a camera that is listed late', () => {
  useCameraDevice.mockReturnValueOnce(undefined);
  render(<QrScanner {...props} />).rerender(<QrScanner {...props} />);
  jest.advanceTimersByTime(3000);
  expect(props.onUnavailable).not.toHaveBeenCalled();
});

it('is unavailable after a camera error', () => {
  render(<QrScanner {...props} />);
  Camera.mock.lastCall[0].onError({ code: 'device/camera-already-in-use' });
  expect(props.onUnavailable).toHaveBeenCalledTimes(1);
});
