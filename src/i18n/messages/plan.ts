import { defineMessages } from '../defineMessages';

export const planMessages = defineMessages({
  en: {
    title: 'Where are you headed?',
    field: { from: 'From', to: 'To' },
    placeholder: { from: 'Choose a starting point', to: 'Choose a destination' },
    locating: 'Finding your location…',
    swap: 'Swap From and To',
    search: 'Search',
    recentTrips: 'Recent trips',
    tooClose: 'From and To must be more than 50 m apart',
    outsideArea: '%{place} is not in Bacolod, Silay, Talisay or Murcia.',
  },
  fil: {
    title: 'Saan ka papunta?',
    field: { from: 'Mula sa', to: 'Papunta sa' },
    placeholder: { from: 'Pumili ng panggagalingan', to: 'Pumili ng pupuntahan' },
    locating: 'Hinahanap ang lokasyon mo…',
    swap: 'Pagpalitin ang panggagalingan at pupuntahan',
    search: 'Maghanap',
    recentTrips: 'Mga huling biyahe',
    tooClose: 'Dapat higit sa 50 m ang pagitan ng dalawang lugar',
    outsideArea: 'Wala sa Bacolod, Silay, Talisay o Murcia ang %{place}.',
  },
  hil: {
    title: 'Diin ka pakadto?',
    field: { from: 'Halin sa', to: 'Pakadto sa' },
    placeholder: { from: 'Diin halin?', to: 'Diin makadto?' },
    locating: 'Ginapangita ang lokasyon mo…',
    swap: 'Bayluhon ang halinan kag kadtuan',
    search: 'Pangitaa',
    recentTrips: 'Mga nagligad nga biyahe',
    tooClose: 'Dapat sobra 50 m ang antad sang duha ka lugar',
    outsideArea: 'Ang %{place} indi sakop sang Bacolod, Silay, Talisay ukon Murcia.',
  },
});
