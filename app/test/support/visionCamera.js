import { useState } from 'react';
import { View } from 'react-native';

/** The phone's side of react-native-vision-camera, after the types in its source. Tests change it. */
export const phone = {
  permission: 'authorized',
  permissionAfterAsking: 'authorized',
  device: { id: 'back', hasTorch: true },
  photoPath: '/cache/photo.jpg',
};

export const CommonResolutions = { QHD_4_3: { width: 1944, height: 2592 } };

export const Camera = (props) => <View testID="camera" {...props} />;

export const useCameraDevice = () => phone.device;

export const usePhotoOutput = () => ({
  capturePhotoToFile: async () => ({ filePath: phone.photoPath }),
});

export function useCameraPermission() {
  const [status, setStatus] = useState(phone.permission);
  return {
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission: async () => setStatus(phone.permissionAfterAsking),
  };
}
