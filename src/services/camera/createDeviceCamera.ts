import { Camera as ExpoCamera, PermissionStatus, type PermissionResponse } from 'expo-camera';

import type { Camera, CameraPermission } from './camera';
import { DeviceBarcodeView } from './DeviceBarcodeView';

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export function createDeviceCamera(): Camera {
  return {
    getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () =>
      toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
    BarcodeView: DeviceBarcodeView,
  };
}
