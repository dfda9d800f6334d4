import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { initializeI18n } from '../../i18n';
import type { CameraPermissionState } from '../../services/BarcodeScanner';
import { ServicesProvider } from '../../services/ServicesContext';
import { BadgeCamera } from './BadgeCamera';

beforeAll(() => initializeI18n('en'));

function renderCamera(permission: CameraPermissionState) {
  const services = createFakeServices();
  const onCodeRead = jest.fn();
  services.cameraPermission.state = permission;
  render(
    <ServicesProvider services={services}>
      <BadgeCamera onCodeRead={onCodeRead} />
    </ServicesProvider>,
  );
  return { cameraPermission: services.cameraPermission, onCodeRead };
}

it('reports a code once while it stays in view', async () => {
  const { onCodeRead } = renderCamera('granted');
  const scanner = await screen.findByLabelText('Simulated code');
  ['B-17\n', 'B-17\n', 'B-18'].forEach(code => fireEvent.changeText(scanner, code));
  expect(onCodeRead.mock.calls).toEqual([['B-17'], ['B-18']]);
});

it('starts the camera when a denied permission is granted on the second request', async () => {
  const { cameraPermission } = renderCamera('denied');
  const button = await screen.findByRole('button', { name: 'Allow camera' });
  cameraPermission.state = 'granted';
  fireEvent.press(button);
  expect(await screen.findByLabelText('Simulated code')).toBeOnTheScreen();
});

it('opens the system settings for a blocked permission', async () => {
  const { cameraPermission } = renderCamera('blocked');
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(cameraPermission.openSettingsCount).toBe(1);
});
