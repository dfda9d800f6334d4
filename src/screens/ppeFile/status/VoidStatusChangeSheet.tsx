import type { Employee } from '../../../domain/types';
import { useVoidStatusChangeMutation } from '../../../store/api';
import { VoidSheet } from '../VoidSheet';

interface VoidStatusChangeSheetProps {
  employee: Employee;
  statusChangeId: string;
  recordKind: 'statusChange' | 'scheduledChange';
  onClose: () => void;
}

/** Voids an applied change, or cancels a scheduled one. It is open while it is mounted. */
export function VoidStatusChangeSheet({
  employee: { id: employeeId, companyId },
  statusChangeId,
  ...sheetProps
}: VoidStatusChangeSheetProps) {
  const [voidStatusChange] = useVoidStatusChangeMutation();
  return (
    <VoidSheet
      {...sheetProps}
      onVoid={voidInput =>
        voidStatusChange({ companyId, employeeId, statusChangeId, voidInput }).unwrap()
      }
    />
  );
}
