import { defineMessages } from '../defineMessages';

export const resultsMessages = defineMessages({ en: {}, fil: {}, hil: {} });
