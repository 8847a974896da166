import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';

import { createDeviceCamera } from './createDeviceCamera';

const FOCAL_LENGTH_TAG = Platform.OS === 'ios' ? 'FocalLenIn35mmFilm' : 'FocalLengthIn35mmFilm';

function renderViewfinder() {
  const { Viewfinder } = createDeviceCamera();
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<Viewfinder {...props} />);
  return props;
}

function takePhoto(exif, size = { width: 3000, height: 4000 }) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844 });
  const { ref } = renderViewfinder();
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///a.jpg', exif, ...size });
  return ref.current.takePhoto();
}

it('passes on the focal length and no other metadata', async () => {
  const actual = await takePhoto({ [FOCAL_LENGTH_TAG]: 24, GPSLatitude: 59.3 });
  expect(actual).toEqual({ uri: 'file:///a.jpg', focalLengthMm: 24, isSideways: false });
});

it.each([undefined, { [FOCAL_LENGTH_TAG]: 0 }])(
  'reports no focal length for EXIF %j',
  async (exif) => {
    expect((await takePhoto(exif)).focalLengthMm).toBeNull();
  },
);

it('reports a landscape photo on a portrait screen as sideways', async () => {
  const actual = await takePhoto({}, { width: 4000, height: 3000 });
  expect(actual.isSideways).toBe(true);
});

it('reports a camera that fails to start', () => {
  const { onError } = renderViewfinder();
  screen.UNSAFE_getByType(CameraView).props.onMountError({ message: 'In use' });
  expect(onError).toHaveBeenCalled();
});
