import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../styles';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SummaryCardProps {
  /** A fraction from 0 to 1. */
  progress: number;
  title: string;
  subtitle: string;
  onPress?: () => void;
  testID?: string;
}

export function SummaryCard({ progress, title, subtitle, onPress, testID }: SummaryCardProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible {...(onPress && { onPress })} testID={testID} style={styles.card}>
      <ProgressRing progress={progress} />
      <View style={styles.texts}>
        <Text variant="heading" color="onSummary">
          {title}
        </Text>
        <Text variant="secondary" color="onSummarySecondary">
          {subtitle}
        </Text>
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.summaryBackground,
  },
  texts: { flex: 1 },
}));
