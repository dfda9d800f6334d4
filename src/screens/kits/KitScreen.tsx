import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { selectActiveCompany, selectCanAdminister, selectKits, useAppSelector } from '../../store';
import { KitDetail } from './KitDetail';
import { KitForm } from './KitForm';

export function KitScreen({ navigation, route }: StaffScreenProps<'Kit'>) {
  const { t } = useTranslation('kits');
  const company = useAppSelector(selectActiveCompany);
  const canAdminister = useAppSelector(selectCanAdminister);
  const kit = useAppSelector(selectKits).find(({ id }) => id === route.params.kitId);

  if (company && canAdminister && !kit?.archived) {
    return <KitForm companyId={company.id} kit={kit} pickedJobTitles={route.params.jobTitles} />;
  }
  if (company && kit) {
    return <KitDetail companyId={company.id} kit={kit} canRestore={canAdminister} />;
  }
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t('notPermitted.title')}
        message={t('notPermitted.message')}
      />
    </Screen>
  );
}
