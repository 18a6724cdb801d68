import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderApp';
import { usePaginatedQuery } from '../api/pagination';
import { PaginatedList } from './PaginatedList';
import { Text } from './Text';

const ITEMS = Array.from({ length: 1000 }, (_, index) => ({ id: `Row ${index}` }));

function LongList() {
  const query = usePaginatedQuery({
    queryKey: ['rows'],
    fetchPage: async () => ({ items: ITEMS }),
  });
  return (
    <PaginatedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      emptyState={null}
    />
  );
}

it('mounts only the first rows of 1,000', async () => {
  await renderWithProviders(<LongList />);

  expect(await screen.findByText('Row 0')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Row/).length).toBeLessThan(30);
});
