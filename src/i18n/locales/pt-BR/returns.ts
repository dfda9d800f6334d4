import type { returns as english } from '../en/returns';

export const returns: typeof english = {
  nothingInUse: 'Este funcionário não tem EPI em uso',
  lineClosed: 'Este item não está mais em uso',
  inUseSince: '{{quantity, number}} em uso desde {{date}}',
  reason: 'Motivo',
  picker: {
    replacement: 'O que será trocado?',
    return: 'O que será devolvido?',
    selectAll: 'Selecionar todos',
    selectNone: 'Limpar seleção',
    continue_zero: 'Continuar',
    continue_one: 'Continuar com {{count, number}} item',
    continue_other: 'Continuar com {{count, number}} itens',
  },
  replacement: {
    title_one: 'Trocar {{item}}',
    title_other: 'Trocar {{count, number}} itens',
    quantity: 'Quantidade a trocar',
    condition: 'Estado do item antigo',
    newItem: 'Novo item',
    changeItem: 'Alterar item',
  },
  return: {
    title_one: 'Devolver {{item}}',
    title_other: 'Devolver {{count, number}} itens',
    quantity: 'Quantidade a devolver',
    condition: 'Estado',
    date: 'Data da devolução',
    save_one: 'Salvar devolução',
    save_other: 'Salvar {{count, number}} devoluções',
    saved_one: 'Devolução salva',
    saved_other: '{{count, number}} devoluções salvas',
  },
};
