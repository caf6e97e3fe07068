import { defineMessages } from '../defineMessages';

export const privacyMessages = defineMessages({
  en: {
    title: 'Your privacy',
    account: {
      title: 'No account, no analytics',
      text: 'Pakadto collects no data about you and shows no ads.',
    },
    device: {
      title: 'Your trips stay on this phone',
      text: 'Your location, searches and saved places are never sent to us. Location is used only while the app is open. So that you can continue a trip, its two places and its jeeps are kept until it ends, or for three hours. Where you have been is never saved.',
    },
    updates: {
      title: 'Route updates',
      text: 'The app downloads new routes and the street map. Our server sees your internet address and keeps no record of it.',
    },
    tiles: {
      title: 'The online map',
      text: 'Map images come from Mapbox, which sees your internet address and the area on your screen. Once the street map is downloaded, guidance asks Mapbox for no images. Until then, Mapbox sees roughly where you are. Its location tracking is off, but it gets an ID and your phone model to count users.',
    },
  },
  fil: {
    title: 'Ang privacy mo',
    account: {
      title: 'Walang account, walang analytics',
      text: 'Hindi nangongolekta ang Pakadto ng datos tungkol sa iyo, at wala itong ads.',
    },
    device: {
      title: 'Nasa telepono lang ang biyahe mo',
      text: 'Hindi ipinapadala sa amin ang lokasyon mo, mga hinanap at naka-save na lugar. Ginagamit lang ang lokasyon habang bukas ang app. Para maituloy ang biyahe, itinatabi ang dalawang lugar at mga jeep nito hanggang matapos ito, o nang tatlong oras. Hindi sine-save ang mga dinaanan mo.',
    },
    updates: {
      title: 'Mga update sa ruta',
      text: 'Nagda-download ang app ng bagong ruta at mapa ng kalye. Nakikita ng server namin ang internet address mo pero hindi ito itinatala.',
    },
    tiles: {
      title: 'Ang online na mapa',
      text: 'Galing sa Mapbox ang larawan ng mapa. Nakikita nito ang internet address mo at ang lugar sa screen. Kapag na-download na ang mapa ng kalye, hindi na humihingi ng larawan sa Mapbox ang gabay. Bago iyon, halos nakikita ng Mapbox kung nasaan ka. Naka-off ang pagsubaybay nito sa lokasyon, pero nakakakuha ito ng ID at modelo ng telepono para bilangin ang mga user.',
    },
  },
  hil: {
    title: 'Ang imo privacy',
    account: {
      title: 'Wala account, wala analytics',
      text: 'Wala nagakolekta ang Pakadto sang datos parte sa imo, kag wala ini sing ads.',
    },
    device: {
      title: 'Sa telepono lang ang imo biyahe',
      text: 'Wala ginapadala sa amon ang imo lokasyon, mga ginpangita kag natago nga lugar. Ginagamit lang ang lokasyon samtang bukas ang app. Para mapadayon ang biyahe, ginatago ang duha ka lugar kag mga jeep sini tubtob matapos ini, ukon sa sulod sang tatlo ka oras. Wala ginatago ang imo mga gin-agyan.',
    },
    updates: {
      title: 'Mga update sa ruta',
      text: 'Naga-download ang app sang bag-o nga ruta kag mapa sang dalan. Makita sang amon server ang imo internet address pero wala ini ginalista.',
    },
    tiles: {
      title: 'Ang online nga mapa',
      text: 'Halin sa Mapbox ang laragway sang mapa. Makita sini ang imo internet address kag ang lugar sa screen. Kung na-download na ang mapa sang dalan, wala na nagapangayo sang laragway sa Mapbox ang giya. Antes sina, halos makita sang Mapbox kung diin ka. Naka-off ang pagsunod sini sa lokasyon, pero nagabaton ini sang ID kag modelo sang telepono para isipon ang mga user.',
    },
  },
});
