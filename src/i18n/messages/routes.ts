import { defineMessages } from '../defineMessages';

export const routesMessages = defineMessages({ en: {}, fil: {}, hil: {} });
