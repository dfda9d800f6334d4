import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../styles';
import type { Option } from './Field';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

export interface SelectOption<Value extends string> extends Option<Value> {
  description?: string;
  icon?: IconName;
}

interface OptionListProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A single choice for the content of a Sheet, with a search field when the list is long. */
export function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const queryWords = normalizeText(query).split(/\s+/);
  const matches = options.filter(option => {
    const text = normalizeText(`${option.label} ${option.description ?? ''}`);
    return queryWords.every(word => text.includes(word));
  });

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchField value={query} onChangeText={setQuery} placeholder={t('actions.search')} />
      )}
      <View role="radiogroup">
        {matches.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            feedback="highlight"
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            {option.icon && <IconTile icon={option.icon} />}
            <View style={styles.texts}>
              <Text weight={option.value === value ? 'semibold' : 'regular'}>{option.label}</Text>
              {option.description ? (
                <Text variant="secondary" color="textSecondary">
                  {option.description}
                </Text>
              ) : null}
            </View>
            {option.value === value && <Icon name="check" color="primary" />}
          </Touchable>
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('field.noOptions')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});
