/** Each language is named in itself, so the labels are not translated. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'pt-BR', label: 'Português' },
] as const;
