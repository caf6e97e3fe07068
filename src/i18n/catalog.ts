import { aboutMessages } from './messages/about';
import { commonMessages } from './messages/common';
import { guidanceMessages } from './messages/guidance';
import { howToRideMessages } from './messages/howToRide';
import { locationMessages } from './messages/location';
import { mapMessages } from './messages/map';
import { noticesMessages } from './messages/notices';
import { placeSearchMessages } from './messages/placeSearch';
import { planMessages } from './messages/plan';
import { privacyMessages } from './messages/privacy';
import { resultsMessages } from './messages/results';
import { routesMessages } from './messages/routes';
import { savedMessages } from './messages/saved';
import { settingsMessages } from './messages/settings';
import { stepsMessages } from './messages/steps';
import { tripMessages } from './messages/trip';
import { voiceMessages } from './messages/voice';

export const catalog = {
  about: aboutMessages,
  common: commonMessages,
  guidance: guidanceMessages,
  howToRide: howToRideMessages,
  location: locationMessages,
  map: mapMessages,
  notices: noticesMessages,
  placeSearch: placeSearchMessages,
  plan: planMessages,
  privacy: privacyMessages,
  results: resultsMessages,
  routes: routesMessages,
  saved: savedMessages,
  settings: settingsMessages,
  steps: stepsMessages,
  trip: tripMessages,
  voice: voiceMessages,
};
