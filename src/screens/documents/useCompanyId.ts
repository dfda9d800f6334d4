import { useState } from 'react';

import { selectActiveScope, useAppSelector } from '../../store';

/** Returns the company that was active when the screen mounted. A scope change unmounts the screen. */
export function useCompanyId(): string {
  const [companyId] = useState(useAppSelector(selectActiveScope)?.companyId);
  if (companyId === undefined) {
    throw new Error('useCompanyId requires an active scope');
  }
  return companyId;
}
