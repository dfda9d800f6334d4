import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDaysField, FormSwitchRow } from '../../components/form';
import { Banner, CardGroup, SectionHeader } from '../../components/ui';
import { suggestLeadDays } from '../../domain/catalog';
import type { PpeItemControl } from './ppeItemSchema';

const INTERVAL_PRESETS = [30, 90, 180, 365];
const LEAD_DAYS_PRESETS = [3, 7, 15, 60];

interface ReplacementFieldsProps {
  control: PpeItemControl;
  companyLeadDays: number;
}

export function ReplacementFields({ control, companyLeadDays }: ReplacementFieldsProps) {
  const { t } = useTranslation('catalog');
  const intervalDays = Number(useWatch({ control, name: 'replaceIntervalDays' }));
  const { field: leadDaysField } = useController({ control, name: 'alertLeadDays' });
  const suggestedLeadDays =
    intervalDays > 0 && leadDaysField.value === ''
      ? suggestLeadDays(intervalDays, companyLeadDays)
      : null;

  return (
    <>
      <SectionHeader title={t('form.replacement')} />
      <FormDaysField
        control={control}
        name="replaceIntervalDays"
        label={t('fields.replaceIntervalDays')}
        optional
        placeholder={t('noInterval')}
        presets={INTERVAL_PRESETS}
      />
      {suggestedLeadDays !== null && (
        <Banner
          icon="lightbulb-on-outline"
          message={t('form.leadSuggestion', { count: companyLeadDays })}
          action={{
            label: t('form.applyLeadSuggestion', { count: suggestedLeadDays }),
            onPress: () => leadDaysField.onChange(String(suggestedLeadDays)),
          }}
        />
      )}
      <FormDaysField
        control={control}
        name="alertLeadDays"
        label={t('fields.alertLeadDays')}
        optional
        placeholder={t('form.companyLeadDays', { days: companyLeadDays })}
        presets={LEAD_DAYS_PRESETS}
      />
      <CardGroup>
        <FormSwitchRow
          control={control}
          name="disposable"
          label={t('fields.disposable')}
          description={t('form.disposableHint')}
        />
      </CardGroup>
    </>
  );
}
