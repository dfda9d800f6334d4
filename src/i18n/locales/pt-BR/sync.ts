import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  banner: { offline: 'Offline', dataFrom: 'mostrando dados de {{time}}' },
  firstLoad: {
    title: 'Não foi possível carregar esta unidade',
    offline: 'Conecte-se uma vez para baixá-la. Depois ela também funciona offline.',
  },
};
