import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';
import type { EmployeeStatus } from '../../domain/types';
import { selectEmployeeCounts, selectIsCompanyArchived, useAppSelector } from '../../store';

interface EmployeeListEmptyStateProps {
  query: string;
  /** The status that the list shows when `query` is blank. */
  status: EmployeeStatus;
  /** Pass it when employees of another status match `query`. */
  onShowAll?: () => void;
}

export function EmployeeListEmptyState({ query, status, onShowAll }: EmployeeListEmptyStateProps) {
  const { t } = useTranslation('employees');
  const navigation = useNavigation();
  const hasEmployees = useAppSelector(selectEmployeeCounts).all > 0;
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const showAllAction = onShowAll && { label: t('noResults.showAll'), onPress: onShowAll };

  if (!hasEmployees && isArchived) {
    return <EmptyState icon="account-hard-hat" tone="neutral" title={t('empty.archivedTitle')} />;
  }
  if (!hasEmployees) {
    return (
      <EmptyState
        icon="account-hard-hat"
        satelliteIcons={['card-account-details-outline', 'safety-goggles']}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('addEmployee'),
          icon: 'plus',
          onPress: () => navigation.navigate('EmployeeForm'),
        }}
      />
    );
  }
  const isSearching = query.trim() !== '';
  return (
    <EmptyState
      icon="account-search-outline"
      tone="neutral"
      title={isSearching ? t('noResults.title') : t(`noneWithStatus.${status}`)}
      message={isSearching ? t('noResults.message', { query: query.trim() }) : undefined}
      secondaryAction={showAllAction}
    />
  );
}
