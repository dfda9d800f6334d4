import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegmentedControl, FormSelectField } from '../../components/form';
import { SectionHeader, SelectField } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';
import type { CompanyFormState } from './companySchema';
import { getCountryOptions, getCountryTimeZones, getTimeZoneOptions } from './regionOptions';

export function RegionFields({ form: { control, setValue } }: { form: CompanyFormState }) {
  const { t } = useTranslation('companies');
  const language = useLanguage();
  const countryOptions = useMemo(() => getCountryOptions(language), [language]);
  const country = useController({ control, name: 'country' });
  const timeZone = useWatch({ control, name: 'timeZone' });

  function selectCountry(countryCode: string) {
    country.field.onChange(countryCode);
    const [onlyTimeZone, ...otherTimeZones] = getCountryTimeZones(countryCode);
    if (onlyTimeZone !== undefined && otherTimeZones.length === 0) {
      setValue('timeZone', onlyTimeZone, { shouldDirty: true });
    }
  }

  return (
    <>
      <SectionHeader title={t('form.region')} />
      <SelectField
        label={t('form.country')}
        icon="earth"
        options={countryOptions}
        value={country.field.value}
        error={country.fieldState.error?.message}
        onChange={selectCountry}
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label={t('form.timeZone')}
        hint={t('form.timeZoneHint')}
        icon="clock-outline"
        options={getTimeZoneOptions(country.field.value, timeZone)}
      />
      <FormSegmentedControl
        control={control}
        name="locale"
        label={t('form.locale')}
        options={LANGUAGE_OPTIONS}
      />
    </>
  );
}
