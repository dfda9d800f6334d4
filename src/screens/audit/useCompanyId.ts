import { useState } from 'react';

import { selectActiveScope, useAppSelector } from '../../store';

/** Returns the id of the active company, which a screen keeps while it closes after a scope change. */
export function useCompanyId(): string {
  const [companyId] = useState(useAppSelector(selectActiveScope)?.companyId);
  if (companyId === undefined) {
    throw new Error('useCompanyId requires an active scope');
  }
  return companyId;
}
