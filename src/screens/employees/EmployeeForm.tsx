import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
import { selectActiveUnit, selectIsOffline, selectToday, useAppSelector } from '../../store';
import { EmployeeFields } from './EmployeeFields';
import { createEmployeeSchema, type EmployeeFormOutput } from './employeeSchema';
import { useSaveEmployee } from './useSaveEmployee';

interface EmployeeFormProps {
  company: Company;
  /** Undefined for a new employee. */
  employee: Employee | undefined;
  onSaved: (result: { isInActiveScope: boolean }) => void;
}

export function EmployeeForm({ company, employee, onSaved }: EmployeeFormProps) {
  const { t } = useTranslation('employees');
  const navigation = useNavigation();
  const activeUnit = useAppSelector(selectActiveUnit);
  const today = useAppSelector(selectToday);
  const isOffline = useAppSelector(selectIsOffline);
  const saveEmployee = useSaveEmployee(company.id, employee?.id);
  const units = company.units.filter(unit => !unit.archived || unit.id === employee?.unitId);
  const defaultUnit = units.length === 1 ? units[0] : units.find(({ id }) => id === activeUnit?.id);

  const form = useForm({
    resolver: zodResolver(createEmployeeSchema(t, company.country)),
    defaultValues: {
      name: employee?.name ?? '',
      registrationNo: employee?.registrationNo ?? '',
      jobTitle: employee?.jobTitle ?? '',
      unitId: employee?.unitId ?? defaultUnit?.id ?? '',
      phone: employee?.phone ? formatPhone(employee.phone, company.country) : '',
      hireDate: employee ? (employee.hireDate ?? '') : today,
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
      banner={
        isOffline && <Banner tone="warning" icon="cloud-off-outline" message={t('form.offline')} />
      }
      footer={<Button label={t('form.save')} onPress={form.handleSubmit(submitEmployee)} />}
    >
      <EmployeeFields form={form} units={units} />
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
