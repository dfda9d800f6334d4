import { StyleSheet, View } from 'react-native';

import { EmployeeStatusBadge } from '../../components/employees/EmployeeStatusBadge';
import { Avatar, Text } from '../../components/ui';
import type { Employee } from '../../domain/types';
import { spacing, useIsCompactLayout } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';

export function EmployeeHeader({ employee, unitName }: { employee: Employee; unitName?: string }) {
  const isCompact = useIsCompactLayout();
  const badge = <EmployeeStatusBadge status={employee.status} />;
  return (
    <View style={styles.header}>
      <Avatar name={employee.name} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle">
          {employee.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(employee.registrationNo, employee.jobTitle, unitName)}
        </Text>
        {isCompact && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isCompact && badge}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  stackedBadge: { flexDirection: 'row', paddingTop: spacing.xs },
});
