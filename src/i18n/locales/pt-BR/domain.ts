import type { domain as english } from '../en/domain';

export const domain: typeof english = {
  employeeStatus: { active: 'Ativo', on_leave: 'Afastado', terminated: 'Desligado' },
  category: {
    head: 'Cabeça',
    eyes: 'Olhos e face',
    hearing: 'Auditiva',
    respiratory: 'Respiratória',
    hands: 'Mãos',
    feet: 'Pés',
    body: 'Corpo',
    fall: 'Contra quedas',
    other: 'Outros',
  },
  returnReason: {
    worn: 'Desgaste',
    damaged: 'Dano',
    lost: 'Extravio',
    expired: 'Vencimento',
    termination: 'Desligamento',
  },
  condition: { good: 'Bom', worn: 'Desgastado', unusable: 'Inutilizável' },
  confirmState: {
    pending: 'Pendente',
    confirmed: 'Confirmada',
    disputed: 'Contestada',
    not_required: 'Registro anterior',
  },
  confirmMethod: { online: 'Online', onsite: 'Presencial', prior_record: 'Registro anterior' },
  lineState: { in_use: 'Em uso', returned: 'Devolvido', replaced: 'Trocado' },
  role: { admin: 'Administrador', technician: 'Técnico de segurança', employee: 'Funcionário' },
  due: {
    today: 'Vence hoje',
    overdueDays_one: 'Vencido há {{count, number}} dia',
    overdueDays_other: 'Vencido há {{count, number}} dias',
    overdueMonths_one: 'Vencido há {{count, number}} mês',
    overdueMonths_other: 'Vencido há {{count, number}} meses',
    inDays_one: 'Em {{count, number}} dia',
    inDays_other: 'Em {{count, number}} dias',
    inMonths_one: 'Em {{count, number}} mês',
    inMonths_other: 'Em {{count, number}} meses',
  },
};
