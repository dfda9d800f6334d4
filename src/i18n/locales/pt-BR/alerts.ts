import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Alertas',
  urgencyFilter: 'Urgência',
  filters: { all: 'Todos', overdue: 'Vencidos', upcoming: 'A vencer' },
  filterWithCount: '{{label}} {{total, number}}',
  certificates: 'Validade do CA',
  documents: 'Validade dos documentos',
  replacements: 'Trocas a fazer',
  certificateNo: 'CA {{certificateNo}}',
  inUse: '{{total, number}} em uso',
  notReturned: 'Não devolvido',
  replace: 'Trocar {{itemName}} de {{employeeName}}',
  return: 'Devolver {{itemName}} de {{employeeName}}',
  loadFailed: 'Não foi possível carregar os alertas',
  loadFailedMessage: 'Confira sua conexão e tente de novo.',
  incomplete: 'Alguns alertas podem estar faltando',
  empty: {
    title: 'Nenhum alerta',
    all: 'As trocas e os CAs aparecem aqui antes de vencer.',
    overdue: 'Nada está vencido.',
    upcoming: 'Nada vence em breve.',
    archived: 'Uma empresa arquivada não gera alertas.',
  },
};
