import { useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import {
  borderWidths,
  fixedColors,
  radius,
  sizes,
  spacing,
  ThemeProvider,
  themes,
  useTheme,
} from '../../styles';
import { Button } from './Button';
import { Field } from './Field';
import { createStrokePath, isValidSignature, type Point, type Stroke } from './signatureGeometry';
import { Text } from './Text';

interface SignaturePadProps {
  /** Receives the white View that holds only the strokes, for capture as an image. */
  captureRef?: Ref<View>;
  /** Called after each stroke and after Clear. A dot or a short dash is not a signature. */
  onChange: (hasSignature: boolean) => void;
  /** Text under the baseline, such as the signer's name and the time. */
  caption: string;
  error?: string;
  testID?: string;
}

export function SignaturePad({
  captureRef,
  onChange,
  caption,
  error,
  testID = 'signature-pad',
}: SignaturePadProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  // Several gesture events can arrive between two renders.
  const latestStrokes = useRef(strokes);
  const canvasLayout = useRef<LayoutRectangle>(null);

  function updateStrokes(nextStrokes: readonly Stroke[]) {
    latestStrokes.current = nextStrokes;
    setStrokes(nextStrokes);
  }

  /** Movement outside the canvas is not captured, so it must not count as stroke length. */
  function clampToCanvas({ x, y }: Point): Point {
    const { width = Infinity, height = Infinity } = canvasLayout.current ?? {};
    return { x: Math.min(Math.max(x, 0), width), y: Math.min(Math.max(y, 0), height) };
  }

  // A minDistance of 0 activates the gesture before a parent scroll view can start to scroll.
  const panGesture = usePanGesture({
    testID: `${testID}-gesture`,
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => updateStrokes([...latestStrokes.current, [clampToCanvas(event)]]),
    onUpdate: event => {
      const activeStroke = latestStrokes.current.at(-1) ?? [];
      updateStrokes([
        ...latestStrokes.current.slice(0, -1),
        [...activeStroke, clampToCanvas(event)],
      ]);
    },
    onFinalize: () => onChange(isValidSignature(latestStrokes.current)),
  });

  function clearStrokes() {
    updateStrokes([]);
    onChange(false);
  }

  return (
    <Field error={error}>
      {/* The pad is white in both color schemes, so its contents use the light theme. */}
      <ThemeProvider colorScheme="light">
        <View style={[styles.pad, { borderColor: error ? colors.danger : colors.primaryBorder }]}>
          <View style={styles.toolbar}>
            <Text variant="secondary" color="textSecondary" style={styles.placeholder}>
              {strokes.length === 0 ? t('signature.placeholder') : ''}
            </Text>
            <Button variant="text" size="small" label={t('actions.clear')} onPress={clearStrokes} />
          </View>
          <GestureDetector gesture={panGesture}>
            <View
              accessible
              role="img"
              aria-label={t('signature.label')}
              testID={testID}
              collapsable={false}
              onLayout={event => {
                canvasLayout.current = event.nativeEvent.layout;
              }}
            >
              <View ref={captureRef} collapsable={false} style={styles.canvas}>
                <Svg width="100%" height="100%">
                  {strokes.map((stroke, index) => (
                    <Path
                      key={index}
                      d={createStrokePath(stroke)}
                      fill="none"
                      stroke={fixedColors.signatureInk}
                      strokeWidth={sizes.signature.strokeWidth}
                      strokeLinecap="round"
                      strokeLinejoin="round"
                    />
                  ))}
                </Svg>
              </View>
            </View>
          </GestureDetector>
          <View style={styles.caption}>
            <Text variant="secondary" color="textSecondary" align="center">
              {caption}
            </Text>
          </View>
        </View>
      </ThemeProvider>
    </Field>
  );
}

const styles = StyleSheet.create({
  pad: {
    backgroundColor: fixedColors.signatureBackground,
    borderWidth: borderWidths.thick,
    borderRadius: radius.card,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  placeholder: { flex: 1 },
  canvas: {
    height: sizes.signature.height,
    pointerEvents: 'none',
    backgroundColor: fixedColors.signatureBackground,
  },
  caption: {
    marginHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: borderWidths.thin,
    borderTopColor: themes.light.colors.border,
  },
});
