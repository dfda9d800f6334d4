import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { showToast } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../services/ServicesContext';
import { useCreateCompanyMutation } from '../../store/api';
import { CompanyForm } from './CompanyForm';
import { EMPTY_UNIT, type CompanyValues } from './companySchema';

export function CompanyCreator() {
  const { t } = useTranslation('companies');
  const { deviceInfo } = useServices();
  const locale = useLanguage();
  const [createCompany] = useCreateCompanyMutation();
  const [id] = useState(() => createUuid());

  async function saveCompany({ units, ...fields }: CompanyValues) {
    await createCompany({
      companyInput: { ...fields, id, unitNames: units.map(unit => unit.name) },
    }).unwrap();
    showToast({ tone: 'success', message: t('form.created') });
  }

  return (
    <CompanyForm
      title={t('form.newTitle')}
      defaultValues={{
        name: '',
        taxId: '',
        country: deviceInfo.getCountryCode(),
        timeZone: deviceInfo.getTimeZone(),
        locale,
        units: [EMPTY_UNIT],
      }}
      onSave={saveCompany}
    />
  );
}
