import type { IconName } from '../../components/ui';
import type { ComplianceFindingKind } from '../../domain/types';
import type { Tone } from '../../styles';

export const FINDING_APPEARANCE: Record<ComplianceFindingKind, { icon: IconName; tone: Tone }> = {
  missing_ppe: { icon: 'shield-alert-outline', tone: 'danger' },
  overdue_replacement: { icon: 'alert-outline', tone: 'danger' },
  late_replacement: { icon: 'clock-alert-outline', tone: 'warning' },
  unconfirmed_delivery: { icon: 'draw', tone: 'warning' },
  disputed_delivery: { icon: 'message-alert-outline', tone: 'warning' },
  not_returned: { icon: 'keyboard-return', tone: 'warning' },
  expired_certificate: { icon: 'certificate-outline', tone: 'danger' },
  missing_certificate: { icon: 'file-question-outline', tone: 'warning' },
  expired_document: { icon: 'file-clock-outline', tone: 'warning' },
};
