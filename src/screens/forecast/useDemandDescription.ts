import { useTranslation } from 'react-i18next';

import { DEMAND_KINDS, type Demand } from '../../domain/forecast';
import { joinDetails } from '../../utils/joinDetails';

/** Returns a function that formats a demand as "2 overdue · 6 due", without its zero parts. */
export function useDemandDescription() {
  const { t } = useTranslation('forecast');
  return (demand: Demand) =>
    joinDetails(
      ...DEMAND_KINDS.filter(kind => demand[kind] > 0).map(kind =>
        t(`quantities.${kind}`, { count: demand[kind] }),
      ),
    );
}
