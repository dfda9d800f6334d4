import createQrCode from 'qrcode-generator';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radius, sizes, useTheme } from '../../styles';

/** The blank margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE = 4;
const AUTOMATIC_VERSION = 0;

function encodePath(value: string) {
  const code = createQrCode(AUTOMATIC_VERSION, 'M');
  code.addData(value);
  code.make();
  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (code.isDark(row, column)) {
        path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
      }
    }
  }
  return { path, sideLength: moduleCount + 2 * QUIET_ZONE };
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, label }: { value: string; label: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { path, sideLength } = useMemo(() => encodePath(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={sizes.qrCode} height={sizes.qrCode} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Path d={path} fill={colors.signatureInk} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radius.card, backgroundColor: colors.signatureBackground },
}));
