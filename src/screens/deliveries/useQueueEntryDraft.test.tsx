import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildDeliveryInput, buildPpeFile, NOW } from '../../domain/__tests__/builders';
import { enqueueDelivery, enqueueSignature } from '../../store';
import { createErrorResponse } from '../../store/__tests__/FakeApiServer';
import { StoreHarness } from '../../store/__tests__/StoreHarness';
import { useQueueEntryDraft } from './useQueueEntryDraft';

let app: StoreHarness;

beforeEach(async () => {
  app = await StoreHarness.start();
  app.server.isReachable = false;
  app.server.interceptors.set('deliveries', () => createErrorResponse(422));
});

afterEach(async () => {
  await act(() => app.dispose());
  jest.restoreAllMocks();
});

const enqueueOnlineDelivery = () =>
  app.store.dispatch(enqueueDelivery({ input: buildDeliveryInput({ confirmMethod: 'online' }) }));

async function getRefusedDraft() {
  await app.reconnect();
  const { result } = renderHook(
    () => useQueueEntryDraft(buildPpeFile(), { kind: 'queueEntry', entryId: 'delivery' }),
    { wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider> },
  );
  return result.current.draft;
}

it('requires a signature for a signed delivery', async () => {
  await app.enqueueSignedDelivery();
  expect(await getRefusedDraft()).toMatchObject({
    confirmMethod: 'onsite',
    isSignatureRequired: true,
  });
});

it('requires a signature for a delivery with a signature entry', async () => {
  await enqueueOnlineDelivery();
  const signatureFileName = await app.services.signatureStore.captureSignature();
  const signature = { deliveryId: 'delivery', revision: 1, signedAt: NOW, signatureFileName };
  await app.store.dispatch(enqueueSignature({ employeeId: 'joao', ...signature }));
  expect(await getRefusedDraft()).toMatchObject({
    confirmMethod: 'onsite',
    isSignatureRequired: true,
  });
});

it('requires no signature for an unsigned delivery', async () => {
  await enqueueOnlineDelivery();
  expect(await getRefusedDraft()).toMatchObject({
    confirmMethod: 'online',
    isSignatureRequired: false,
  });
});
