import * as ImagePicker from 'expo-image-picker';

import { camera } from './camera';

const mockSaveImage = jest.fn(async () => ({ uri: 'file:///resized.jpg' }));
const mockResize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync: mockSaveImage }) }));
const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri: string) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
}));
jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

function buildResult(width: number): ImagePicker.ImagePickerResult {
  return {
    canceled: false,
    assets: [{ uri: 'file:///cache/original.heic', width, height: width }],
  };
}

it('takes the selfie with the front camera and converts it to JPEG', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(buildResult(4000));

  expect(await camera.takeSelfie()).toEqual({ uri: 'file:///resized.jpg' });
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ cameraType: 'front' }),
  );
  expect(mockSaveImage).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it.each([
  { input: 4000, expected: 1280 },
  { input: 640, expected: 640 },
  { input: 0, expected: 1280 },
])('resizes a photo of width $input to $expected', async ({ input, expected }) => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(buildResult(input));

  await camera.pickPhoto();

  expect(mockResize).toHaveBeenCalledWith({ width: expected });
});

it('deletes the full-size copy after converting it', async () => {
  mockDeleteFile.mockClear();
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(buildResult(4000));

  await camera.takeSelfie();

  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/original.heic']]);
});

it('never deletes a file outside the cache of the app', async () => {
  await camera.deletePhoto({ uri: 'file:///pictures/family.jpg' });

  expect(mockDeleteFile).not.toHaveBeenCalledWith('file:///pictures/family.jpg');
});

it('returns no photo when she cancels', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takeSelfie()).toBeNull();
});

it.each([
  { name: 'a photo', input: buildResult(800), expected: { uri: 'file:///resized.jpg' } },
  { name: 'an error', input: { code: 'ERR_CAMERA', message: 'camera failed' }, expected: null },
  { name: 'absent', input: null, expected: null },
])('recovers from a restart when the pending result is $name', async ({ input, expected }) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(input);

  expect(await camera.getPendingPhoto()).toEqual(expected);
});

it('appends a photo as a file descriptor', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation(() => {});

  await camera.appendPhoto(form, 'file', { uri: 'file:///resized.jpg' });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///resized.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
