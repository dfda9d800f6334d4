import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardGroup, IconTile, ListRow, SectionHeader } from '../../components/ui';
import { selectRole, useAppSelector } from '../../store';

export function ComplianceMenu() {
  const { t } = useTranslation(['settings', 'audit', 'documents']);
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectRole) === 'admin';
  return (
    <>
      <SectionHeader title={t('more.compliance')} />
      <CardGroup>
        <ListRow
          testID="documents-row"
          leading={<IconTile icon="folder-outline" />}
          title={t('documents:title')}
          subtitle={t('documents:menuDetail')}
          showChevron
          onPress={() => navigation.navigate('Documents')}
        />
        {isAdmin && (
          <ListRow
            testID="audit-exports-row"
            leading={<IconTile icon="folder-zip-outline" />}
            title={t('audit:exports.title')}
            subtitle={t('audit:exports.menuDetail')}
            showChevron
            onPress={() => navigation.navigate('AuditExports')}
          />
        )}
        {isAdmin && (
          <ListRow
            testID="audit-log-row"
            leading={<IconTile icon="text-box-check-outline" />}
            title={t('audit:log.title')}
            subtitle={t('audit:log.menuDetail')}
            showChevron
            onPress={() => navigation.navigate('AuditLog')}
          />
        )}
        <ListRow
          testID="acknowledgement-row"
          leading={<IconTile icon="file-sign" />}
          title={t('audit:acknowledgement.title')}
          subtitle={t('audit:acknowledgement.menuDetail')}
          showChevron
          onPress={() => navigation.navigate('Acknowledgement')}
        />
      </CardGroup>
    </>
  );
}
