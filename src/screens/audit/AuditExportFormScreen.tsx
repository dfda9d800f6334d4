import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { v4 as createUuid } from 'uuid';

import { FormSwitchRow, showErrorToast } from '../../components/form';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import {
  Button,
  CardGroup,
  ChipGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../components/ui';
import { AUDIT_PERIODS, findPeriod, getPeriodRange } from '../../domain/auditPeriods';
import type { StaffScreenProps } from '../../navigation/types';
import { selectActiveUnit, selectToday, useAppSelector } from '../../store';
import { auditApi } from '../../store/api/auditApi';
import {
  createAuditExportSchema,
  type AuditExportRequest,
  type AuditExportValues,
} from './auditExportSchema';
import { DateRangeFields } from './DateRangeFields';
import { FindingSummary } from './FindingSummary';
import { ScopeFields } from './ScopeFields';
import { useCompanyId } from './useCompanyId';

export function AuditExportFormScreen({ navigation }: StaffScreenProps<'AuditExportForm'>) {
  const { t } = useTranslation('audit');
  const companyId = useCompanyId();
  const today = useAppSelector(selectToday);
  const activeUnit = useAppSelector(selectActiveUnit);
  const [createAuditExport] = auditApi.useCreateAuditExportMutation();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const schema = createAuditExportSchema(t);
  const { control, handleSubmit, watch } = useForm<AuditExportValues, unknown, AuditExportRequest>({
    resolver: zodResolver(schema),
    defaultValues: {
      scopeKind: 'all',
      unitIds: activeUnit ? [activeUnit.id] : [],
      employee: null,
      period: getPeriodRange('last12Months', today),
      includeStatusReasons: false,
    },
  });
  const { field: period, fieldState: periodState } = useController({ control, name: 'period' });
  const scope = schema.safeParse(watch()).data?.scope;

  async function requestExport(request: AuditExportRequest) {
    try {
      await createAuditExport({
        companyId,
        auditExportInput: { id: createUuid(), ...request },
      }).unwrap();
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  const submitForm = () =>
    handleSubmit(requestExport, () => scrollView.current?.scrollTo({ y: 0 }))();

  return (
    <Screen
      scrollRef={scrollView}
      header={
        <ScreenHeader title={t('exports.new')} backVariant="close" onBack={navigation.goBack} />
      }
      banner={<ConnectionRequiredBanner />}
      footer={<Button icon="folder-zip-outline" label={t('exports.build')} onPress={submitForm} />}
    >
      <ScopeFields companyId={companyId} control={control} />
      <ChipGroup
        layout="scroll"
        label={t('period.label')}
        options={AUDIT_PERIODS.map(value => ({ value, label: t(`period.preset.${value}`) }))}
        value={findPeriod(period.value, today)}
        onChange={preset => period.onChange(getPeriodRange(preset, today))}
      />
      <DateRangeFields
        value={period.value}
        onChange={period.onChange}
        error={periodState.error?.message}
      />
      <CardGroup>
        <FormSwitchRow
          control={control}
          name="includeStatusReasons"
          label={t('statusReasons.label')}
          description={t('statusReasons.description')}
        />
      </CardGroup>
      <SectionHeader title={t('findings.title')} />
      {scope ? (
        <FindingSummary companyId={companyId} scope={scope} />
      ) : (
        <Text color="textSecondary">{t('findings.incompleteScope')}</Text>
      )}
    </Screen>
  );
}
