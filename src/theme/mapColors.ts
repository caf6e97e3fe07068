import { colorsByScheme, type ColorScheme } from './colors';

/** The base map is low in saturation, so that the route colours are the strongest on screen. */
const lightMapColors = {
  land: '#F1EFEA',
  water: '#B4D8EE',
  shore: '#9CC8E4',
  park: '#D2E7C4',
  minorRoad: '#FFFFFF',
  secondaryRoad: '#FFFFFF',
  majorRoad: '#FFFFFF',
  minorRoadCasing: '#E1DED6',
  mainRoadCasing: '#CFCBC1',
  footpath: '#C4BFB3',

  labelHalo: '#FAF9F6',
  streetLabel: '#63676F',
  districtLabel: '#686B73',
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
  markerRing: '#FFFFFF',
  markerShadow: '#000000',
  markerLabel: colorsByScheme.light.text,
  brand: colorsByScheme.light.brand,
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#1B1D21',
  water: '#0E2334',
  shore: '#173449',
  park: '#1A2E24',
  minorRoad: '#303339',
  secondaryRoad: '#3E424A',
  majorRoad: '#4D525C',
  minorRoadCasing: '#1B1D21',
  mainRoadCasing: '#141518',
  footpath: '#474B53',

  labelHalo: '#17181C',
  streetLabel: '#A2A7B0',
  districtLabel: '#8E939D',
  townLabel: '#DADDE3',
  shoppingPlace: '#CFA468',
  educationPlace: '#B7A28C',
  healthPlace: '#DE8F96',
  transportPlace: '#84AEDF',
  parkPlace: '#7FB688',
  leisurePlace: '#BB9BD1',
  civicPlace: '#9AA6BC',

  lineCasing: '#0B0C0E',
  walk: '#C3C6CD',
  markerRing: '#FFFFFF',
  markerShadow: '#000000',
  markerLabel: colorsByScheme.dark.text,
  brand: colorsByScheme.dark.brand,
};

export const mapColorsByScheme: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: darkMapColors,
};
