import type { myPpe as english } from '../en/myPpe';

export const myPpe: typeof english = {
  tabs: { myPpe: 'Meus EPIs', history: 'Histórico', settings: 'Configurações' },
  empty: {
    title: 'Nenhum EPI em uso',
    message: 'Quando você receber um EPI de {{name}}, ele aparece aqui para você confirmar.',
  },
  loadError: {
    title: 'Não foi possível carregar',
    offline: 'Conecte-se uma vez para baixar. Depois, abre também sem internet.',
  },
  pending: {
    title: 'Você recebeu estes EPIs?',
    deliveredToday: 'Entregues hoje por {{name}}',
    deliveredOn: 'Entregues em {{date}} por {{name}}',
    revised: 'Esta entrega foi alterada. Confira os itens novamente.',
    quantity: '{{quantity, number}} ×',
    itemWithSize: '{{itemName}}, tam. {{size}}',
    confirm: 'Confirmar recebimento',
    confirmed: 'Recebimento confirmado',
    offline: 'É preciso ter conexão para confirmar ou relatar um problema.',
    recordedBySelf:
      'Você registrou esta entrega e não pode confirmá-la aqui. Assine no celular de um colega.',
    archivedCompany: 'Esta empresa está arquivada, e suas entregas não podem ser confirmadas.',
  },
  dispute: {
    action: 'Relatar problema',
    explanation: 'O técnico de segurança vai ler seu relato e corrigir a entrega.',
    note: 'Qual é o problema?',
    placeholder: 'Por exemplo: a botina ficou pequena',
    noteRequired: 'Diga qual é o problema desta entrega',
    submit: 'Enviar relato',
    sent: 'Problema relatado',
  },
  disputed: { title: 'Problemas que você relatou', waiting: 'Aguardando o técnico' },
};
