import { useDeliveryLocation } from '../../components/deliveries/useDeliveryLocation';
import { usePpeFile } from '../../hooks/usePpeFile';
import type { StaffScreenProps } from '../../navigation/types';
import { enqueueDelivery, useAppDispatch } from '../../store';
import { finishDeliveryFlow } from './finishDeliveryFlow';
import { SignatureFlow } from './SignatureFlow';
import type { CapturedSignature } from './SignatureForm';

export function SignatureScreen({ navigation, route }: StaffScreenProps<'Signature'>) {
  const { input, acknowledgement, location, destination } = route.params;
  const dispatch = useAppDispatch();
  const employeeName = usePpeFile(input.employeeId)?.employee.name ?? '';
  const { waitForCoordinates } = useDeliveryLocation(location);

  function leaveScreen() {
    if (destination === 'ppeFile') {
      finishDeliveryFlow(navigation, input.employeeId);
    } else {
      navigation.goBack();
    }
  }

  async function saveDelivery({ fileName, signedAt }: CapturedSignature) {
    const signedInput = { ...input, ...(await waitForCoordinates()), signedAt };
    await dispatch(
      enqueueDelivery({
        input: signedInput,
        signatureFileName: fileName,
        acknowledgementText: acknowledgement.text,
      }),
    );
  }

  return (
    <SignatureFlow
      employeeName={employeeName}
      lines={input.lines}
      acknowledgementText={acknowledgement.text}
      onConfirm={saveDelivery}
      onFinished={leaveScreen}
    />
  );
}
