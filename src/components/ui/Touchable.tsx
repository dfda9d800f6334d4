import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, opacities } from '../../styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `opacity` suits a self-contained control; `highlight` suits a row inside a card. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's pressed feedback. The default `role` is `button`. */
export function Touchable({ feedback = 'opacity', style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  opacity: { opacity: opacities.pressed },
  highlight: { backgroundColor: colors.neutralTint },
}));
