import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';
import { Scanner } from './Scanner';

const camera = () => screen.UNSAFE_getByType('CameraView' as any);
const refuseOnce = (canAskAgain: boolean) =>
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain } as any);

test('a code counts once while it stays in view, and again after it has left', async () => {
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} />);
  await screen.findByText('Point at a QR code or barcode');
  const clock = jest.spyOn(Date, 'now');
  for (const [second, data] of [
    [10, 'A-1\n'],
    [11, 'A-1'],
    [11.5, 'B-2'],
    [12, 'A-1'],
    [13, 'A-1'],
    [16, 'A-1'],
  ] as const) {
    clock.mockReturnValue(second * 1000);
    camera().props.onBarcodeScanned({ type: 'qr', data });
  }
  clock.mockRestore();
  expect(onScan.mock.calls.flat()).toEqual(['A-1', 'B-2', 'A-1']);

  fireEvent.press(screen.getByLabelText('Turn the light on'));
  expect(camera().props.enableTorch).toBe(true);
});

test('with the camera refused a tag can be typed, and the camera asked for again', async () => {
  const onScan = jest.fn();
  refuseOnce(true);
  render(<Scanner onScan={onScan} />);
  const again = await screen.findByText('Try again');
  fireEvent.changeText(screen.getByLabelText('Or type the tag'), ' 00420 ');
  fireEvent.press(screen.getByLabelText('Use this tag'));
  expect(onScan.mock.calls).toEqual([['00420']]);

  fireEvent.press(again);
  await screen.findByText('Point at a QR code or barcode');
});

test('a blocked camera leads to the settings, and starts on the return from them', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  refuseOnce(false);
  render(<Scanner onScan={jest.fn()} />);
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();

  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => onChange('active'));
  expect(camera().props.facing).toBe('back');
});
