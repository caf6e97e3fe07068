import type { LandmarkCategory } from '@/domain/dataset/types';

import { colorsByScheme, type ColorScheme } from './colors';

/** The base map is low in saturation, so that the route colours are the strongest on screen. */
const lightMapColors = {
  land: '#EEECE6',
  water: '#B4D8EE',
  shore: '#9CC8E4',
  park: '#CDE5BE',
  minorRoad: '#FFFFFF',
  secondaryRoad: '#FFFFFF',
  majorRoad: '#FFFFFF',
  minorRoadCasing: '#DEDBD2',
  mainRoadCasing: '#C5C0B4',
  footpath: '#C4BFB3',
  servedRoad: '#FFDDA8',

  labelHalo: '#FAF9F6',
  streetLabel: '#63676F',
  districtLabel: '#666971',
  townLabel: '#3A3D44',
  shoppingPlace: '#96601C',
  educationPlace: '#77634F',
  healthPlace: '#B04A54',
  transportPlace: '#376BA8',
  parkPlace: '#3B7440',
  leisurePlace: '#86599F',
  civicPlace: '#5E6A80',

  lineCasing: '#FFFFFF',
  walk: colorsByScheme.light.secondaryText,
  feeder: colorsByScheme.light.feeder,
  markerRing: '#FFFFFF',
  markerShadow: '#000000',
  markerLabel: colorsByScheme.light.text,
  brand: colorsByScheme.light.brand,
};

export type MapColors = typeof lightMapColors;

/** The land is lighter than a card, so that sheets and buttons stand out without a shadow. */
const darkMapColors: MapColors = {
  land: '#292D35',
  water: '#142740',
  shore: '#1D3858',
  park: '#253F34',
  minorRoad: '#3F4551',
  secondaryRoad: '#4C5361',
  majorRoad: '#5B6374',
  minorRoadCasing: '#292D35',
  mainRoadCasing: '#20232A',
  footpath: '#555C6A',
  servedRoad: '#766148',

  labelHalo: '#22252C',
  streetLabel: '#C0C5CF',
  districtLabel: '#9DA3AF',
  townLabel: '#DADDE3',
  shoppingPlace: '#CFA468',
  educationPlace: '#B7A28C',
  healthPlace: '#DE8F96',
  transportPlace: '#84AEDF',
  parkPlace: '#7FB688',
  leisurePlace: '#BB9BD1',
  civicPlace: '#9AA6BC',

  lineCasing: '#111216',
  walk: '#D0D3DA',
  feeder: colorsByScheme.dark.feeder,
  markerRing: '#FFFFFF',
  markerShadow: '#000000',
  markerLabel: colorsByScheme.dark.text,
  brand: colorsByScheme.dark.brand,
};

export const mapColorsByScheme: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: darkMapColors,
};

export const placeColorNames: Record<LandmarkCategory, keyof MapColors> = {
  attraction: 'leisurePlace',
  barangay: 'civicPlace',
  business: 'civicPlace',
  church: 'civicPlace',
  food: 'shoppingPlace',
  government: 'civicPlace',
  hospital: 'healthPlace',
  hotel: 'leisurePlace',
  junction: 'civicPlace',
  mall: 'shoppingPlace',
  market: 'shoppingPlace',
  park: 'parkPlace',
  school: 'educationPlace',
  subdivision: 'civicPlace',
  terminal: 'transportPlace',
};
