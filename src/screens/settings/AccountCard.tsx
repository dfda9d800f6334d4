import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, CardGroup, ListRow } from '../../components/ui';
import { selectCurrentUser, selectRole, useAppSelector } from '../../store';

export function AccountCard() {
  const { t } = useTranslation('domain');
  const user = useAppSelector(selectCurrentUser);
  const role = useAppSelector(selectRole);
  return (
    user && (
      <CardGroup>
        <ListRow
          leading={<Avatar name={user.name} size="large" />}
          title={user.name}
          subtitle={user.email}
        >
          {role && (
            <View style={styles.role}>
              <Badge tone="primary" label={t(`role.${role}`)} />
            </View>
          )}
        </ListRow>
      </CardGroup>
    )
  );
}

const styles = StyleSheet.create({ role: { alignItems: 'flex-start' } });
