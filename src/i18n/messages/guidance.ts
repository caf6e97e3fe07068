import { defineMessages } from '../defineMessages';

export const guidanceMessages = defineMessages({ en: {}, fil: {}, hil: {} });
