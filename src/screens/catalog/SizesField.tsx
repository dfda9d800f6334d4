import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form';
import { ChipGroup } from '../../components/ui';
import type { PpeItemControl } from './ppeItemSchema';

const SIZE_PRESETS = ['clothing', 'gloves', 'footwear'] as const;

export function SizesField({ control }: { control: PpeItemControl }) {
  const { t } = useTranslation('catalog');
  const { field } = useController({ control, name: 'sizes' });
  return (
    <>
      <FormTextField
        control={control}
        name="sizes"
        label={t('fields.sizes')}
        optional
        placeholder={t('form.sizesPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChipGroup
        accessibilityLabel={t('form.sizePresetsLabel')}
        options={SIZE_PRESETS.map(preset => ({
          value: t(`form.sizePresets.${preset}.sizes`),
          label: t(`form.sizePresets.${preset}.label`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
