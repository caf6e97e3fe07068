import { defineMessages } from '../defineMessages';

export const settingsMessages = defineMessages({ en: {}, fil: {}, hil: {} });
