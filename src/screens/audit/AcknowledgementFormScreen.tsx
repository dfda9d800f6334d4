import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormTextField, showFormError } from '../../components/form';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import {
  Banner,
  Button,
  ConfirmationSheet,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
} from '../../components/ui';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StaffScreenProps } from '../../navigation/types';
import { auditApi } from '../../store/api/auditApi';
import { AcknowledgementPreview } from './AcknowledgementPreview';
import { useCompanyId } from './useCompanyId';

const VISIBLE_LINE_COUNT = 10;

export function AcknowledgementFormScreen({
  navigation,
  route,
}: StaffScreenProps<'AcknowledgementForm'>) {
  const { currentText, defaultText } = route.params;
  const { t } = useTranslation('audit');
  const companyId = useCompanyId();
  const [createAcknowledgement] = auditApi.useCreateAcknowledgementMutation();
  const textSchema = z
    .string()
    .trim()
    .min(1, t('acknowledgement.required'))
    .max(MAX_NOTE_LENGTH, t('acknowledgement.tooLong', { limit: MAX_NOTE_LENGTH }));
  const form = useForm({
    resolver: zodResolver(z.object({ text: textSchema })),
    defaultValues: { text: currentText },
  });
  const text = useWatch({ control: form.control, name: 'text' });
  const isChanged = text.trim() !== currentText;
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(isChanged);

  const publishVersion = form.handleSubmit(async acknowledgementInput => {
    try {
      const { version } = await createAcknowledgement({ companyId, acknowledgementInput }).unwrap();
      showToast({ tone: 'success', message: t('acknowledgement.published', { version }) });
      allowRemoval();
      navigation.goBack();
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('acknowledgement.edit')}
          backVariant="close"
          onBack={navigation.goBack}
        />
      }
      banner={<ConnectionRequiredBanner />}
      footer={
        <Button
          label={t('acknowledgement.publish')}
          disabled={!isChanged}
          onPress={publishVersion}
        />
      }
    >
      <Banner icon="history" message={t('acknowledgement.pastDeliveries')} />
      <FormTextField
        control={form.control}
        name="text"
        label={t('acknowledgement.field')}
        hint={t('acknowledgement.length', { length: text.length, limit: MAX_NOTE_LENGTH })}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
      />
      {defaultText !== undefined && text !== defaultText && (
        <Button
          variant="text"
          size="small"
          icon="restore"
          label={t('acknowledgement.restoreDefault')}
          style={styles.restoreButton}
          onPress={() => form.setValue('text', defaultText, { shouldValidate: true })}
        />
      )}
      <SectionHeader title={t('acknowledgement.preview')} />
      <AcknowledgementPreview text={text} />
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ restoreButton: { alignSelf: 'flex-start' } });
