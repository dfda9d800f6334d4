import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DocumentOwner } from '../../domain/types';
import { CardGroup, IconTile, ListRow } from '../ui';

/** Opens the library with the documents of one employee or catalog item. */
export function OwnerDocumentsRow(owner: DocumentOwner & { kind: 'employee' | 'ppe_item' }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  return (
    <CardGroup>
      <ListRow
        testID="owner-documents-row"
        leading={<IconTile icon="folder-outline" />}
        title={t('title')}
        subtitle={t(`ownerDetail.${owner.kind}`)}
        showChevron
        onPress={() => navigation.navigate('Documents', { owner })}
      />
    </CardGroup>
  );
}
