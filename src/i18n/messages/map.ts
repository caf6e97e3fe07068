import { defineMessages } from '../defineMessages';

export const mapMessages = defineMessages({ en: {}, fil: {}, hil: {} });
