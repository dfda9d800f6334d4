import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, CardGroup, IconTile, ListRow, ListSkeleton, Text } from '../../components/ui';
import type { AuditScopeInput } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { auditApi } from '../../store/api/auditApi';
import { FINDING_APPEARANCE } from './findingAppearance';
import { LoadErrorState } from './LoadErrorState';

/** A row for each kind of finding that `scope` has, or an all-clear. */
export function FindingSummary({
  companyId,
  scope,
}: {
  companyId: string;
  scope: AuditScopeInput;
}) {
  const { t } = useTranslation('audit');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const query = auditApi.useListFindingPagesInfiniteQuery({ companyId, scope });
  const counts = query.currentData?.pages[0]?.counts.filter(({ count }) => count > 0);

  if (query.isError) {
    return <LoadErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (counts === undefined) {
    return <ListSkeleton rowCount={3} />;
  }
  if (counts.length === 0) {
    return (
      <Banner
        tone="success"
        icon="check-decagram"
        title={t('findings.none.title')}
        message={t('findings.none.message')}
      />
    );
  }
  return (
    <CardGroup testID="finding-summary">
      {counts.map(({ kind, count }) => (
        <ListRow
          key={kind}
          leading={<IconTile {...FINDING_APPEARANCE[kind]} />}
          title={t(`findings.kind.${kind}.title`)}
          trailing={<Text variant="heading">{formatNumber(count)}</Text>}
          showChevron
          onPress={() => navigation.navigate('Findings', { scope, kind })}
        />
      ))}
    </CardGroup>
  );
}
