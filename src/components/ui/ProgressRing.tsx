import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fixedColors, maxFontScales, sizes } from '../../styles';
import { Text } from './Text';

const { diameter, strokeWidth } = sizes.progressRing;
const CENTER = diameter / 2;
const RADIUS = (diameter - strokeWidth) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth, fill: 'none' };

/** Shows `progress`, a fraction from 0 to 1, on the background of a SummaryCard. */
export function ProgressRing({ progress }: { progress: number }) {
  // An incomplete value must not be rounded up to 100%.
  const percentage = progress < 1 ? Math.min(Math.round(progress * 100), 99) : 100;
  return (
    <View style={styles.ring}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={fixedColors.summaryTrack} />
        {progress > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={fixedColors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text
        variant="heading"
        weight="bold"
        color="onSummary"
        maxFontSizeMultiplier={maxFontScales.fixedSize}
      >
        {`${percentage}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: diameter, height: diameter, alignItems: 'center', justifyContent: 'center' },
});
