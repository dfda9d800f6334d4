import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  borderWidths,
  createThemedStyles,
  opacities,
  radius,
  sizes,
  spacing,
  typography,
} from '../../styles';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';
import { Touchable } from './Touchable';

const MAX_DIGIT_COUNT = 4;

export interface StepperProps extends Pick<TextInputProps, 'ref' | 'testID'> {
  /** The input's accessible name; the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  /** NaN represents an empty input. */
  value: number;
  /** A typed value is not clamped, so that validation can report it. */
  onChange: (value: number) => void;
  /** Lower limit of the buttons. */
  min: number;
  /** Upper limit of the buttons. */
  max: number;
  /** Marks the border. The caller renders the message with FieldError, where it has the width. */
  invalid?: boolean;
  /** Replaces the decrease button while `value` is `min`. */
  removeAction?: { label: string; onPress: () => void };
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  removeAction,
  ...inputProps
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { fontScale } = useWindowDimensions();
  const isEmpty = Number.isNaN(value);

  function renderButton(step: 1 | -1) {
    const isDisabled = step > 0 ? value >= max : value <= min;
    return (
      <Touchable
        aria-label={t(step > 0 ? 'field.increase' : 'field.decrease', { label })}
        disabled={isDisabled}
        onPress={() => onChange(isEmpty ? min : Math.min(Math.max(value + step, min), max))}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        <Icon name={step > 0 ? 'plus' : 'minus'} color="primary" />
      </Touchable>
    );
  }

  return (
    <View style={[styles.stepper, invalid && fieldStyles.invalid]}>
      {removeAction && value === min ? (
        <Touchable
          aria-label={removeAction.label}
          onPress={removeAction.onPress}
          style={styles.button}
        >
          <Icon name="trash-can-outline" color="textSecondary" />
        </Touchable>
      ) : (
        renderButton(-1)
      )}
      <TextInput
        {...inputProps}
        aria-label={label}
        value={isEmpty ? '' : String(value)}
        onChangeText={text => onChange(Number.parseInt(text.replace(/\D/g, ''), 10))}
        inputMode="numeric"
        maxLength={MAX_DIGIT_COUNT}
        selectTextOnFocus
        style={[styles.input, { width: sizes.stepperInput * fontScale }]}
      />
      {renderButton(1)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  button: {
    zIndex: 1,
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
  // The input extends under the empty inner edge of each button to keep the control narrow.
  input: {
    marginHorizontal: -spacing.xs,
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    color: colors.text,
  },
}));
