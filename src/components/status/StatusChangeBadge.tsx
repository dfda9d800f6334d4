import { useTranslation } from 'react-i18next';

import { getTransitionKind } from '../../domain/statusChanges';
import type { StatusChange } from '../../domain/types';
import { Badge } from '../ui';

/** Renders nothing for an applied change, unless it is a rehire. */
export function StatusChangeBadge({ change: { from, to, state } }: { change: StatusChange }) {
  const { t } = useTranslation(['status', 'ppeFile']);
  switch (state) {
    case 'scheduled':
      return <Badge tone="primary" icon="calendar-clock" label={t('ppeFile:mark.scheduled')} />;
    case 'cancelled':
    case 'voided':
      return <Badge icon="cancel" label={t(`ppeFile:mark.${state}`)} />;
    case 'applied':
      return (
        getTransitionKind(from, to) === 'rehire' && <Badge tone="success" label={t('rehireMark')} />
      );
  }
}
