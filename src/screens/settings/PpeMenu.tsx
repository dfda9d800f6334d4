import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotReturnedRow } from '../../components/status/NotReturnedRow';
import { CardGroup, IconTile, ListRow, SectionHeader } from '../../components/ui';

export function PpeMenu() {
  const { t } = useTranslation(['settings', 'kits', 'forecast']);
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('more.ppe')} />
      <CardGroup>
        <NotReturnedRow />
        <ListRow
          leading={<IconTile icon="shield-account-outline" />}
          title={t('kits:title')}
          subtitle={t('kits:moreDetail')}
          showChevron
          onPress={() => navigation.navigate('Kits')}
        />
        <ListRow
          testID="forecast-row"
          leading={<IconTile icon="chart-bar" />}
          title={t('forecast:title')}
          subtitle={t('forecast:menuDetail')}
          showChevron
          onPress={() => navigation.navigate('Forecast')}
        />
      </CardGroup>
    </>
  );
}
