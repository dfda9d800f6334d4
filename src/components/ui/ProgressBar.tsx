import { View } from 'react-native';
import { createThemedStyles, radius, sizes, useTheme, type Tone } from '../../styles';

interface ProgressBarProps {
  /** A fraction, clamped to the range 0 to 1. */
  progress: number;
  tone?: Tone;
}

/** Hidden from screen readers: adjacent text must state the same value. */
export function ProgressBar({ progress, tone = 'primary' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    height: sizes.progressBar,
    borderRadius: radius.full,
    backgroundColor: colors.neutralTint,
  },
}));
