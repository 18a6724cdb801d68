import { createPermissionAdapter } from './permission';

it.each([
  { input: { granted: true, canAskAgain: true, status: 'granted' }, expected: 'granted' },
  {
    input: { granted: false, canAskAgain: true, status: 'undetermined' },
    expected: 'undetermined',
  },
  { input: { granted: false, canAskAgain: true, status: 'denied' }, expected: 'denied' },
  { input: { granted: false, canAskAgain: false, status: 'denied' }, expected: 'blocked' },
])('reports a permission as $expected', async ({ input, expected }) => {
  const getResponse = async () => input;
  const adapter = createPermissionAdapter(getResponse, getResponse);

  expect(await adapter.getPermission()).toBe(expected);
  expect(await adapter.requestPermission()).toBe(expected);
});
