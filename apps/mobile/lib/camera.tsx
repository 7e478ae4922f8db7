import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { PickedPhoto } from './compress-photo';

export async function requestCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export interface Shutter {
  takePhoto(): Promise<PickedPhoto | undefined>;
}

interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady: () => void;
  onFailure: () => void;
}

/** The back camera's picture, filling its parent. Import this file lazily: most visits never open the camera. */
export default function Viewfinder({ ref, torch, onReady, onFailure }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => camera.current?.takePictureAsync({ quality: 0.9 }),
  }));
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}
