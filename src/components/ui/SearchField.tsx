import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, sizes } from '../../styles';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (query: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  /** A plain IconButton. */
  trailingAction?: ReactNode;
  autoFocus?: boolean;
  testID?: string;
}

export function SearchField({ trailingAction, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon name="magnify" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={fieldStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('field.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailingAction}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { minHeight: sizes.searchField, borderColor: colors.border },
}));
