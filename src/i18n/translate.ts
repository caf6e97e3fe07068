import { I18n } from 'i18n-js';

import { catalog } from './catalog';
import type { PluralMessage } from './defineMessages';
import type { Language } from './language';

/** The dotted path of every message in `Tree`. */
type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = MessagePath<{
  [Namespace in keyof typeof catalog]: (typeof catalog)[Namespace]['en'];
}>;

type MessageParameters = Record<string, string | number>;

export type Translate = (key: MessageKey, parameters?: MessageParameters) => string;

/** i18n-js expands placeholders inside parameter values too, unless their braces are escaped. */
const ESCAPED_BRACE = '{\u2060';

function escapeParameters(parameters: MessageParameters): MessageParameters {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replaceAll('{', ESCAPED_BRACE) : value,
    ]),
  );
}

function createTranslator(language: Language): Translate {
  const messages = Object.fromEntries(
    Object.entries(catalog).map(([namespace, byLanguage]) => [namespace, byLanguage[language]]),
  );
  const i18n = new I18n({ [language]: messages }, { locale: language });
  return (key, parameters = {}) =>
    i18n.t(key, escapeParameters(parameters)).replaceAll(ESCAPED_BRACE, '{');
}

export const translators: Record<Language, Translate> = {
  en: createTranslator('en'),
  fil: createTranslator('fil'),
  hil: createTranslator('hil'),
};
