import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Banner,
  Button,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Sheet,
  Text,
} from '../../components/ui';
import type { AcknowledgementVersion } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedList } from '../../hooks/usePagedList';
import type { StaffScreenProps } from '../../navigation/types';
import {
  selectAcknowledgement,
  selectCanAdminister,
  selectTimeZone,
  useAppSelector,
} from '../../store';
import { auditApi } from '../../store/api/auditApi';
import { AcknowledgementPreview } from './AcknowledgementPreview';
import { PagedCardList } from './PagedCardList';
import { useCompanyId } from './useCompanyId';

const getVersionKey = ({ version }: AcknowledgementVersion) => String(version);

export function AcknowledgementScreen({ navigation }: StaffScreenProps<'Acknowledgement'>) {
  const { t } = useTranslation('audit');
  const { formatTimestampDate } = useFormatters();
  const timeZone = useAppSelector(selectTimeZone);
  const canEdit = useAppSelector(selectCanAdminister);
  const current = useAppSelector(selectAcknowledgement);
  const query = auditApi.useListAcknowledgementPagesInfiniteQuery({ companyId: useCompanyId() });
  const versions = usePagedList(query);
  const [selected, setSelected] = useState<AcknowledgementVersion>();
  const earlierVersions = versions.items.filter(({ version }) => version < (current?.version ?? 0));

  const formatTitle = ({ version }: { version: number }) =>
    t('acknowledgement.version', { version });
  const formatPublication = ({ createdAt }: AcknowledgementVersion) =>
    t('acknowledgement.publishedOn', { date: formatTimestampDate(createdAt, timeZone) });

  const header = current && (
    <>
      <SectionHeader title={t('acknowledgement.preview')} detail={formatTitle(current)} />
      <AcknowledgementPreview text={current.text} />
      <Banner icon="history" message={t('acknowledgement.pastDeliveries')} />
    </>
  );

  const editButton = canEdit && current && (
    <Button
      icon="pencil-outline"
      label={t('acknowledgement.edit')}
      onPress={() =>
        navigation.navigate('AcknowledgementForm', {
          currentText: current.text,
          defaultText: query.currentData?.pages[0]?.defaultText,
        })
      }
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('acknowledgement.title')} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
      footer={editButton}
    >
      <PagedCardList
        list={versions}
        header={header}
        sections={[{ key: 'earlier', title: t('acknowledgement.earlier'), items: earlierVersions }]}
        getItemKey={getVersionKey}
        renderItem={version => (
          <ListRow
            title={formatTitle(version)}
            subtitle={formatPublication(version)}
            showChevron
            onPress={() => setSelected(version)}
          />
        )}
      />
      {selected && (
        <Sheet
          visible
          title={formatTitle(selected)}
          subtitle={formatPublication(selected)}
          onClose={() => setSelected(undefined)}
        >
          <Text selectable>{selected.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
