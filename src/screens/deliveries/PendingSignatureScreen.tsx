import { usePpeFile } from '../../hooks/usePpeFile';
import type { StaffScreenProps } from '../../navigation/types';
import { enqueueSignature, useAppDispatch } from '../../store';
import { SignatureFlow } from './SignatureFlow';

/** Signs the revision in the route's params, so a concurrent edit cannot change what is signed. */
export function PendingSignatureScreen({
  navigation,
  route,
}: StaffScreenProps<'PendingSignature'>) {
  const { employeeId, delivery } = route.params;
  const { id: deliveryId, revision } = delivery;
  const dispatch = useAppDispatch();
  const employeeName = usePpeFile(employeeId)?.employee.name ?? '';

  return (
    <SignatureFlow
      employeeName={employeeName}
      lines={delivery.lines}
      acknowledgementText={delivery.acknowledgementText}
      onConfirm={({ fileName: signatureFileName, signedAt }) =>
        dispatch(
          enqueueSignature({ employeeId, deliveryId, revision, signedAt, signatureFileName }),
        )
      }
      onFinished={navigation.goBack}
    />
  );
}
