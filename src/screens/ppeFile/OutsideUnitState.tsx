import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';

/** For an employee whom the snapshot of the active scope does not hold. */
export function OutsideUnitState() {
  const { t } = useTranslation('ppeFile');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-arrow-right-outline"
      tone="neutral"
      title={t('outsideUnit.title')}
      message={t('outsideUnit.message')}
      action={{
        label: t('outsideUnit.action'),
        onPress: () => navigation.navigate('CompanyPicker'),
      }}
    />
  );
}
