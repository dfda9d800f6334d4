import type { Acknowledgement, DeliveryInput } from '../../domain/types';
import { enqueueDelivery, useAppDispatch } from '../../store';
import type { CapturedSignature } from './SignatureForm';
import { useDeliveryLocation, type DeliveryLocation } from './useDeliveryLocation';

/**
 * Returns a function that queues a signed delivery with the device's location. It suits
 * SignatureForm's `onConfirm`: on rejection nothing is queued.
 */
export function useSaveSignedDelivery(initialLocation?: DeliveryLocation) {
  const dispatch = useAppDispatch();
  const { waitForCoordinates } = useDeliveryLocation(initialLocation);

  return async function saveSignedDelivery(
    input: DeliveryInput,
    acknowledgement: Acknowledgement,
    { fileName, signedAt }: CapturedSignature,
  ): Promise<void> {
    await dispatch(
      enqueueDelivery({
        input: { ...input, ...(await waitForCoordinates()), signedAt },
        signatureFileName: fileName,
        acknowledgementText: acknowledgement.text,
      }),
    );
  };
}
