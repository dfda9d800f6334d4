import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  borderWidths,
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TimelineEntryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Secondary lines under the title. Empty values are skipped. */
  details?: readonly (string | null | undefined)[];
  badge?: ReactNode;
  /** Ends the rail at this entry. */
  isLast?: boolean;
  /** Strikes through the title. */
  isStruckThrough?: boolean;
  onPress?: () => void;
  /** Non-interactive content under `details`. */
  children?: ReactNode;
  testID?: string;
}

/** An entry of a history. Entries must be siblings without a gap, so that the rail is continuous. */
export function TimelineEntry({
  icon,
  tone = 'primary',
  title,
  details = [],
  badge,
  isLast = false,
  isStruckThrough = false,
  onPress,
  children,
  testID,
}: TimelineEntryProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible {...(onPress && { onPress })} testID={testID} style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.marker, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} size="sm" color={tone} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            style={[styles.title, isStruckThrough && styles.struckThrough]}
          >
            {title}
          </Text>
          {badge}
        </View>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="secondary" color="textSecondary">
            {detail}
          </Text>
        ))}
        {children}
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  rail: { alignItems: 'center' },
  marker: {
    width: sizes.timelineMarker,
    height: sizes.timelineMarker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  line: { flex: 1, width: borderWidths.thick, backgroundColor: colors.border },
  content: { flex: 1, paddingBottom: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.badge,
  },
  title: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through', color: colors.textSecondary },
}));
