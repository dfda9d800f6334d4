import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useImperativeHandle, useRef, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';
import { useTheme } from '../../styles';
import { IsInsideSheetContext } from './Sheet';

/** The part of the native input that callers use to move the focus. */
export interface TextInputHandle {
  focus: () => void;
  blur: () => void;
}

export interface TextInputProps extends NativeProps {
  ref?: Ref<TextInputHandle>;
}

/** An unstyled input that, inside a Sheet, makes the sheet follow the keyboard. */
export function TextInput({ ref, ...props }: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : NativeTextInput;
  const input = useRef<TextInputHandle | null | undefined>(null);
  useImperativeHandle(
    ref,
    () => ({ focus: () => input.current?.focus(), blur: () => input.current?.blur() }),
    [],
  );
  return (
    <Input
      ref={(instance: TextInputHandle | null | undefined) => {
        input.current = instance;
      }}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      {...props}
    />
  );
}
