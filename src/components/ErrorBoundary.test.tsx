import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('mounts its children again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn((): React.ReactElement => {
    throw new Error('render failed');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockReturnValue(<Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
