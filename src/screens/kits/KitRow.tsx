import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '../../components/ppe/categoryIcons';
import { Icon, IconTile, ListRow, Text } from '../../components/ui';
import type { Kit } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectPpeItemsById, useAppSelector } from '../../store';
import { spacing } from '../../styles';

interface KitRowProps {
  kit: Kit;
  /** Undefined until the headcounts are loaded. */
  employeeCount: number | undefined;
  onPress: () => void;
}

export function KitRow({ kit, employeeCount, onPress }: KitRowProps) {
  const { t } = useTranslation(['kits', 'common']);
  const { formatNumber } = useFormatters();
  const itemsById = useAppSelector(selectPpeItemsById);
  const categories = kit.entries.flatMap(entry => itemsById.get(entry.ppeItemId)?.category ?? []);
  const isEmpty = kit.entries.length === 0;

  return (
    <ListRow
      testID="kit-row"
      leading={
        <IconTile
          icon={isEmpty ? 'shield-off-outline' : 'shield-account-outline'}
          tone={isEmpty || kit.archived ? 'neutral' : 'primary'}
        />
      }
      title={kit.name}
      subtitle={kit.archived ? undefined : kit.jobTitles.join(', ') || t('jobTitles.none')}
      subtitleLineCount={2}
      trailing={
        !kit.archived &&
        employeeCount !== undefined && (
          <View style={styles.headcount}>
            <Text variant="bodyStrong">{formatNumber(employeeCount)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('list.headcountUnit', { count: employeeCount })}
            </Text>
          </View>
        )
      }
      onPress={onPress}
    >
      <View style={styles.items}>
        {[...new Set(categories)].map(category => (
          <Icon key={category} name={CATEGORY_ICONS[category]} size="sm" color="primary" />
        ))}
        <Text variant="caption" color="textSecondary">
          {isEmpty ? t('noPpe.title') : t('common:itemCount', { count: kit.entries.length })}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  headcount: { alignItems: 'flex-end' },
  items: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
