import type { coverage as english } from '../en/coverage';

export const coverage: typeof english = {
  invitation: {
    title: 'Veja quem está desprotegido',
    message: 'Defina um kit com os EPIs exigidos para cada cargo.',
    messageWithoutPermission: 'Peça a um administrador para definir os EPIs de cada cargo.',
  },
  card: {
    title_one: '{{equippedCount, number}} de {{count, number}} equipado',
    title_other: '{{equippedCount, number}} de {{count, number}} equipados',
    unequipped_one: '{{count, number}} com EPI em falta ou vencido',
    unequipped_other: '{{count, number}} com EPI em falta ou vencido',
    withoutKit_one: '{{count, number}} sem kit',
    withoutKit_other: '{{count, number}} sem kit',
    complete: 'Nada em falta ou vencido',
  },
  list: {
    title: 'O que falta para quem',
    filter: 'Cobertura',
    unequipped: {
      label: 'Em falta ou vencido {{total, number}}',
      emptyTitle: 'Nada em falta ou vencido',
      emptyMessage: 'Todos os funcionários ativos com kit estão equipados.',
    },
    no_kit: {
      label: 'Sem kit {{total, number}}',
      emptyTitle: 'Todos têm kit',
      emptyMessage: 'O cargo de cada funcionário ativo pertence a um kit.',
    },
    missing_one: 'Falta:',
    missing_other: 'Faltam:',
    overdue_one: 'Vencido:',
    overdue_other: 'Vencidos:',
    deliver: 'Entregar EPI para {{name}}',
    noKitNotice: 'Os cargos deles estão sem kit, por isso não contam como equipados.',
    openKits: 'Definir kits',
  },
  file: {
    title: 'Em falta no kit',
    missing: 'Em falta',
  },
};
