import type { Language } from './language';

/** Selected by the `count` parameter. */
export interface PluralMessage {
  one: string;
  other: string;
}

export interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Declares one namespace. A key that is missing from a translation is a type error. */
export function defineMessages<Messages extends MessageTree>(messagesByLanguage: {
  en: Messages;
  fil: NoInfer<Messages>;
  hil: NoInfer<Messages>;
}): Record<Language, Messages> {
  return messagesByLanguage;
}
