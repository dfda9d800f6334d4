import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors, sizes } from '../../styles';

export function Logo() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('appName')}>
      <Svg width={sizes.logo} height={sizes.logo} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={18} fill={fixedColors.logoBackground} />
        <Path d="M16.5 45a19.5 20.5 0 0 1 39 0z" fill={fixedColors.accent} />
        <Rect x={30.5} y={21} width={11} height={10} rx={3} fill={fixedColors.accent} />
        <Rect x={12} y={46.5} width={48} height={6} rx={3} fill={fixedColors.logoBrim} />
        <Path
          d="M29 36.5l5 5 9.5-10"
          fill="none"
          stroke={fixedColors.signatureInk}
          strokeWidth={3.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
