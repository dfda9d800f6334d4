import type { Locale } from '../../src/domain/types';
import type { ItemKey } from './catalog';

export interface Job {
  titles: Record<Locale, string>;
  itemKeys: ItemKey[];
  /** Relative share of the workforce. */
  weight: number;
}

// prettier-ignore
export const jobs = {
  welder: { titles: { en: 'Welder', 'pt-BR': 'Soldador' }, itemKeys: ['weldingMask', 'apron', 'cutGloves', 'boots'], weight: 5 },
  machinist: { titles: { en: 'Machinist', 'pt-BR': 'Torneiro mecânico' }, itemKeys: ['goggles', 'earPlugs', 'boots'], weight: 5 },
  assembler: { titles: { en: 'Assembler', 'pt-BR': 'Montador' }, itemKeys: ['hardHat', 'goggles', 'cutGloves', 'boots'], weight: 6 },
  painter: { titles: { en: 'Painter', 'pt-BR': 'Pintor' }, itemKeys: ['respirator', 'nitrileGloves', 'goggles'], weight: 2 },
  electrician: { titles: { en: 'Electrician', 'pt-BR': 'Eletricista' }, itemKeys: ['insulatingGloves', 'boots', 'earPlugs'], weight: 2 },
  forkliftOperator: { titles: { en: 'Forklift operator', 'pt-BR': 'Operador de empilhadeira' }, itemKeys: ['hardHat', 'vest', 'boots'], weight: 3 },
  maintenanceTechnician: { titles: { en: 'Maintenance technician', 'pt-BR': 'Mecânico de manutenção' }, itemKeys: ['hardHat', 'harness', 'earMuffs', 'boots'], weight: 2 },
  qualityInspector: { titles: { en: 'Quality inspector', 'pt-BR': 'Inspetor de qualidade' }, itemKeys: ['hardHat', 'goggles'], weight: 2 },
} satisfies Record<string, Job>;
