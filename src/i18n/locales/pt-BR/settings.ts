import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Configurações',
  alerts: 'Alertas',
  device: 'Neste celular',
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
  version: 'Gearproof {{version}}',
  more: {
    ppe: 'EPI',
    compliance: 'Conformidade',
    company: 'Empresa',
    archived: 'Arquivada',
    switchScope: 'Trocar de empresa ou unidade',
    editCompanyDetail: 'Nome, CNPJ e unidades',
    app: 'Conta e aplicativo',
    settingsDetail: 'Alertas, idioma, tema, sair',
  },
  leadDays: {
    title: 'Antecedência dos alertas',
    scope: 'Para toda a {{name}}',
    readOnly: 'Definida pelo administrador',
    explanation:
      'Quanto tempo antes da troca ou do vencimento do CA a {{name}} recebe um alerta. Cada item do catálogo pode ter seu próprio prazo.',
    field: 'Dias de antecedência',
    saved: 'Antecedência salva',
  },
  digest: {
    title: 'Resumo diário por e-mail',
    description: 'Um e-mail para todas as suas empresas, só quando há novidades',
  },
  days: {
    suffix: 'dias',
    presets: 'Valores comuns para {{label}}',
    outOfRange: 'Informe um número inteiro de {{min, number}} a {{max, number}}',
    count_zero: '0 dias',
    count_one: '{{count, number}} dia',
    count_other: '{{count, number}} dias',
  },
  signOut: {
    action: 'Sair',
    confirm: 'Sair mesmo assim',
    unsentTitle_one: '{{count, number}} registro não foi enviado',
    unsentTitle_other: '{{count, number}} registros não foram enviados',
    unsentMessage:
      'Os registros não enviados ficam neste celular, e sua equipe só os verá quando você entrar aqui novamente.',
  },
};
