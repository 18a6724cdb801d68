import { offlineManager, StyleURL } from '@rnmapbox/maps';

import type { Coordinates } from '../mapAdapter';

/** Centers snap to a grid of about 10 km, so that daily travel reuses the same few packs. */
const GRID_CELLS_PER_DEGREE = 10;
const PACK_RADIUS_DEGREES = 0.12;
const MINIMUM_ZOOM = 10;
const MAXIMUM_ZOOM = 14;
const MAXIMUM_PACK_COUNT = 4;

function snapToGrid(degrees: number): number {
  return Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
}

/** Downloads the pack around `center`, or resumes it. The oldest packs are deleted to make room. */
export async function downloadOfflineTiles(center: Coordinates): Promise<void> {
  const lat = snapToGrid(center.lat);
  const lng = snapToGrid(center.lng);
  const name = `${lat},${lng}`;
  const packs = await offlineManager.getPacks();

  const existingPack = packs.find((pack) => pack.name === name);
  if (existingPack) {
    const { percentage } = await existingPack.status();
    return percentage < 100 ? existingPack.resume() : undefined;
  }

  packs.sort((first, second) => second.metadata.createdAt - first.metadata.createdAt);
  for (const pack of packs.slice(MAXIMUM_PACK_COUNT - 1)) {
    await offlineManager.deletePack(pack.name);
  }
  await offlineManager.createPack(
    {
      name,
      styleURL: StyleURL.Street,
      bounds: [
        [lng + PACK_RADIUS_DEGREES, lat + PACK_RADIUS_DEGREES],
        [lng - PACK_RADIUS_DEGREES, lat - PACK_RADIUS_DEGREES],
      ],
      minZoom: MINIMUM_ZOOM,
      maxZoom: MAXIMUM_ZOOM,
      metadata: { createdAt: Date.now() },
    },
    // The progress listener is required, and the app does not show progress.
    () => {},
  );
}
