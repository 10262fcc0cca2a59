import { act, render, screen } from '@testing-library/react-native';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { Scanner } from '../../services/device/Scanner';

jest.mock('react-native-vision-camera', () => ({
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ CodeScanner: 'CodeScanner' }));

const camera = () => screen.UNSAFE_queryByType('CodeScanner');

async function open(permission, device = { id: 'back' }) {
  useCameraPermission.mockReturnValue(permission);
  useCameraDevice.mockReturnValue(device);
  const props = { onCode: jest.fn(), renderBlocked: jest.fn(() => null) };
  render(<Scanner active {...props} />);
  await act(async () => {});
  return { ...props, problem: () => props.renderBlocked.mock.lastCall[0] };
}

test('it reports each readable code, and offers a retry when the camera fails', async () => {
  const { onCode, problem } = await open({ hasPermission: true });
  expect(camera().props).toMatchObject({ isActive: true, barcodeFormats: ['qr-code'] });
  camera().props.onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'label' }]);
  expect(onCode.mock.calls).toEqual([['label']]);

  act(() => camera().props.onError(new Error('in use')));
  expect(problem().cause).toBe('unavailable');
  act(() => problem().remedy.onPress());
  expect(camera()).not.toBeNull();
});

test('it asks once, and a "no" is a denial even where the system would ask again', async () => {
  const requestPermission = jest.fn(async () => false);
  const { problem } = await open({ canRequestPermission: true, requestPermission });
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(problem()).toMatchObject({ cause: 'denied', remedy: { label: 'Allow the camera' } });
});

test('a lasting denial points to Settings', async () => {
  const { problem } = await open({ canRequestPermission: false });
  expect(problem()).toMatchObject({ cause: 'denied', remedy: { label: 'Open Settings' } });
});

test('with no back camera the scanner, which would throw, is not drawn', async () => {
  const { problem } = await open({ hasPermission: true }, null);
  expect(problem()).toEqual({ cause: 'unavailable' });
  expect(camera()).toBeNull();
});
