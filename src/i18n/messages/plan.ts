import { defineMessages } from '../defineMessages';

export const planMessages = defineMessages({ en: {}, fil: {}, hil: {} });
