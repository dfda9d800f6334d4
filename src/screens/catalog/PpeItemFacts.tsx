import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OwnerDocumentsRow } from '../../components/documents/OwnerDocumentsRow';
import { CategoryTile } from '../../components/ppe/CategoryTile';
import { CardGroup, DetailRow, Text } from '../../components/ui';
import type { PpeItem } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectActiveCompany, useAppSelector } from '../../store';
import { spacing } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';
import { PpeItemBadge } from './PpeItemBadge';

export function PpeItemFacts({ item }: { item: PpeItem }) {
  const { t } = useTranslation(['catalog', 'domain', 'settings']);
  const { formatDate } = useFormatters();
  const company = useAppSelector(selectActiveCompany);
  const leadDays = item.alertLeadDays ?? company?.alertLeadDays;

  return (
    <>
      <View style={styles.heading}>
        <CategoryTile category={item.category} />
        <View style={styles.texts}>
          <Text role="heading" variant="subtitle">
            {item.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              t(`domain:category.${item.category}`),
              item.manufacturer,
              item.disposable && t('fields.disposable'),
            )}
          </Text>
        </View>
        <PpeItemBadge item={item} />
      </View>
      <CardGroup>
        <DetailRow
          label={t('fields.certificateNo')}
          value={item.certificateNo || t('certificate.none')}
        />
        {item.certificateExpiry !== null && (
          <DetailRow
            label={t('fields.certificateExpiry')}
            value={formatDate(item.certificateExpiry)}
          />
        )}
        <DetailRow
          label={t('fields.replaceIntervalDays')}
          value={
            item.replaceIntervalDays === null
              ? t('noInterval')
              : t('settings:days.count', { count: item.replaceIntervalDays })
          }
        />
        {leadDays !== undefined && (
          <DetailRow
            label={t('fields.alertLeadDays')}
            value={t('settings:days.count', { count: leadDays })}
          />
        )}
        {item.sizes.length > 0 && (
          <DetailRow label={t('fields.sizes')} value={item.sizes.join(', ')} />
        )}
      </CardGroup>
      <OwnerDocumentsRow kind="ppe_item" id={item.id} name={item.name} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
