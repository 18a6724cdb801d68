import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { CameraAdapter, Photo } from '../adapters';
import { createPermissionAdapter } from './permission';

const MAXIMUM_WIDTH = 1280;
const JPEG_QUALITY = 0.8;

async function deletePhoto({ uri }: Photo) {
  if (uri.startsWith(Paths.cache.uri)) {
    new File(uri).delete();
  }
}

/** Converts any camera format to a JPEG that is small enough for a weak network. */
async function toPhoto({ assets }: ImagePicker.ImagePickerResult): Promise<Photo | null> {
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  // The picker reports a width of 0 when the system does not provide one.
  const width = Math.min(asset.width || MAXIMUM_WIDTH, MAXIMUM_WIDTH);
  const image = await ImageManipulator.manipulate(asset.uri).resize({ width }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  await deletePhoto(asset).catch(console.warn);
  return { uri };
}

export const camera: CameraAdapter = {
  ...createPermissionAdapter(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),

  takeSelfie: async () =>
    toPhoto(
      await ImagePicker.launchCameraAsync({
        mediaTypes: 'images',
        cameraType: ImagePicker.CameraType.front,
      }),
    ),

  pickPhoto: async () =>
    toPhoto(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })),

  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPhoto(result) : null;
  },

  async appendPhoto(form, fieldName, { uri }) {
    // React Native's FormData streams a file from this descriptor; the DOM types allow only a Blob.
    const file = { uri, name: 'photo.jpg', type: 'image/jpeg' };
    form.append(fieldName, file as unknown as Blob);
  },

  deletePhoto,
};
