import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components/ui';
import { useGetCompanyQuery, useUpdateCompanyMutation } from '../../store/api';
import { CompanyForm } from './CompanyForm';
import { getCompanyValues } from './companySchema';
import { useCompanyUpdate } from './useCompanyUpdate';

export function CompanyEditor({ companyId, onBack }: { companyId: string; onBack: () => void }) {
  const { t } = useTranslation('companies');
  const { currentData: company, isFetching, refetch } = useGetCompanyQuery({ companyId });
  const saveCompany = useCompanyUpdate(companyId);
  const [updateCompany] = useUpdateCompanyMutation();

  async function setArchived(archived: boolean) {
    await updateCompany({ companyId, companyPatch: { archived } }).unwrap();
    showToast({ tone: 'success', message: t(archived ? 'archive.done' : 'archive.restored') });
  }

  function renderUneditableState() {
    if (company === undefined) {
      return isFetching ? <ListSkeleton rowCount={4} /> : <ErrorState onRetry={refetch} />;
    }
    if (company.role !== 'admin') {
      return (
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('form.notPermittedTitle')}
          message={t('form.notPermittedMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="archive-outline"
        tone="neutral"
        title={t('archive.stateTitle', { name: company.name })}
        message={t('archive.stateMessage')}
        action={{
          label: t('archive.restore'),
          icon: 'restore',
          onPress: () => setArchived(false).then(onBack, showErrorToast),
        }}
      />
    );
  }

  if (company?.role !== 'admin' || company.archived) {
    return (
      <Screen header={<ScreenHeader title={t('edit')} onBack={onBack} />}>
        {renderUneditableState()}
      </Screen>
    );
  }
  return (
    <CompanyForm
      title={t('edit')}
      defaultValues={getCompanyValues(company)}
      onSave={async (values, form) => {
        await saveCompany(values, form);
        showToast({ tone: 'success', message: t('form.saved') });
      }}
      onArchive={async (values, form) => {
        await saveCompany(values, form);
        await setArchived(true);
      }}
    />
  );
}
