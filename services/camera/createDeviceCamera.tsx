import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Dimensions, StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from './Camera';

function DeviceViewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto was called after the camera unmounted');
      const screen = Dimensions.get('screen');
      const { uri, width, height, exif } = await viewRef.current.takePictureAsync({ exif: true });
      // The tag's name differs between iOS and Android, and its value is 0 when unknown.
      const focalLengthMm = exif?.FocalLenIn35mmFilm || exif?.FocalLengthIn35mmFilm || null;
      const isPhotoLandscape = width > height;
      const isScreenLandscape = screen.width > screen.height;
      return { uri, focalLengthMm, isSideways: isPhotoLandscape !== isScreenLandscape };
    },
  }));
  // Setting `ratio` would make Android fit the image inside the view, and not fill it.
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      // Without it, iOS takes a portrait photo whenever the camera points at the ground.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceCamera(): Camera {
  return { Viewfinder: DeviceViewfinder };
}
