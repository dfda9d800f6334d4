import { StyleSheet, View } from 'react-native';
import { radius, sizes, useTheme, type Tone } from '../../styles';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
