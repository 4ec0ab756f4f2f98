import type { Role } from '../schemas/teams.js';

export interface InvitationDetails {
  inviterName: string;
  organizationName: string;
  email: string;
  role: Role;
  facilityNames: string[];
}

export interface PromotionDetails {
  predecessorName: string;
  organizationName: string;
}

interface Translation {
  languageTag: string;
  formatCodeSubject(code: string): string;
  codeIntroduction: string;
  formatCodeExpiry(minutes: number): string;
  codeFooter: string;
  formatInvitationSubject(details: InvitationDetails): string;
  formatInvitation(details: InvitationDetails, roleName: string): string;
  formatFacilities(facilityList: string): string;
  formatAppSteps(details: InvitationDetails): string;
  formatPanelSteps(details: InvitationDetails): string;
  invitationFooter: string;
  roleNames: Record<Role, string>;
  formatPromotionSubject(details: PromotionDetails): string;
  formatPromotion(details: PromotionDetails): string;
  promotionSteps: string;
}

/** E-mail texts by primary language subtag. Spanish and Portuguese are model-written. */
export const TRANSLATIONS = {
  en: {
    languageTag: 'en',
    formatCodeSubject: (code) => `${code} is your Dutybook code`,
    codeIntroduction: 'Enter this code in Dutybook to continue:',
    formatCodeExpiry: (minutes) => `It works once and expires in ${minutes} minutes.`,
    codeFooter: 'If you did not ask for it, you can ignore this e-mail. Do not share the code.',
    formatInvitationSubject: ({ organizationName }) => `Join ${organizationName} on Dutybook`,
    formatInvitation: ({ inviterName, organizationName }, roleName) =>
      `${inviterName} added you to ${organizationName} as a ${roleName}.`,
    formatFacilities: (facilityList) => `You have access to ${facilityList}.`,
    formatAppSteps: ({ email }) =>
      `Open the Dutybook app, choose “Sign in” and enter ${email}. We will e-mail you a code; there is no password.`,
    formatPanelSteps: ({ inviterName, email }) =>
      `Your access is through the web panel. Ask ${inviterName} for its address and sign in with ${email}.`,
    invitationFooter: 'If you were not expecting this, you can ignore this e-mail.',
    roleNames: { guard: 'guard', supervisor: 'supervisor', client: 'client' },
    formatPromotionSubject: ({ organizationName }) =>
      `You now supervise ${organizationName} on Dutybook`,
    formatPromotion: ({ predecessorName, organizationName }) =>
      `${predecessorName} deleted their account and named you supervisor of ${organizationName}.`,
    promotionSteps:
      'Open More in the Dutybook app to manage facilities, checkpoints, members and the subscription.',
  },
  es: {
    languageTag: 'es',
    formatCodeSubject: (code) => `${code} es tu código de Dutybook`,
    codeIntroduction: 'Escribe este código en Dutybook para continuar:',
    formatCodeExpiry: (minutes) => `Sirve una sola vez y vence en ${minutes} minutos.`,
    codeFooter: 'Si no lo pediste, puedes ignorar este correo. No compartas el código.',
    formatInvitationSubject: ({ organizationName }) => `Únete a ${organizationName} en Dutybook`,
    formatInvitation: ({ inviterName, organizationName }, roleName) =>
      `${inviterName} te agregó a ${organizationName} como ${roleName}.`,
    formatFacilities: (facilityList) => `Tienes acceso a ${facilityList}.`,
    formatAppSteps: ({ email }) =>
      `Abre la app Dutybook, elige «Iniciar sesión» y escribe ${email}. Te enviaremos un código; no hay contraseña.`,
    formatPanelSteps: ({ inviterName, email }) =>
      `Tu acceso es por el panel web. Pide la dirección a ${inviterName} e inicia sesión con ${email}.`,
    invitationFooter: 'Si no esperabas este correo, puedes ignorarlo.',
    roleNames: { guard: 'guardia', supervisor: 'supervisor', client: 'cliente' },
    formatPromotionSubject: ({ organizationName }) =>
      `Ahora supervisas ${organizationName} en Dutybook`,
    formatPromotion: ({ predecessorName, organizationName }) =>
      `${predecessorName} eliminó su cuenta y te dejó a cargo de la supervisión de ${organizationName}.`,
    promotionSteps:
      'Abre «Más» en la app Dutybook para gestionar instalaciones, puntos de control, miembros y la suscripción.',
  },
  pt: {
    languageTag: 'pt-BR',
    formatCodeSubject: (code) => `${code} é o seu código do Dutybook`,
    codeIntroduction: 'Digite este código no Dutybook para continuar:',
    formatCodeExpiry: (minutes) => `Ele vale uma única vez e expira em ${minutes} minutos.`,
    codeFooter: 'Se você não o pediu, ignore este e-mail. Não compartilhe o código.',
    formatInvitationSubject: ({ organizationName }) =>
      `Entre na equipe de ${organizationName} no Dutybook`,
    formatInvitation: ({ inviterName, organizationName }, roleName) =>
      `${inviterName} adicionou você a ${organizationName} como ${roleName}.`,
    formatFacilities: (facilityList) => `Você tem acesso a ${facilityList}.`,
    formatAppSteps: ({ email }) =>
      `Abra o app Dutybook, toque em “Entrar” e digite ${email}. Enviaremos um código; não há senha.`,
    formatPanelSteps: ({ inviterName, email }) =>
      `Seu acesso é pelo painel web. Peça o endereço a ${inviterName} e entre com ${email}.`,
    invitationFooter: 'Se você não esperava este e-mail, pode ignorá-lo.',
    roleNames: { guard: 'vigilante', supervisor: 'supervisor', client: 'cliente' },
    formatPromotionSubject: ({ organizationName }) =>
      `Agora você supervisiona ${organizationName} no Dutybook`,
    formatPromotion: ({ predecessorName, organizationName }) =>
      `${predecessorName} excluiu a conta e passou a supervisão de ${organizationName} para você.`,
    promotionSteps:
      'Abra “Mais” no app Dutybook para gerenciar postos, pontos de ronda, membros e a assinatura.',
  },
} satisfies Record<string, Translation>;

export type Language = keyof typeof TRANSLATIONS;
