import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createDaysSchema, FormDaysField, getErrorMessage } from '../../components/form';
import { Button, Sheet, showToast, Text } from '../../components/ui';
import { LEAD_DAYS_RANGE } from '../../domain/limits';
import type { Company } from '../../domain/types';
import { useUpdateCompanyMutation } from '../../store/api';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';

const LEAD_DAYS_PRESETS = [7, 15, 30, 60];

export function LeadDaysSheet({ company, onClose }: { company: Company; onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useForm({
    resolver: zodResolver(z.object({ alertLeadDays: createDaysSchema(LEAD_DAYS_RANGE) })),
    defaultValues: { alertLeadDays: String(company.alertLeadDays) },
  });

  const saveLeadDays = form.handleSubmit(async companyPatch => {
    try {
      await updateCompany({ companyId: company.id, companyPatch }).unwrap();
      showToast({ tone: 'success', message: t('leadDays.saved') });
      onClose();
    } catch (error) {
      form.setError('alertLeadDays', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      visible
      title={t('leadDays.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={saveLeadDays} />}
    >
      <ConnectionRequiredBanner />
      <Text color="textSecondary">{t('leadDays.explanation', { name: company.name })}</Text>
      <FormDaysField
        control={form.control}
        name="alertLeadDays"
        label={t('leadDays.field')}
        presets={LEAD_DAYS_PRESETS}
      />
    </Sheet>
  );
}
