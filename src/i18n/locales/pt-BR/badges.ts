import type { badges as english } from '../en/badges';

export const badges: typeof english = {
  scan: 'Ler crachá',
  instruction: 'Aponte para o código de barras ou QR.',
  torchOn: 'Ligar lanterna',
  torchOff: 'Desligar lanterna',
  searchByName: 'Buscar pelo nome',
  unknown: {
    title: 'Código “{{code}}” desconhecido',
    inUnit: 'Ninguém em {{unitName}} tem esse código. Busque pelo nome e inclua-o no cadastro.',
    inCompany: 'Nenhum funcionário tem esse código. Busque pelo nome e inclua-o no cadastro.',
  },
  camera: {
    denied: {
      title: 'Permita o uso da câmera',
      message: 'A câmera só lê o código do crachá. Nenhuma foto é salva.',
      action: 'Permitir câmera',
    },
    blocked: {
      title: 'O acesso à câmera está desativado',
      message: 'Para ler crachás, ative a câmera para o Gearproof nas configurações do celular.',
      action: 'Abrir configurações',
    },
    unavailable: {
      title: 'A câmera não abriu',
      message: 'Feche outros apps que estejam usando a câmera e tente de novo.',
      action: 'Tentar de novo',
    },
  },
  field: {
    label: 'Código do crachá',
    hint: 'Só é necessário se o código do crachá for diferente da matrícula.',
  },
};
