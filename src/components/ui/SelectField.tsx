import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import type { IconName } from './Icon';
import { OptionList, type SelectOption } from './OptionList';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  icon,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={selectedOption?.icon ?? icon}
        valueText={selectedOption?.label}
        placeholder={placeholder ?? t('field.selectPlaceholder')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <OptionList
          options={options}
          value={value}
          onChange={selectedValue => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </Sheet>
    </>
  );
}
