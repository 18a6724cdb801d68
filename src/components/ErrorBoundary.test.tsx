import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('mounts its children again on retry', async () => {
  const Child = jest.fn((): React.ReactElement => {
    throw new Error('render failed');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  // React logs the error that the boundary has caught.
  jest.mocked(console.error).mockClear();
  Child.mockReturnValue(<Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
