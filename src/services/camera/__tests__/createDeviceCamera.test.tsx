import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';

import { createDeviceCamera } from '../createDeviceCamera';

const camera = createDeviceCamera();

function renderView(): { onScan: jest.Mock; onError: jest.Mock } {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<camera.BarcodeView isTorchOn {...handlers} />);
  return handlers;
}

test.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.DENIED, true, 'denied'],
  [PermissionStatus.DENIED, false, 'blocked'],
])('status %s with canAskAgain %p is %s', async (status, canAskAgain, expectedPermission) => {
  const response = {
    status,
    canAskAgain,
    granted: status === 'granted',
    expires: 'never',
  } as const;
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);
  expect(await camera.getPermission()).toBe(expectedPermission);
  expect(await camera.requestPermission()).toBe(expectedPermission);
});

test('the view passes the torch setting and detects only product symbologies', () => {
  renderView();
  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] },
  });
});

test('a product code is reported with its symbology', () => {
  const { onScan } = renderView();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', {
    type: 'upc_e',
    data: '04252614',
  });
  expect(onScan).toHaveBeenCalledWith({ text: '04252614', symbology: 'upc_e' });
});

test('a QR code is ignored', () => {
  const { onScan } = renderView();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', {
    type: 'qr',
    data: '04252614',
  });
  expect(onScan).not.toHaveBeenCalled();
});

test('a mount error is reported', () => {
  const { onError } = renderView();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'Camera is in use' });
  expect(onError).toHaveBeenCalledTimes(1);
});
