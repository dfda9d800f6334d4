import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Badge,
  EmptyState,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import type { ComplianceFinding } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedList } from '../../hooks/usePagedList';
import type { StaffScreenProps } from '../../navigation/types';
import { auditApi } from '../../store/api/auditApi';
import { FINDING_APPEARANCE } from './findingAppearance';
import { PagedCardList } from './PagedCardList';
import { useCompanyId } from './useCompanyId';
import { useRecordOpener } from './useRecordOpener';

const getFindingId = ({ id }: ComplianceFinding) => id;

export function FindingsScreen({ navigation, route }: StaffScreenProps<'Findings'>) {
  const { scope, kind } = route.params;
  const { t } = useTranslation('audit');
  const { formatDate } = useFormatters();
  const companyId = useCompanyId();
  const findings = usePagedList(
    auditApi.useListFindingPagesInfiniteQuery({ companyId, scope, kind }),
  );
  const getOpenHandler = useRecordOpener(companyId);
  const appearance = FINDING_APPEARANCE[kind];

  function renderFinding(finding: ComplianceFinding) {
    const { employeeName, subject, date, lateDayCount } = finding;
    const openRecord = getOpenHandler(finding);
    return (
      <ListRow
        testID="finding"
        leading={<IconTile {...appearance} />}
        title={employeeName ?? subject}
        subtitle={[
          employeeName !== null && subject,
          date !== null && t(`findings.kind.${kind}.date`, { date: formatDate(date) }),
        ]
          .filter(Boolean)
          .join('\n')}
        badge={
          lateDayCount ? (
            <Badge tone={appearance.tone} label={t('findings.dayCount', { count: lateDayCount })} />
          ) : undefined
        }
        showChevron={openRecord !== undefined}
        onPress={openRecord}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t(`findings.kind.${kind}.title`)} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
    >
      <PagedCardList
        list={findings}
        header={
          <Text variant="secondary" color="textSecondary">
            {t(`findings.kind.${kind}.description`)}
          </Text>
        }
        getItemKey={getFindingId}
        renderItem={renderFinding}
        empty={<EmptyState icon="check-decagram" tone="success" title={t('findings.resolved')} />}
      />
    </Screen>
  );
}
