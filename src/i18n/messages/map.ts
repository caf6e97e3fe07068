import { defineMessages } from '../defineMessages';

export const mapMessages = defineMessages({
  en: {
    networkMap: 'Map of the jeepney routes',
    tripMap: 'Map of the trip from %{from} to %{to}',
    routeMap: 'Map of route %{route}',
    pickMap: 'Map with a pin at its centre',
    pickTitle: { from: 'Start point', to: 'Destination', savedPlace: 'Place to save' },
    pickHint: 'Drag the map to move the pin',
    findingAddress: 'Finding the address…',
    coveredAreas: 'Move the pin to one of these: %{areas}.',
    confirm: 'Confirm',
  },
  fil: {
    networkMap: 'Mapa ng mga ruta ng jeep',
    tripMap: 'Mapa ng biyahe mula %{from} hanggang %{to}',
    routeMap: 'Mapa ng ruta %{route}',
    pickMap: 'Mapa na may pin sa gitna',
    pickTitle: { from: 'Pagmumulan', to: 'Pupuntahan', savedPlace: 'Lugar na ise-save' },
    pickHint: 'Igalaw ang mapa para ilipat ang pin',
    findingAddress: 'Hinahanap ang address…',
    coveredAreas: 'Ilipat ang pin sa isa sa mga ito: %{areas}.',
    confirm: 'Kumpirmahin',
  },
  hil: {
    networkMap: 'Mapa sang mga ruta sang jeep',
    tripMap: 'Mapa sang biyahe halin sa %{from} pakadto sa %{to}',
    routeMap: 'Mapa sang ruta %{route}',
    pickMap: 'Mapa nga may pin sa tunga',
    pickTitle: { from: 'Halinan', to: 'Kadtuan', savedPlace: 'Lugar nga itago' },
    pickHint: 'Guyura ang mapa para masaylo ang pin',
    findingAddress: 'Ginapangita ang address…',
    coveredAreas: 'Isaylo ang pin sa isa sini: %{areas}.',
    confirm: 'Kumpirmahon',
  },
});
