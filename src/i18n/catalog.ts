import { aboutMessages } from './messages/about';
import { commonMessages } from './messages/common';
import { feederMessages } from './messages/feeder';
import { guidanceMessages } from './messages/guidance';
import { howToRideMessages } from './messages/howToRide';
import { locationMessages } from './messages/location';
import { maneuversMessages } from './messages/maneuvers';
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
  feeder: feederMessages,
  guidance: guidanceMessages,
  howToRide: howToRideMessages,
  location: locationMessages,
  maneuvers: maneuversMessages,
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
