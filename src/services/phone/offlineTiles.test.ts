import { offlineManager } from '@rnmapbox/maps';

import { downloadOfflineTiles } from './offlineTiles';

jest.mock('@rnmapbox/maps', () => ({
  StyleURL: { Street: 'mapbox://streets' },
  offlineManager: { getPacks: jest.fn(), createPack: jest.fn(), deletePack: jest.fn() },
}));

const POSITION = { lat: 33.7112, lng: 73.0403 };

function buildPack(name: string, { percentage = 100, createdAt = 0 } = {}) {
  return { name, metadata: { createdAt }, status: async () => ({ percentage }), resume: jest.fn() };
}

function stubPacks(...packs: ReturnType<typeof buildPack>[]) {
  (offlineManager.getPacks as jest.Mock).mockResolvedValue(packs);
}

it('downloads a pack whose bounds surround the position', async () => {
  stubPacks();

  await downloadOfflineTiles(POSITION);

  expect(jest.mocked(offlineManager.createPack).mock.lastCall?.[0]).toMatchObject({
    name: '33.7,73',
    bounds: [
      [expect.closeTo(73.12), expect.closeTo(33.82)],
      [expect.closeTo(72.88), expect.closeTo(33.58)],
    ],
  });
});

it.each([
  { percentage: 100, expected: 0 },
  { percentage: 40, expected: 1 },
])('resumes a pack at $percentage percent $expected times', async ({ percentage, expected }) => {
  const pack = buildPack('33.7,73', { percentage });
  stubPacks(pack);

  await downloadOfflineTiles(POSITION);

  expect(pack.resume).toHaveBeenCalledTimes(expected);
  expect(offlineManager.createPack).not.toHaveBeenCalled();
});

it('deletes the oldest pack to make room for a fifth', async () => {
  stubPacks(...[3, 1, 4, 2].map((createdAt) => buildPack(`pack-${createdAt}`, { createdAt })));

  await downloadOfflineTiles(POSITION);

  expect(jest.mocked(offlineManager.deletePack).mock.calls).toEqual([['pack-1']]);
});
