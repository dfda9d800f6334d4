import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import {
  addTargets,
  isSameTarget,
  listEmployeeIds,
  MAX_BATCH_EMPLOYEE_COUNT,
  type BatchTarget,
} from '../../domain/batchDelivery';
import { showToast, type RowSelection } from '../ui';

export type BatchSelection = ReturnType<typeof useBatchSelection>;

/** The selection mode of a list. `visibleTargets` are the selectable rows under its filters. */
export function useBatchSelection(visibleTargets: BatchTarget[]) {
  const { t } = useTranslation('batchDelivery');
  const navigation = useNavigation();
  // Null outside the selection mode.
  const [selectedTargets, setSelectedTargets] = useState<BatchTarget[] | null>(null);
  const isActive = selectedTargets !== null;
  const targets = selectedTargets ?? [];
  const isSelected = (target: BatchTarget) => targets.some(other => isSameTarget(other, target));

  useFocusEffect(
    useCallback(() => {
      if (isActive) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          setSelectedTargets(null);
          return true;
        });
        return () => subscription.remove();
      }
    }, [isActive]),
  );

  function selectTargets(candidates: BatchTarget[]) {
    setSelectedTargets(addTargets(targets, candidates));
    if (listEmployeeIds([...targets, ...candidates]).length > MAX_BATCH_EMPLOYEE_COUNT) {
      showToast({ tone: 'info', message: t('selection.limit', { max: MAX_BATCH_EMPLOYEE_COUNT }) });
    }
  }

  /** Returns undefined outside the selection mode. A null `target` disables the row. */
  function getRowSelection(target: BatchTarget | null): RowSelection | undefined {
    if (!isActive) {
      return undefined;
    }
    if (target === null) {
      return { checked: false };
    }
    const checked = isSelected(target);
    return {
      checked,
      onToggle: () =>
        checked
          ? setSelectedTargets(targets.filter(other => !isSameTarget(other, target)))
          : selectTargets([target]),
    };
  }

  const employeeCount = listEmployeeIds(targets).length;
  return {
    isActive,
    hasVisibleTargets: visibleTargets.length > 0,
    targetCount: targets.length,
    employeeCount,
    canSelectMore:
      isActive &&
      employeeCount < MAX_BATCH_EMPLOYEE_COUNT &&
      visibleTargets.some(target => !isSelected(target)),
    getRowSelection,
    selectVisibleTargets: () => selectTargets(visibleTargets),
    /** Also enters the selection mode. */
    resetSelection: () => setSelectedTargets([]),
    exitSelection: () => setSelectedTargets(null),
    openReview() {
      setSelectedTargets(null);
      navigation.navigate('BatchDelivery', { targets });
    },
  };
}
