import { defineMessages } from '../defineMessages';

export const savedMessages = defineMessages({ en: {}, fil: {}, hil: {} });
