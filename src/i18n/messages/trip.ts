import { defineMessages } from '../defineMessages';

export const tripMessages = defineMessages({ en: {}, fil: {}, hil: {} });
