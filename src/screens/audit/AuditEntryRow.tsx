import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, Text, Touchable } from '../../components/ui';
import type { AuditEntry } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';
import { ENTITY_ICONS } from './entityIcons';

interface AuditEntryRowProps {
  entry: AuditEntry;
  timeZone: string;
  onPress: (() => void) | undefined;
}

/** Not a ListRow, whose bold and truncated title does not suit a whole sentence. */
export function AuditEntryRow({ entry, timeZone, onPress }: AuditEntryRowProps) {
  const { formatTime } = useFormatters();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible {...(onPress && { onPress })} testID="audit-entry" style={styles.row}>
      <IconTile
        icon={ENTITY_ICONS[entry.entity]}
        tone={entry.action === 'void' ? 'danger' : 'primary'}
      />
      <View style={styles.texts}>
        <Text variant="label">{entry.description}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails(formatTime(entry.at, timeZone), `#${entry.sequence}`, entry.device)}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
