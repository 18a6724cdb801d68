import { act, screen } from '@testing-library/react-native';

import { DROPOFF, PICKUP } from '../../../test/fixtures';
import { renderWithProviders } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { Text } from '../Text';
import { LabelMarker } from './MapMarkers';
import { MapScreen } from './MapScreen';

function renderMapScreen() {
  return renderWithProviders(
    <MapScreen focus={[PICKUP]} markers={<LabelMarker position={PICKUP} text="Marker" />}>
      <Text>Sheet content</Text>
    </MapScreen>,
  );
}

it('leaves a dragged map in place until she recenters it', async () => {
  const { map } = await renderMapScreen();

  act(() => map.dragTo(DROPOFF));
  expect(map.getCamera()).toBeNull();

  await pressButton('Centre the map');
  expect(map.getCamera()?.center).toEqual({ lat: PICKUP.lat, lng: PICKUP.lng });
});

it('keeps the sheet when the map fails to load', async () => {
  const { map } = await renderMapScreen();

  act(() => map.failToLoad());

  expect(screen.getByText('The map could not load')).toBeOnTheScreen();
  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

it('reloads a failed map on request', async () => {
  const { map } = await renderMapScreen();
  act(() => map.failToLoad());

  await pressButton('Reload map');

  expect(screen.getByText('Marker')).toBeOnTheScreen();
});
