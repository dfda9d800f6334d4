import { fireEvent, render, screen } from '@testing-library/react-native';
import { initializeI18n } from '../../i18n';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('remounts its children on retry after a render error', () => {
  initializeI18n('en');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Content failed to render');
    }
    return <Text>Employees</Text>;
  }
  render(<Content />, { wrapper: ErrorBoundary });

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Employees')).toBeOnTheScreen();
});
