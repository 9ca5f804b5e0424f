import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';

/** The report's language, which can differ from the app's. */
export type ReportLocale = { t: TFunction; language: Language };

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Escapes `text`. Returns no element for empty text. */
export function renderText(tagName: string, className: string, text: string): string {
  return text === '' ? '' : `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>`;
}
