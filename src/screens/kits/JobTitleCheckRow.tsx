import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../../components/ui';
import type { JobTitleOption } from '../../domain/jobTitles';

interface JobTitleCheckRowProps {
  option: JobTitleOption;
  /** The edited kit. Undefined for a new one. */
  kitId: string | undefined;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function JobTitleCheckRow({ option, kitId, checked, onChange }: JobTitleCheckRowProps) {
  const { t } = useTranslation('kits');
  const { name, employeeCount, kit } = option;
  return (
    <ListRow
      title={name}
      subtitle={
        <>
          {t('employeeCount', { count: employeeCount })}
          {kit && kit.id !== kitId && (
            <Text variant="secondary" color={checked ? 'warning' : 'textSecondary'}>
              {` · ${t(checked ? 'picker.movesFrom' : 'picker.inKit', { name: kit.name })}`}
            </Text>
          )}
        </>
      }
      selection={{ checked, onToggle: () => onChange(!checked) }}
    />
  );
}
