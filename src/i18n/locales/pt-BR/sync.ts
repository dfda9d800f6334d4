import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  banner: {
    offline: 'Offline',
    dataFrom: 'mostrando dados de {{time}}',
    serverUnavailable: 'Servidor indisponível',
    failed_one: '{{count}} registro falhou',
    failed_other: '{{count}} registros falharam',
    waiting_one: '{{count}} aguardando envio',
    waiting_other: '{{count}} aguardando envio',
  },
  firstLoad: {
    title: 'Não foi possível carregar esta unidade',
    offline: 'Conecte-se uma vez para baixá-la. Depois ela também funciona offline.',
  },
  connectionRequired: {
    title: 'Isto precisa de conexão',
    message:
      'Você está offline. Entregas, devoluções e novos cadastros de funcionários continuam funcionando.',
  },
  registrationNoTaken: 'Esta matrícula já está em uso',
  queue: {
    title: 'Aguardando envio',
    failedSection: 'Com falha',
    queuedSection: 'Na fila',
    queuedOrder: 'Enviados nesta ordem',
    offlineNote:
      'Estes registros estão salvos neste celular e serão enviados quando a conexão voltar.',
    onlineNote: 'Estes registros estão salvos neste celular e estão sendo enviados.',
    emptyTitle: 'Tudo foi enviado',
    emptyMessage: 'O que você registra sem sinal aguarda aqui e é enviado automaticamente.',
    otherCompany: 'Outra empresa',
  },
  entry: {
    delivery: 'Entrega para {{name}}',
    replacement: 'Troca para {{name}}',
    return: 'Devolução de {{name}}',
    signature: 'Assinatura de {{name}}',
    employee: 'Cadastro de {{name}}',
    itemCount_one: '{{count}} item',
    itemCount_other: '{{count}} itens',
    signed: 'assinada',
  },
  actions: {
    retry: 'Reenviar',
    edit: 'Editar',
    discard: 'Descartar',
    recordBeforeTermination: 'Registrar como entregue antes do desligamento',
  },
  editUnavailable: {
    otherCompany: 'Mude para a empresa deste registro para editá-lo.',
    employeeMissing: 'Este funcionário não está na unidade selecionada ou não foi salvo.',
    lineClosed: 'Este item não está mais em uso, então não há o que devolver.',
  },
  discard: {
    title: 'Descartar este registro?',
    message: '“{{title}}” não foi salvo no servidor e será apagado deste celular.',
    signed: '{{name}} assinou. A assinatura será perdida para sempre.',
    dependents: 'Estes registros não podem ser enviados sem ele:',
    moreDependents: 'e mais {{count}}',
    keep: 'Manter',
    done: 'Registro descartado',
  },
  failureToast_one: 'Não enviado: {{title}}',
  failureToast_other: '{{count}} registros não foram enviados',
};
