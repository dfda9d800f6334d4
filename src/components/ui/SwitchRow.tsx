import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../styles';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  leading?: ReactElement;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a CardGroup with the platform's switch. */
export function SwitchRow({
  leading,
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      feedback="highlight"
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      {/* The whole row is the control; the Switch only displays the value. */}
      <View aria-hidden style={styles.content}>
        <ListRow
          leading={leading}
          title={label}
          subtitle={description}
          trailing={
            <Switch
              value={value}
              disabled={disabled}
              trackColor={{ false: colors.switchTrack, true: colors.primary }}
              thumbColor={colors.switchThumb}
            />
          }
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });
