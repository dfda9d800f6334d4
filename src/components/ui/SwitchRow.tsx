import { Switch } from 'react-native';
import { useTheme } from '../../styles';
import { ListRow } from './ListRow';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a CardGroup with the platform's switch. */
export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      onPress={disabled ? undefined : () => onChange(!value)}
      trailingAction={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.switchTrack, true: colors.primary }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
