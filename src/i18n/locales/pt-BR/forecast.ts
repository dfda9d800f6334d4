import type { forecast as english } from '../en/forecast';

export const forecast: typeof english = {
  title: 'Previsão',
  menuDetail: 'O que comprar para os próximos 90 dias',
  period: 'Período',
  periodDays: '{{period}} dias',
  neededBy: 'necessário até {{date}}',
  unitCount_one: '{{count, number}} peça',
  unitCount_other: '{{count, number}} peças',
  quantities: {
    overdue_one: '{{count, number}} vencida',
    overdue_other: '{{count, number}} vencidas',
    due_one: '{{count, number}} a vencer',
    due_other: '{{count, number}} a vencer',
    kitGap_one: '{{count, number}} em falta',
    kitGap_other: '{{count, number}} em falta',
  },
  legend: { overdue: 'Vencidas', due: 'A vencer', kitGap: 'Em falta nos kits' },
  chartTitle: 'Maior demanda',
  listTitle: 'Por item e tamanho',
  sizeQuantity: 'Tam. {{size}} × {{quantity, number}}',
  unknownSize: 'não informado',
  method:
    'O EPI em uso conta a cada vez que venceria se trocado no prazo: uma luva de 30 dias conta três vezes em 90 dias. O EPI vencido é considerado trocado hoje. O que falta nos kits é considerado entregue hoje.',
  share: 'Compartilhar planilha',
  shareOffline: 'Conecte-se para compartilhar',
  fileTitle: 'Previsão de EPI {{date}} {{unitName}}',
  empty: {
    title: 'Nada a comprar',
    message: 'Nenhum EPI está vencido, em falta nos kits ou vence nos próximos {{period}} dias.',
  },
  loadFailed: 'Não foi possível carregar a previsão',
  notCached: 'Abra-a uma vez com conexão e ela fica disponível offline.',
  calculatedOn: 'Calculada em {{date}}',
  refreshFailed: 'Não foi possível atualizar a previsão.',
};
