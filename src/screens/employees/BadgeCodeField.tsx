import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BadgeCamera } from '../../components/badges/BadgeCamera';
import { ScanButton } from '../../components/badges/ScanButton';
import { FormTextField } from '../../components/form';
import { Sheet } from '../../components/ui';
import type { EmployeeFormOutput, EmployeeFormValues } from './employeeSchema';

interface BadgeCodeFieldProps {
  form: UseFormReturn<EmployeeFormValues, unknown, EmployeeFormOutput>;
}

export function BadgeCodeField({ form }: BadgeCodeFieldProps) {
  const { t } = useTranslation('badges');
  const [isScanning, setIsScanning] = useState(false);

  function applyCode(code: string) {
    form.setValue('badgeCode', code, { shouldDirty: true, shouldValidate: true });
    setIsScanning(false);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="badgeCode"
        optional
        label={t('field.label')}
        hint={t('field.hint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        trailingAction={<ScanButton onPress={() => setIsScanning(true)} />}
      />
      <Sheet visible={isScanning} title={t('scan')} onClose={() => setIsScanning(false)}>
        <BadgeCamera onCodeRead={applyCode} />
      </Sheet>
    </>
  );
}
