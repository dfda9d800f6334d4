import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { initializeI18n } from '../../i18n';
import type { Point } from './signatureGeometry';
import { SignaturePad } from './SignaturePad';

function createZigzag(stepX: number, height: number): Point[] {
  return Array.from({ length: 30 }, (_, index) => ({ x: index * stepX, y: (index % 2) * height }));
}

function renderAndDraw(points: Point[]) {
  const onChange = jest.fn();
  initializeI18n('en');
  render(<SignaturePad caption="Elisa Nakamura" onChange={onChange} />, {
    wrapper: GestureHandlerRootView,
  });
  act(() => fireGestureHandler(getByGestureTestId('signature-pad-gesture'), points));
  return onChange;
}

it.each([
  ['a dot', [{ x: 50, y: 50 }], false],
  ['jitter in one position', createZigzag(0, 6), false],
  ['a wide stroke', createZigzag(6, 40), true],
])('reports whether %s is a signature', (_description, points, expected) => {
  expect(renderAndDraw(points)).toHaveBeenLastCalledWith(expected);
});

it('reports no signature after Clear', () => {
  const onChange = renderAndDraw(createZigzag(6, 40));

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChange).toHaveBeenLastCalledWith(false);
});
