import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow, Text } from '../../components/ui';
import type { CoverageRecord } from '../../domain/coverage';
import { selectIsCompanyArchived, selectPpeItemsById, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

function ItemNames({ kind, names }: { kind: 'missing' | 'overdue'; names: string[] }) {
  const { t } = useTranslation('coverage');
  return (
    names.length > 0 && (
      <Text variant="secondary">
        {'\n'}
        <Text variant="secondary" weight="medium" color="danger">
          {t(`list.${kind}`, { count: names.length })}
        </Text>
        {` ${names.join(', ')}`}
      </Text>
    )
  );
}

export function CoverageRow({ employee, coverage }: CoverageRecord) {
  const { t } = useTranslation('coverage');
  const navigation = useNavigation();
  const itemsById = useAppSelector(selectPpeItemsById);
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const employeeId = employee.id;

  return (
    <ListRow
      testID="coverage-row"
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={
        <>
          {joinDetails(employee.registrationNo, employee.jobTitle)}
          <ItemNames
            kind="missing"
            names={coverage.missingEntries.flatMap(
              entry => itemsById.get(entry.ppeItemId)?.name ?? [],
            )}
          />
          <ItemNames
            kind="overdue"
            names={[...new Set(coverage.overdueLines.map(line => line.itemName))]}
          />
        </>
      }
      onPress={() => navigation.navigate('PpeFile', { employeeId })}
      trailingAction={
        !isArchived && (
          <IconButton
            variant="tinted"
            icon="plus"
            label={t('list.deliver', { name: employee.name })}
            onPress={() => navigation.navigate('DeliveryForm', { employeeId })}
          />
        )
      }
    />
  );
}
