import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  CardList,
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import type { StaffScreenProps } from '../../navigation/types';
import {
  selectAssignedEmployees,
  selectCanAdminister,
  selectPpeItemsById,
  useAppSelector,
} from '../../store';
import { AssignedEmployeeRow } from './AssignedEmployeeRow';
import { PpeItemFacts } from './PpeItemFacts';

export function PpeItemDetailScreen({ navigation, route }: StaffScreenProps<'PpeItemDetail'>) {
  const { t } = useTranslation('catalog');
  const { ppeItemId } = route.params;
  const item = useAppSelector(selectPpeItemsById).get(ppeItemId);
  const assignedEmployees = useAppSelector(state => selectAssignedEmployees(state, ppeItemId));
  const canAdminister = useAppSelector(selectCanAdminister);
  const { onRefresh } = useRefresh();
  const employeeCount = new Set(assignedEmployees.map(({ employee }) => employee.id)).size;

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('detail.title')}
          onBack={navigation.goBack}
          action={
            item &&
            canAdminister && (
              <IconButton
                icon="pencil-outline"
                label={t('editItem')}
                onPress={() => navigation.navigate('PpeItemForm', { ppeItemId })}
              />
            )
          }
        />
      }
      banner={<SyncBanner />}
    >
      {item ? (
        <CardList
          header={<PpeItemFacts item={item} />}
          sections={[
            {
              key: 'employees',
              title: t('detail.assignedEmployees'),
              detail: t('detail.employeeCount', { count: employeeCount }),
              items: assignedEmployees,
            },
          ]}
          getItemKey={({ line }) => line.id}
          renderItem={entry => (
            <AssignedEmployeeRow
              {...entry}
              onPress={() => navigation.navigate('PpeFile', { employeeId: entry.employee.id })}
            />
          )}
          empty={
            <EmptyState
              icon="account-hard-hat-outline"
              tone="neutral"
              title={t('detail.emptyTitle')}
              message={t('detail.emptyMessage')}
            />
          }
          onRefresh={onRefresh}
        />
      ) : (
        <ErrorState onRetry={onRefresh} />
      )}
    </Screen>
  );
}
