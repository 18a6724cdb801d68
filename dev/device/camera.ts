import type { CameraAdapter, Photo } from '../../src/services/adapters';
import { createPermission } from './permission';

const PHOTO_SIZE = 480;

/** Draws a portrait as a JPEG data URI, which survives a reload as a file on a phone would. */
function drawPortrait(backgroundColor: string, scarfColor: string): Photo {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = PHOTO_SIZE;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas has no 2d context');
  }
  const shapes: [color: string, path: string][] = [
    [backgroundColor, 'M0 0H480V480H0Z'],
    [
      scarfColor,
      'M50 480C60 390 110 370 125 330C85 170 150 70 240 70S395 170 355 330C370 370 420 390 430 480Z',
    ],
    [
      '#D9A27E',
      'M240 125C300 135 322 180 320 230S280 335 240 335S162 280 160 230S180 135 240 125Z',
    ],
    ['#3A2418', 'M198 222a9 9 0 1 0 18 0a9 9 0 1 0-18 0M264 222a9 9 0 1 0 18 0a9 9 0 1 0-18 0'],
    ['#A8483E', 'M212 282Q240 292 268 282Q240 314 212 282Z'],
  ];
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return { uri: canvas.toDataURL('image/jpeg') };
}

export const camera: CameraAdapter = {
  ...createPermission('cameraPermission'),
  takeSelfie: async () => drawPortrait('#EDEAE3', '#1F7A55'),
  pickPhoto: async () => drawPortrait('#FDEBF3', '#C43D7A'),
  getPendingPhoto: async () => null,
  deletePhoto: async () => {},
  async appendPhoto(form, fieldName, photo) {
    const response = await fetch(photo.uri);
    form.append(fieldName, await response.blob(), 'photo.jpg');
  },
};
