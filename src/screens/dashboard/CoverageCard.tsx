import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardGroup, IconTile, ListRow, SummaryCard } from '../../components/ui';
import {
  selectCanAdminister,
  selectCoverageLists,
  selectIsCompanyArchived,
  selectKitIndex,
  useAppSelector,
} from '../../store';

function KitInvitation() {
  const { t } = useTranslation('coverage');
  const navigation = useNavigation();
  const canAdminister = useAppSelector(selectCanAdminister);
  return (
    <CardGroup>
      <ListRow
        leading={<IconTile icon="shield-account-outline" />}
        title={t('invitation.title')}
        subtitle={t(canAdminister ? 'invitation.message' : 'invitation.messageWithoutPermission')}
        showChevron={canAdminister}
        onPress={canAdminister ? () => navigation.navigate('Kits') : undefined}
      />
    </CardGroup>
  );
}

export function CoverageCard() {
  const { t } = useTranslation('coverage');
  const navigation = useNavigation();
  const hasKits = useAppSelector(selectKitIndex).size > 0;
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const { equipped, unequipped, no_kit: withoutKit } = useAppSelector(selectCoverageLists);
  const total = equipped.length + unequipped.length + withoutKit.length;

  if (!hasKits) {
    return !isArchived && <KitInvitation />;
  }
  if (total === 0) {
    return null;
  }
  const details = [
    unequipped.length > 0 && t('card.unequipped', { count: unequipped.length }),
    withoutKit.length > 0 && t('card.withoutKit', { count: withoutKit.length }),
  ].filter(Boolean);
  return (
    <SummaryCard
      testID="coverage-card"
      progress={equipped.length / total}
      title={t('card.title', { equippedCount: equipped.length, count: total })}
      subtitle={details.join('\n') || t('card.complete')}
      onPress={() => navigation.navigate('Coverage')}
    />
  );
}
