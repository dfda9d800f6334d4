import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFailureMessage } from '../../components/ppeFile/recordTexts';
import { FailedEntryActions } from '../../components/sync/FailedEntryActions';
import type { FailedEntryHandlers } from '../../components/sync/useFailedEntryActions';
import { Banner } from '../../components/ui';
import type { QueueEntry } from '../../domain/queueEntry';
import { spacing } from '../../styles';

/** The reason and the actions under the row of a failed entry. Renders nothing for any other. */
export function FailedEntryDetails(props: { entry: QueueEntry; handlers: FailedEntryHandlers }) {
  const { t } = useTranslation('ppeFile');
  const { state } = props.entry;
  return (
    state.status === 'failed' && (
      <View style={styles.details}>
        <Banner tone="danger" message={getFailureMessage(t, state.failure)} />
        <FailedEntryActions key={props.entry.id} {...props} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
