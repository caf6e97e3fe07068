import { defineMessages } from '../defineMessages';

export const aboutMessages = defineMessages({
  en: {
    tagline:
      'Jeepney trips in Bacolod, Silay, Talisay and Murcia. “Pakadto” is Hiligaynon for “headed to”.',
    version: 'Version %{version}',
    credits: {
      title: 'Data credits',
      routes: 'Jeepney routes',
      streets: 'Streets, places and coast',
      barangays: 'Barangay boundaries',
      fares: 'Fare rates',
      tiles: 'Online map',
      disclaimer:
        'Pakadto is not an official guide. Routes and fares change, so go by the fare chart posted in the jeep.',
    },
    error: {
      title: 'Something went wrong',
      message: 'Pakadto has to restart. Your saved places and settings stay on this phone.',
      restart: 'Restart Pakadto',
    },
  },
  fil: {
    tagline:
      'Biyaheng jeep sa Bacolod, Silay, Talisay at Murcia. Ang “Pakadto” ay Hiligaynon ng “papunta”.',
    version: 'Bersiyon %{version}',
    credits: {
      title: 'Pinagmulan ng datos',
      routes: 'Mga ruta ng jeep',
      streets: 'Mga kalye, lugar at baybayin',
      barangays: 'Mga hangganan ng barangay',
      fares: 'Halaga ng pamasahe',
      tiles: 'Online na mapa',
      disclaimer:
        'Hindi opisyal na gabay ang Pakadto. Nagbabago ang ruta at pamasahe, kaya sundin ang taripa sa loob ng jeep.',
    },
    error: {
      title: 'Nagkaproblema',
      message:
        'Kailangang i-restart ang Pakadto. Mananatili sa telepono ang mga naka-save mong lugar at settings.',
      restart: 'I-restart ang Pakadto',
    },
  },
  hil: {
    tagline: 'Diin ka pakadto? Biyahe sang jeep sa Bacolod, Silay, Talisay kag Murcia.',
    version: 'Bersyon %{version}',
    credits: {
      title: 'Ginhalinan sang datos',
      routes: 'Mga ruta sang jeep',
      streets: 'Mga dalan, lugar kag baybayon',
      barangays: 'Mga dulunan sang barangay',
      fares: 'Bili sang plete',
      tiles: 'Online nga mapa',
      disclaimer:
        'Indi opisyal nga giya ang Pakadto. Nagabag-o ang ruta kag plete, gani sunda ang taripa sa sulod sang jeep.',
    },
    error: {
      title: 'May problema',
      message:
        'Kinahanglan i-restart ang Pakadto. Magapabilin sa telepono ang imo natago nga mga lugar kag settings.',
      restart: 'I-restart ang Pakadto',
    },
  },
});
