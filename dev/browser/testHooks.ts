import { v4 as createUuid } from 'uuid';

import type { DeliveryInput } from '../../src/domain/types';
import { enqueueDelivery, type AppStore } from '../../src/store';
import { captureSvgSignature } from './services/browserSignatureStore';
import type { SignedDeliveryBatch } from './testHookTypes';

/** Stores a signature whose stroke depends on `index`, and resolves to its file name. */
async function captureIndexedSignature(index: number): Promise<string> {
  const pad = document.body.appendChild(document.createElement('div'));
  pad.innerHTML = `<svg width="300" height="150">
    <path d="M20 120 Q${40 + index} 0 150 110 T280 40" fill="none" stroke="black" stroke-width="3"/>
  </svg>`;
  try {
    return await captureSvgSignature(pad);
  } finally {
    pad.remove();
  }
}

async function enqueueSignedDeliveries(
  store: AppStore,
  { employeeId, ppeItemId, count }: SignedDeliveryBatch,
) {
  const deliveryIds: string[] = [];
  for (let index = 0; index < count; index++) {
    const timestamp = new Date().toISOString();
    const input: DeliveryInput = {
      id: createUuid(),
      employeeId,
      deliveredAt: timestamp,
      signedAt: timestamp,
      confirmMethod: 'onsite',
      lines: [{ id: createUuid(), ppeItemId, quantity: 1 }],
    };
    const signatureFileName = await captureIndexedSignature(index);
    await store.dispatch(enqueueDelivery({ input, signatureFileName }));
    deliveryIds.push(input.id);
  }
  return deliveryIds;
}

/** Lets end-to-end tests queue more records than they could enter through the screens. */
export function installTestHooks(store: AppStore): void {
  window.gearproofTestHooks = {
    enqueueSignedDeliveries: batch => enqueueSignedDeliveries(store, batch),
  };
}
