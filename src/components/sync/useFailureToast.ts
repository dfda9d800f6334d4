import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { selectFailedQueueEntries, selectIsPrivacyModeActive, useAppSelector } from '../../store';
import { showToast } from '../ui';
import { getEntryTitle } from './entryTexts';

/** Groups an entry with its dependents, and skips one that its form reports and then discards. */
const TOAST_DELAY_MS = 500;

/** Shows a toast for the entries that fail while the calling component is mounted. */
export function useFailureToast(): void {
  const { t } = useTranslation('sync');
  const failedEntries = useAppSelector(selectFailedQueueEntries, shallowEqual);
  const isDeferred = useAppSelector(selectIsPrivacyModeActive);
  // Each failure is a new object, so an entry that fails again after a retry is reported again.
  const [reportedEntries] = useState(() => new WeakSet(failedEntries));

  useEffect(() => {
    const newEntries = failedEntries.filter(entry => !reportedEntries.has(entry));
    const [firstEntry] = newEntries;
    if (firstEntry === undefined || isDeferred) {
      return;
    }
    const timer = setTimeout(() => {
      newEntries.forEach(entry => reportedEntries.add(entry));
      const title = getEntryTitle(t, firstEntry);
      showToast({
        tone: 'danger',
        message: t('failureToast', { count: newEntries.length, title }),
      });
    }, TOAST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failedEntries, isDeferred, reportedEntries, t]);
}
