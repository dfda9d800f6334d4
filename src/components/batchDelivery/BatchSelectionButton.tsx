import { useTranslation } from 'react-i18next';

import { selectIsCompanyArchived, useAppSelector } from '../../store';
import { Button, IconButton } from '../ui';
import type { BatchSelection } from './useBatchSelection';

interface BatchSelectionButtonProps {
  selection: BatchSelection;
  /** For a header that has another action. */
  isIconOnly?: boolean;
}

const ICON = 'checkbox-multiple-marked-outline';

/** The header action that enters and leaves the selection mode. */
export function BatchSelectionButton({ selection, isIconOnly }: BatchSelectionButtonProps) {
  const { t } = useTranslation(['batchDelivery', 'common']);
  const isArchived = useAppSelector(selectIsCompanyArchived);

  if (selection.isActive) {
    return (
      <Button
        size="small"
        variant="secondary"
        label={t('common:actions.cancel')}
        onPress={selection.exitSelection}
      />
    );
  }
  if (isArchived || !selection.hasVisibleTargets) {
    return null;
  }
  const props = { label: t('selection.start'), onPress: selection.resetSelection };
  return isIconOnly ? (
    <IconButton icon={ICON} {...props} />
  ) : (
    <Button size="small" variant="secondary" icon={ICON} {...props} />
  );
}
