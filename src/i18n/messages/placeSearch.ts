import { defineMessages } from '../defineMessages';

export const placeSearchMessages = defineMessages({ en: {}, fil: {}, hil: {} });
