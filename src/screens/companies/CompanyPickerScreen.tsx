import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SectionHeader,
  TabHeader,
} from '../../components/ui';
import { isSameScope, type Scope } from '../../domain/snapshot';
import type { Company } from '../../domain/types';
import { useCompanies } from '../../hooks/useCompanies';
import {
  employeeScopeSelected,
  scopeSelected,
  selectActiveScope,
  selectCurrentUser,
  selectEmployeeScope,
  useAppDispatch,
  useAppSelector,
  type EmployeeScope,
} from '../../store';
import { CompanyCard } from './CompanyCard';

export function CompanyPickerScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation(['companies', 'auth']);
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const activeScope = useAppSelector(selectActiveScope);
  const employeeScope = useAppSelector(selectEmployeeScope);
  const companies = useCompanies();
  const archivedCompanies = companies.items.filter(company => company.archived);
  const createAction = user?.canCreateCompany
    ? {
        label: t('create'),
        icon: 'plus' as const,
        onPress: () => navigation.navigate('CompanyForm'),
      }
    : undefined;

  const invitationAction = {
    label: t('auth:invitation.open'),
    icon: 'email-open-outline' as const,
    onPress: () => navigation.navigate('AcceptInvitation'),
  };

  function selectScope(scope: Scope) {
    if (isSameScope(scope, activeScope)) {
      navigation.goBack();
    } else {
      dispatch(scopeSelected(scope));
    }
  }

  function selectMyPpe(scope: EmployeeScope) {
    if (scope.employeeId === employeeScope?.employeeId) {
      navigation.goBack();
    } else {
      dispatch(employeeScopeSelected(scope));
    }
  }

  function renderCompany(company: Company) {
    return (
      <CompanyCard
        key={company.id}
        company={company}
        activeScope={activeScope}
        isMyPpeActive={company.id === employeeScope?.companyId}
        onSelect={selectScope}
        onSelectMyPpe={selectMyPpe}
        onEdit={() => navigation.navigate('CompanyForm', { companyId: company.id })}
      />
    );
  }

  function renderEmptyContent() {
    if (companies.isLoading) {
      return <ListSkeleton rowCount={3} />;
    }
    if (companies.error) {
      return <ErrorState onRetry={companies.retry} />;
    }
    return (
      <EmptyState
        icon="factory"
        satelliteIcons={['account-hard-hat-outline', 'hard-hat']}
        title={t('picker.emptyTitle')}
        message={t(createAction ? 'picker.emptyMessage' : 'picker.emptyMessageWithoutPermission')}
        action={createAction ?? invitationAction}
        secondaryAction={createAction && invitationAction}
      />
    );
  }

  const header =
    activeScope || employeeScope ? (
      <ScreenHeader title={t('picker.title')} onBack={navigation.goBack} />
    ) : (
      <TabHeader
        overline={t('picker.greeting', { name: user?.name.split(' ')[0] })}
        title={t('picker.title')}
        action={
          <IconButton
            icon="cog-outline"
            label={t('picker.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
    );

  return (
    <Screen
      header={header}
      banner={<SyncBanner />}
      footer={
        createAction &&
        companies.items.length > 0 && <Button {...createAction} variant="secondary" />
      }
      onRefresh={companies.retry}
    >
      {companies.items.length === 0 && renderEmptyContent()}
      {companies.items.filter(company => !company.archived).map(renderCompany)}
      {archivedCompanies.length > 0 && (
        <SectionHeader title={t('archived')} detail={t('picker.readOnly')} />
      )}
      {archivedCompanies.map(renderCompany)}
      {companies.hasMore && (
        <Button
          variant="text"
          label={t('picker.loadMore')}
          loading={companies.isLoadingMore}
          onPress={companies.loadMore}
        />
      )}
      {companies.items.length > 0 && <Button {...invitationAction} variant="text" size="medium" />}
    </Screen>
  );
}
