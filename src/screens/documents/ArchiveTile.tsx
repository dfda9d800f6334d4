import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form';
import { ActionTile, ConfirmationSheet, showToast } from '../../components/ui';
import type { Document } from '../../domain/types';
import { useDocumentUpdate } from './useDocumentUpdate';

/** Archives `document` after a confirmation, or restores it. */
export function ArchiveTile({ document }: { document: Document }) {
  const { t } = useTranslation('documents');
  const updateDocument = useDocumentUpdate(document);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function setArchived(archived: boolean) {
    const message = t(archived ? 'archive.done' : 'archive.restored');
    await updateDocument({ archived }).then(
      () => showToast({ tone: 'success', message }),
      showErrorToast,
    );
    setIsSheetVisible(false);
  }

  return (
    <>
      {document.archived ? (
        <ActionTile
          icon="archive-arrow-up-outline"
          label={t('archive.restore')}
          onPress={() => setArchived(false)}
        />
      ) : (
        <ActionTile
          icon="archive-outline"
          label={t('archive.action')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ConfirmationSheet
        visible={isSheetVisible}
        title={t('archive.title')}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        onConfirm={() => setArchived(true)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
