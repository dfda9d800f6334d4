import { useSaveSignedDelivery } from '../../components/deliveries/useSaveSignedDelivery';
import { usePpeFile } from '../../hooks/usePpeFile';
import type { StaffScreenProps } from '../../navigation/types';
import { finishDeliveryFlow } from './finishDeliveryFlow';
import { SignatureFlow } from './SignatureFlow';

export function SignatureScreen({ navigation, route }: StaffScreenProps<'Signature'>) {
  const { input, acknowledgement, location, destination } = route.params;
  const employeeName = usePpeFile(input.employeeId)?.employee.name ?? '';
  const saveSignedDelivery = useSaveSignedDelivery(location);

  function leaveScreen() {
    if (destination === 'ppeFile') {
      finishDeliveryFlow(navigation, input.employeeId);
    } else {
      navigation.goBack();
    }
  }

  return (
    <SignatureFlow
      employeeName={employeeName}
      lines={input.lines}
      acknowledgementText={acknowledgement.text}
      onConfirm={signature => saveSignedDelivery(input, acknowledgement, signature)}
      onFinished={leaveScreen}
    />
  );
}
