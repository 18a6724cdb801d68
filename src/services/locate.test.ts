import { createFakeAdapters, DEFAULT_POSITION } from '../../test/fakeAdapters';
import { FIX_TIMEOUT_MS, locatePhone } from './locate';

it('returns the current fix', async () => {
  const { location } = createFakeAdapters();

  expect(await locatePhone(location)).toMatchObject({ status: 'found', fix: DEFAULT_POSITION });
});

it('reports a missing permission without prompting', async () => {
  const { location } = createFakeAdapters();
  location.setPermission('undetermined');

  expect(await locatePhone(location)).toEqual({ status: 'denied' });
  expect(location.requestPermission).not.toHaveBeenCalled();
});

it('reports that location is switched off', async () => {
  const { location } = createFakeAdapters();
  location.isEnabled.mockResolvedValue(false);

  expect(await locatePhone(location)).toEqual({ status: 'disabled' });
});

it('reports no fix when the GPS call rejects', async () => {
  const { location } = createFakeAdapters();
  location.getCurrentFix.mockRejectedValue(new Error('location unavailable'));

  expect(await locatePhone(location)).toEqual({ status: 'noFix' });
});

it('reports no fix when the GPS call never returns', async () => {
  const { location } = createFakeAdapters();
  location.getCurrentFix.mockReturnValue(new Promise(() => {}));

  const result = locatePhone(location);
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'noFix' });
});
