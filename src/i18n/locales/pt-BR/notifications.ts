import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificações',
  channelName: 'Entregas e alertas',
  openWithUnread_one: 'Notificações, {{count}} não lida',
  openWithUnread_other: 'Notificações, {{count}} não lidas',
  unread: 'Não lida',
  markAllRead: 'Marcar todas como lidas',
  today: 'Hoje',
  earlier: 'Anteriores',
  titles: {
    delivery_pending: 'EPI para confirmar',
    delivery_reminder: 'Lembrete: EPI para confirmar',
    delivery_confirmed: 'Entrega confirmada',
    delivery_disputed: 'Problema relatado',
    alert_summary: 'EPIs precisam de atenção',
  },
  bodies: {
    delivery_pending: 'Confira os itens e confirme o recebimento.',
    delivery_reminder: 'Uma entrega ainda aguarda a sua confirmação.',
    delivery_confirmed: '{{name}} confirmou o recebimento.',
    delivery_disputed: '{{name}} relatou um problema em uma entrega.',
  },
  unknownEmployee: 'Um funcionário',
  newAlerts_one: '{{count}} novo alerta',
  newAlerts_other: '{{count}} novos alertas',
  overdueAlerts_one: '{{count}} alerta venceu',
  overdueAlerts_other: '{{count}} alertas venceram',
  reminder: {
    title: 'Troca de EPI hoje',
    body_one: '{{count}} item precisa ser trocado.',
    body_other: '{{count}} itens precisam ser trocados.',
  },
  empty: {
    title: 'Nenhuma notificação',
    message: 'Avisos sobre entregas e EPIs que precisam de atenção aparecem aqui.',
  },
  loadFailed: 'Não foi possível carregar as notificações',
  loadFailedMessage: 'Verifique a conexão e tente de novo.',
  incomplete: 'Esta lista pode estar desatualizada.',
  banner: {
    undetermined: 'Receba um aviso quando um EPI precisar de atenção.',
    denied: 'As notificações estão desativadas. Ative-as para não perder prazos.',
  },
  actions: { undetermined: 'Ativar', denied: 'Abrir ajustes' },
  permission: { granted: 'Ativadas', denied: 'Desativadas', undetermined: 'Desativadas' },
  permissionHints: {
    granted: 'Entregas, alertas e lembretes',
    denied: 'Ative nos ajustes do celular',
    undetermined: 'Toque para ativar',
  },
};
