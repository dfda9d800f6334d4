import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ServicesProvider } from '../../services/ServicesContext';
import { useDeliveryLocation } from './useDeliveryLocation';

afterEach(() => jest.useRealTimers());

it('stops waiting for an unanswered location request after 3 seconds', async () => {
  jest.useFakeTimers();
  const services = {
    ...createFakeServices(),
    locationProvider: { getCurrentCoordinates: () => new Promise<null>(() => undefined) },
  };
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  const { result } = await renderHook(() => useDeliveryLocation(), { wrapper });

  const coordinates = result.current.waitForCoordinates();
  await act(() => jest.advanceTimersByTimeAsync(3000));

  await expect(coordinates).resolves.toBeNull();
});
