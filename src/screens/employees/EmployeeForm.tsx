import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isSharedEmailError } from '../../components/employees/inviteEmail';
import { showFormError } from '../../components/form';
import {
  Banner,
  Button,
  ConfirmationSheet,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components/ui';
import { formatPhone } from '../../domain/phone';
import type { Company, Employee } from '../../domain/types';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { selectActiveUnit, selectToday, useAppSelector } from '../../store';
import { EmployeeFields } from './EmployeeFields';
import { createEmployeeSchema, type EmployeeFormOutput } from './employeeSchema';
import { useSaveEmployee } from './useSaveEmployee';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import { SyncBanner } from '../../components/sync/SyncBanner';
import type { EmployeeOperation } from '../../domain/queueEntry';

interface EmployeeFormProps {
  company: Company;
  /** Undefined for a new employee. */
  employee: Employee | undefined;
  /** The failed entry that the new employee replaces. */
  failedInput?: EmployeeOperation['input'];
  onSaved: (result: { isInActiveScope: boolean }) => void;
}

export function EmployeeForm({ company, employee, failedInput, onSaved }: EmployeeFormProps) {
  const { t } = useTranslation('employees');
  const { t: translateConfirmation } = useTranslation('confirmation');
  const [isEmailShared, setIsEmailShared] = useState(false);
  const navigation = useNavigation();
  const activeUnit = useAppSelector(selectActiveUnit);
  const today = useAppSelector(selectToday);
  const saveEmployee = useSaveEmployee(company.id, employee?.id, failedInput?.id);
  const units = company.units.filter(unit => !unit.archived || unit.id === employee?.unitId);
  const defaultUnit = units.length === 1 ? units[0] : units.find(({ id }) => id === activeUnit?.id);

  const initialValues = employee ?? failedInput;
  const form = useForm({
    resolver: zodResolver(createEmployeeSchema(t, company.country)),
    defaultValues: {
      name: initialValues?.name ?? '',
      registrationNo: initialValues?.registrationNo ?? '',
      jobTitle: initialValues?.jobTitle ?? '',
      unitId: initialValues?.unitId ?? defaultUnit?.id ?? '',
      phone: initialValues?.phone ? formatPhone(initialValues.phone, company.country) : '',
      hireDate: initialValues ? (initialValues.hireDate ?? '') : today,
      badgeCode: initialValues?.badgeCode ?? '',
      inviteEmail: failedInput?.inviteEmail ?? '',
    },
  });
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(form.formState.isDirty);

  async function submitEmployee(values: EmployeeFormOutput) {
    try {
      const { name, unitId } = await saveEmployee(values);
      const isInActiveScope = activeUnit === null || activeUnit.id === unitId;
      const unitName = units.find(unit => unit.id === unitId)?.name;
      const message = isInActiveScope
        ? t(employee ? 'form.saved' : 'form.added', { name })
        : t('form.savedInUnit', { name, unitName });
      showToast({ tone: 'success', message });
      allowRemoval();
      onSaved({ isInActiveScope });
    } catch (error) {
      setIsEmailShared(isSharedEmailError(error));
      showFormError(form, error);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(employee ? 'form.editTitle' : 'form.addTitle')}
          backVariant="close"
          onBack={navigation.goBack}
        />
      }
      banner={employee ? <ConnectionRequiredBanner /> : <SyncBanner />}
      footer={<Button label={t('form.save')} onPress={form.handleSubmit(submitEmployee)} />}
    >
      <EmployeeFields form={form} units={units} isNewEmployee={employee === undefined} />
      {isEmailShared && (
        <Banner icon="qrcode" message={translateConfirmation('access.sharedEmail')} />
      )}
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
