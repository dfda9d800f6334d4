import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components/ui';
import type { UnconfirmedDelivery } from '../../domain/types';
import { selectIsOffline, selectQueueEntry, useAppSelector } from '../../store';
import { spacing } from '../../styles';

interface ConfirmationActionsProps {
  employeeId: string;
  delivery: UnconfirmedDelivery;
  onLinkPress: () => void;
}

/** The ways to get a pending or disputed delivery confirmed, for a Screen's footer. */
export function ConfirmationActions({
  employeeId,
  delivery,
  onLinkPress,
}: ConfirmationActionsProps) {
  const { t } = useTranslation('confirmation');
  const navigation = useNavigation();
  const deliveryId = delivery.id;
  const isOffline = useAppSelector(selectIsOffline);
  const isQueued = useAppSelector(
    state => selectQueueEntry(state, deliveryId)?.state.status === 'pending',
  );
  const isServerUnavailable = isOffline || isQueued;

  const signAction = {
    label: t('actions.sign'),
    onPress: () => navigation.navigate('PendingSignature', { employeeId, delivery }),
  };
  const linkAction = {
    label: t('actions.link'),
    disabled: isServerUnavailable,
    onPress: onLinkPress,
  };
  const reviseAction = {
    label: t('actions.revise'),
    disabled: isServerUnavailable,
    onPress: () =>
      navigation.navigate('DeliveryForm', {
        employeeId,
        draftSource: { kind: 'revision', deliveryId },
      }),
  };
  const isDisputed = delivery.confirmState === 'disputed';

  return (
    <View style={styles.actions}>
      {isOffline && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('actions.offline')}
        </Text>
      )}
      {isDisputed ? (
        <Button icon="pencil-outline" {...reviseAction} />
      ) : (
        <Button icon="draw" {...signAction} />
      )}
      <View style={styles.row}>
        {(isDisputed ? [signAction] : [linkAction, reviseAction]).map(action => (
          <Button
            key={action.label}
            variant="secondary"
            size="medium"
            style={styles.rowButton}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1 },
});
