import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  email: 'E-mail',
  password: 'Senha',
  signIn: {
    title: 'Entre no Gearproof',
    subtitle: 'Cada entrega de EPI, assinada e na ficha.',
    submit: 'Entrar',
    newHere: 'Primeira vez aqui?',
    createAccount: 'Criar uma conta',
    sessionExpired: 'Sua sessão expirou. Entre novamente para continuar.',
  },
  emailStep: {
    title: 'Crie sua conta',
    subtitle: 'Vamos enviar um código de 6 dígitos para confirmar seu e-mail.',
    email: 'E-mail de trabalho',
    submit: 'Enviar código',
  },
  registration: {
    title: 'Confira seu e-mail',
    subtitle: 'Enviamos um código para {{email}}. Ele vale por 15 minutos.',
    code: 'Código',
    resend: 'Reenviar código',
    codeResent: 'Enviamos um novo código',
    changeEmail: 'Alterar e-mail',
    name: 'Seu nome',
    password: 'Crie uma senha',
    passwordHint: 'Pelo menos {{limit}} caracteres',
    submit: 'Criar conta',
  },
  errors: {
    emailRequired: 'Informe seu e-mail',
    emailInvalid: 'Informe um e-mail como nome@empresa.com.br',
    passwordRequired: 'Informe sua senha',
    passwordTooShort: 'Use pelo menos {{limit}} caracteres',
    codeIncomplete: 'Informe os 6 dígitos do e-mail',
    nameRequired: 'Informe seu nome',
  },
};
