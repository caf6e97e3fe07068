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

export type Translate = (key: MessageKey, parameters?: Record<string, string | number>) => string;

export const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

function createTranslator(language: Language): Translate {
  const messages = Object.fromEntries(
    Object.entries(catalog).map(([namespace, byLanguage]) => [namespace, byLanguage[language]]),
  );
  const i18n = new I18n({ [language]: messages }, { locale: language });
  // The default implementation makes one pass per placeholder, so it would also expand a
  // placeholder inside a user's saved-place label.
  i18n.interpolate = (_, message, parameters) =>
    message.replace(PLACEHOLDER_PATTERN, (_match, name: string) => String(parameters[name]));
  return (key, parameters) => i18n.t(key, parameters);
}

export const translators: Record<Language, Translate> = {
  en: createTranslator('en'),
  fil: createTranslator('fil'),
  hil: createTranslator('hil'),
};
