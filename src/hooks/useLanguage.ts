import type { Locale } from '../domain/types';
import { useServices } from '../services/ServicesContext';
import { selectLanguage, useAppSelector } from '../store';

/** Returns the language of the app: the user's preference, or by default the device's. */
export function useLanguage(): Locale {
  const { deviceInfo } = useServices();
  return useAppSelector(state => selectLanguage(state, deviceInfo.getLanguageTag()));
}
