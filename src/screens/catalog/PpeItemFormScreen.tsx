import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import {
  selectActiveCompany,
  selectCanAdminister,
  selectPpeItemsById,
  useAppSelector,
} from '../../store';
import { PpeItemForm } from './PpeItemForm';

export function PpeItemFormScreen({ navigation, route }: StaffScreenProps<'PpeItemForm'>) {
  const { t } = useTranslation('catalog');
  const company = useAppSelector(selectActiveCompany);
  const canAdminister = useAppSelector(selectCanAdminister);
  const itemsById = useAppSelector(selectPpeItemsById);

  if (company === null || !canAdminister) {
    return (
      <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('form.notPermittedTitle')}
          message={t('form.notPermittedMessage')}
        />
      </Screen>
    );
  }
  return (
    <PpeItemForm
      company={company}
      item={route.params && itemsById.get(route.params.ppeItemId)}
      onClose={navigation.goBack}
    />
  );
}
