import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  switchScope: 'Trocar de empresa ou unidade: {{scope}}',
  openSettings: 'Conta e configurações',
  archived: { title: 'Arquivada', message: 'esta empresa é somente leitura' },
  counts: {
    active: 'Funcionários ativos',
    pending: 'Entregas a confirmar',
    dueWithin30Days: 'Vencem em 30 dias',
    overdue: 'Vencidos',
  },
  deliver: 'Entregar EPI',
  addEmployee: 'Funcionário',
  attention: {
    title: 'Precisa de atenção',
    quote: '“{{note}}”',
    emptyTitle: 'Nada precisa de atenção',
    emptyMessage: 'Nada vencido nem contestado.',
  },
  dueLines: {
    dueWithin30Days: {
      title: 'Nada vence em 30 dias',
      message: 'Os EPIs aparecem aqui 30 dias antes da data de troca.',
    },
    overdue: { title: 'Nada está vencido', message: 'Nenhum EPI em uso passou da data de troca.' },
  },
};
