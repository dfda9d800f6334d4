import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DraftSource } from '../../components/deliveries/draftSource';
import { EmptyState, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import type { PpeFile } from '../../domain/types';
import { DeliveryForm } from './DeliveryForm';
import { useDeliveryDraft } from './useDeliveryDraft';

interface DraftDeliveryFormProps {
  file: PpeFile;
  source: DraftSource;
  onSaved: (pendingDeliveryId?: string) => void;
}

/** The delivery form, prefilled from `source`. */
export function DraftDeliveryForm({ file, source, onSaved }: DraftDeliveryFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, failure } = useDeliveryDraft(file, source);
  const header = (
    <ScreenHeader title={draft?.title ?? ''} backVariant="close" onBack={navigation.goBack} />
  );

  if (draft) {
    const draftFile = { ...draft.file, employee: file.employee };
    return <DeliveryForm file={draftFile} draft={draft} header={header} onSaved={onSaved} />;
  }
  return (
    <Screen header={header}>
      {failure ? (
        <EmptyState
          icon="pencil-off-outline"
          tone="neutral"
          title={failure.message}
          action={failure.retry && { label: t('actions.retry'), onPress: failure.retry }}
        />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
