import { html } from 'hono/html';
import { CODE_LIFETIME_MINUTES } from '../services/signIn.js';
import type { Mail } from './mailer.js';
import {
  TRANSLATIONS,
  type InvitationDetails,
  type Language,
  type PromotionDetails,
} from './translations.js';

const STYLES = {
  page: 'margin:0;padding:24px;background:#F8F9FA;color:#111827;font:16px/1.5 Inter,Arial,sans-serif',
  card: 'max-width:480px;margin:auto;padding:24px;background:#FFF;border:1px solid #DCDCDC;border-radius:12px',
  brand: 'margin-top:0;color:#1C6CA9;font-size:18px;font-weight:700',
  body: '',
  code: 'padding:16px;background:#E8F4FD;border-radius:12px;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center',
  footer: 'margin-bottom:0;color:#5B6470;font-size:14px',
};

type Paragraph = [style: keyof typeof STYLES, text: string];

/** The `html` tag escapes every interpolated value. */
async function renderMail(language: Language, subject: string, paragraphs: Paragraph[]) {
  const page = await html`<!doctype html>
    <html lang="${TRANSLATIONS[language].languageTag}">
      <body style="${STYLES.page}">
        <div style="${STYLES.card}">
          <p style="${STYLES.brand}">Dutybook</p>
          ${paragraphs.map(([style, text]) => html`<p style="${STYLES[style]}">${text}</p>`)}
        </div>
      </body>
    </html>`;
  return { subject, text: paragraphs.map(([, text]) => text).join('\n\n'), html: String(page) };
}

export function renderCodeMail(language: Language, code: string): Promise<Mail> {
  const texts = TRANSLATIONS[language];
  return renderMail(language, texts.formatCodeSubject(code), [
    ['body', texts.codeIntroduction],
    ['code', code],
    ['body', texts.formatCodeExpiry(CODE_LIFETIME_MINUTES)],
    ['footer', texts.codeFooter],
  ]);
}

export function renderInvitationMail(
  language: Language,
  details: InvitationDetails,
): Promise<Mail> {
  const texts = TRANSLATIONS[language];
  const formatSteps = details.role === 'client' ? texts.formatPanelSteps : texts.formatAppSteps;
  const facilityList = new Intl.ListFormat(texts.languageTag).format(details.facilityNames);
  const facilityParagraphs: Paragraph[] = facilityList
    ? [['body', texts.formatFacilities(facilityList)]]
    : [];
  return renderMail(language, texts.formatInvitationSubject(details), [
    ['body', texts.formatInvitation(details, texts.roleNames[details.role])],
    ...facilityParagraphs,
    ['body', formatSteps(details)],
    ['footer', texts.invitationFooter],
  ]);
}

export function renderPromotionMail(language: Language, details: PromotionDetails): Promise<Mail> {
  const texts = TRANSLATIONS[language];
  return renderMail(language, texts.formatPromotionSubject(details), [
    ['body', texts.formatPromotion(details)],
    ['body', texts.promotionSteps],
  ]);
}
