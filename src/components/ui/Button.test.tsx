import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

it('ignores presses until the promise of onPress settles', async () => {
  let resolveSave = () => {};
  const save = jest.fn(() => new Promise<void>(resolve => (resolveSave = resolve)));
  render(<Button label="Save" onPress={save} />);
  const button = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(button);
  fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  await act(async () => resolveSave());
  fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(2);
});
