import type { PpeCategory } from '../../domain/types';
import type { IconName } from '../ui';

export const CATEGORY_ICONS: Record<PpeCategory, IconName> = {
  head: 'hard-hat',
  eyes: 'safety-goggles',
  hearing: 'ear-hearing',
  respiratory: 'face-mask',
  hands: 'hand-back-right',
  feet: 'shoe-cleat',
  body: 'tshirt-crew',
  fall: 'carabiner',
  other: 'shield-outline',
};
