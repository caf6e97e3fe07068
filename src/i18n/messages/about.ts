import { defineMessages } from '../defineMessages';

export const aboutMessages = defineMessages({ en: {}, fil: {}, hil: {} });
