import type { Locale, PpeItem, PpeItemInput } from '../../src/domain/types';
import type { ApiClient } from './ApiClient';
import { getCalendarDate } from './dates';

interface ItemTemplate extends Omit<PpeItemInput, 'name' | 'certificateExpiry'> {
  names: Record<Locale, string>;
  certificateDaysLeft?: number;
  usualQuantity?: number;
}

const GLOVE_SIZES = ['7', '8', '9', '10', '11'];
const BOOT_SIZES = ['36', '37', '38', '39', '40', '41', '42', '43', '44'];
const CLOTHING_SIZES = ['S', 'M', 'L', 'XL'];

// prettier-ignore
const itemTemplates = {
  hardHat: { names: { en: 'Hard hat', 'pt-BR': 'Capacete' }, category: 'head', certificateNo: '31469', certificateDaysLeft: 820, replaceIntervalDays: 365, manufacturer: 'Protecta' },
  goggles: { names: { en: 'Safety goggles', 'pt-BR': 'Óculos de segurança' }, category: 'eyes', certificateNo: '34082', certificateDaysLeft: 12, replaceIntervalDays: 180, manufacturer: 'Visolux' },
  weldingMask: { names: { en: 'Welding mask', 'pt-BR': 'Máscara de solda' }, category: 'eyes', certificateNo: '27617', certificateDaysLeft: 610, replaceIntervalDays: 730, manufacturer: 'Visolux' },
  faceShield: { names: { en: 'Face shield', 'pt-BR': 'Protetor facial' }, category: 'eyes', certificateNo: '15019', certificateDaysLeft: 455, replaceIntervalDays: 365, manufacturer: 'Visolux' },
  earPlugs: { names: { en: 'Ear plugs', 'pt-BR': 'Protetor auricular' }, category: 'hearing', certificateNo: '5745', certificateDaysLeft: 390, replaceIntervalDays: 120, alertLeadDays: 7, disposable: true, usualQuantity: 4, manufacturer: 'Sonora' },
  earMuffs: { names: { en: 'Ear muffs', 'pt-BR': 'Abafador de ruído' }, category: 'hearing', certificateNo: '14235', certificateDaysLeft: 960, replaceIntervalDays: 365, manufacturer: 'Sonora' },
  respirator: { names: { en: 'Respirator', 'pt-BR': 'Respirador semifacial' }, category: 'respiratory', certificateNo: '4115', certificateDaysLeft: 275, replaceIntervalDays: 180, sizes: ['S', 'M', 'L'], manufacturer: 'Aerofil' },
  nitrileGloves: { names: { en: 'Nitrile gloves', 'pt-BR': 'Luva nitrílica' }, category: 'hands', certificateNo: '41207', certificateDaysLeft: 535, replaceIntervalDays: 30, alertLeadDays: 7, sizes: GLOVE_SIZES, usualQuantity: 2, manufacturer: 'Manoflex' },
  cutGloves: { names: { en: 'Cut gloves', 'pt-BR': 'Luva anticorte' }, category: 'hands', certificateNo: '38810', certificateDaysLeft: 700, replaceIntervalDays: 120, alertLeadDays: 10, sizes: GLOVE_SIZES, usualQuantity: 2, manufacturer: 'Manoflex' },
  insulatingGloves: { names: { en: 'Insulating gloves', 'pt-BR': 'Luva isolante' }, category: 'hands', certificateNo: '29773', certificateDaysLeft: 480, replaceIntervalDays: 180, sizes: GLOVE_SIZES, manufacturer: 'Voltex' },
  boots: { names: { en: 'Safety boots', 'pt-BR': 'Botina de segurança' }, category: 'feet', certificateNo: '42631', certificateDaysLeft: 1100, replaceIntervalDays: 365, sizes: BOOT_SIZES, manufacturer: 'Passo Firme' },
  apron: { names: { en: 'Leather apron', 'pt-BR': 'Avental de raspa' }, category: 'body', certificateNo: '13989', certificateDaysLeft: 205, replaceIntervalDays: 365, manufacturer: 'Couroseg' },
  vest: { names: { en: 'High-visibility vest', 'pt-BR': 'Colete refletivo' }, category: 'body', certificateNo: '', sizes: CLOTHING_SIZES },
  harness: { names: { en: 'Harness', 'pt-BR': 'Cinto paraquedista' }, category: 'fall', certificateNo: '35509', certificateDaysLeft: 880, replaceIntervalDays: 365, manufacturer: 'Altura' },
  latexGloves: { names: { en: 'Latex gloves', 'pt-BR': 'Luva de látex' }, category: 'hands', certificateNo: '9567', certificateDaysLeft: -140, replaceIntervalDays: 15, archived: true },
} satisfies Record<string, ItemTemplate>;

export type ItemKey = keyof typeof itemTemplates;
export type SeededItem = PpeItem & { usualQuantity: number };
export type SeededCatalog = Record<ItemKey, SeededItem>;

export async function seedCatalog(companyApi: ApiClient, locale: Locale): Promise<SeededCatalog> {
  const entries = await Promise.all(
    Object.entries<ItemTemplate>(itemTemplates).map(async ([key, template]) => {
      const { names, certificateDaysLeft, usualQuantity = 1, ...fields } = template;
      const item = await companyApi.post<PpeItem>('/ppe-items', {
        ...fields,
        name: names[locale],
        certificateExpiry: certificateDaysLeft ? getCalendarDate(certificateDaysLeft) : null,
      });
      return [key, { ...item, usualQuantity }];
    }),
  );
  return Object.fromEntries(entries);
}
