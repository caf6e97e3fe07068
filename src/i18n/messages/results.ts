import { defineMessages } from '../defineMessages';

export const resultsMessages = defineMessages({
  en: {
    searching: 'Finding jeeps…',
    optionCount: { one: '1 way to get there', other: '%{count} ways to get there' },
    recommended: 'Recommended',
    alternative: 'Alternative',
    longWayRound: 'Long way round',
    avoidedCount: '%{count} avoided',
    walkThere: 'Close enough to walk',
    showOnMap: 'Show on map',
    orTake: 'or take %{routes}',
    moreRoutes: '%{routes} and %{count} more',
    difference: {
      fare: { more: '%{amount} more', less: '%{amount} less' },
      walk: { more: '%{amount} more walking', less: '%{amount} less walking' },
      duration: { more: '%{amount} slower', less: '%{amount} faster' },
      rides: {
        more: { one: '1 more ride', other: '%{count} more rides' },
        less: { one: '1 ride fewer', other: '%{count} rides fewer' },
      },
      aircon: { more: 'Aircon available', less: 'No aircon' },
      none: 'About the same',
    },
    options: {
      title: 'Options',
      avoidedRoutes: 'Avoided routes',
      noneAvoided: 'No avoided routes',
      noneAvoidedHint:
        'Open a trip and tap “Avoid this route” to leave a jeep out of your searches.',
      remove: 'Remove',
      removeRoute: 'Stop avoiding %{route}',
    },
    noTrip: {
      title: 'No jeepney trip found',
      endpoint: { from: 'Your starting point', to: 'Your destination' },
      tooFar:
        '%{endpoint} is %{distance} from the nearest route, %{excess} over the %{limit} walking limit.',
      tooFarOnFoot: '%{endpoint} is more than %{limit} on foot from any route.',
      avoidedRoutes: {
        one: 'You are avoiding 1 route. Remove it from your avoided routes, or move the pins.',
        other: 'You are avoiding %{count} routes. Remove some, or move the pins.',
      },
      detourOnly: 'The only jeeps between these places go a long way round.',
      noConnection:
        'Up to three rides do not connect these places. Try moving a pin closer to a main road.',
      movePin: { from: 'Move the start pin', to: 'Move the destination pin' },
      useNearestRoute: 'Use the nearest jeep route',
      remainingDistance: 'You may need a tricycle or taxi for that part.',
      reviewAvoided: 'Review avoided routes',
      showLongWayRound: 'Show the long way round',
    },
  },
  fil: {
    searching: 'Naghahanap ng jeep…',
    optionCount: { one: '1 paraan papunta', other: '%{count} paraan papunta' },
    recommended: 'Rekomendado',
    alternative: 'Alternatibo',
    longWayRound: 'Malayong ikot',
    avoidedCount: '%{count} iniiwasan',
    walkThere: 'Kayang lakarin',
    showOnMap: 'Ipakita sa mapa',
    orTake: 'o sumakay sa %{routes}',
    moreRoutes: '%{routes} at %{count} pa',
    difference: {
      fare: { more: 'Dagdag na %{amount}', less: 'Tipid na %{amount}' },
      walk: { more: 'Dagdag na %{amount} na lakad', less: 'Bawas na %{amount} na lakad' },
      duration: { more: 'Mas matagal nang %{amount}', less: 'Mas mabilis nang %{amount}' },
      rides: {
        more: { one: 'Dagdag na 1 sakay', other: 'Dagdag na %{count} sakay' },
        less: { one: 'Bawas na 1 sakay', other: 'Bawas na %{count} sakay' },
      },
      aircon: { more: 'May aircon', less: 'Walang aircon' },
      none: 'Halos pareho lang',
    },
    options: {
      title: 'Mga opsyon',
      avoidedRoutes: 'Mga iniiwasang ruta',
      noneAvoided: 'Walang iniiwasang ruta',
      noneAvoidedHint:
        'Magbukas ng biyahe at i-tap ang “Iwasan ang rutang ito” para hindi ito isama sa paghahanap.',
      remove: 'Alisin',
      removeRoute: 'Huwag nang iwasan ang %{route}',
    },
    noTrip: {
      title: 'Walang nahanap na biyahe ng jeep',
      endpoint: { from: 'Ang panggagalingan mo', to: 'Ang pupuntahan mo' },
      tooFar:
        '%{endpoint} ay %{distance} mula sa pinakamalapit na ruta, lampas nang %{excess} sa %{limit} na limitasyon ng lakad.',
      tooFarOnFoot: '%{endpoint} ay higit sa %{limit} na lakad mula sa alinmang ruta.',
      avoidedRoutes: {
        one: 'May 1 ruta kang iniiwasan. Alisin ito sa listahan, o ilipat ang mga pin.',
        other: 'May %{count} ruta kang iniiwasan. Magbawas, o ilipat ang mga pin.',
      },
      detourOnly: 'Malayo ang ikot ng mga jeep sa pagitan ng dalawang lugar na ito.',
      noConnection:
        'Hindi ito maaabot sa loob ng tatlong sakay. Subukang ilapit ang pin sa pangunahing kalsada.',
      movePin: { from: 'Ilipat ang panggagalingan', to: 'Ilipat ang pupuntahan' },
      useNearestRoute: 'Gamitin ang pinakamalapit na ruta',
      remainingDistance: 'Maaaring kailangan ng traysikel o taxi sa bahaging iyon.',
      reviewAvoided: 'Tingnan ang mga iniiwasan',
      showLongWayRound: 'Ipakita ang malayong ikot',
    },
  },
  hil: {
    searching: 'Nagapangita sang jeep…',
    optionCount: { one: '1 ka paagi', other: '%{count} ka paagi' },
    recommended: 'Rekomendado',
    alternative: 'Alternatibo',
    longWayRound: 'Malayo nga libot',
    avoidedCount: '%{count} ginalikawan',
    walkThere: 'Pwede lang lakton',
    showOnMap: 'Ipakita sa mapa',
    orTake: 'ukon sakay sa %{routes}',
    moreRoutes: '%{routes} kag %{count} pa',
    difference: {
      fare: { more: 'Dugang %{amount}', less: 'Menos %{amount}' },
      walk: { more: 'Dugang %{amount} nga lakat', less: 'Menos %{amount} nga lakat' },
      duration: { more: 'Mas madugay sang %{amount}', less: 'Mas madasig sang %{amount}' },
      rides: {
        more: { one: 'Dugang 1 ka sakay', other: 'Dugang %{count} ka sakay' },
        less: { one: 'Menos 1 ka sakay', other: 'Menos %{count} ka sakay' },
      },
      aircon: { more: 'May aircon', less: 'Wala sing aircon' },
      none: 'Halos pareho lang',
    },
    options: {
      title: 'Mga opsyon',
      avoidedRoutes: 'Mga ginalikawan nga ruta',
      noneAvoided: 'Wala sing ginalikawan nga ruta',
      noneAvoidedHint:
        'Buksi ang biyahe kag i-tap ang “Likawan ini nga ruta” para indi ini maupod sa pagpangita.',
      remove: 'Kuhaon',
      removeRoute: 'Indi na paglikawan ang %{route}',
    },
    noTrip: {
      title: 'Wala sing nakita nga biyahe sang jeep',
      endpoint: { from: 'Ang halinan mo', to: 'Ang kadtuan mo' },
      tooFar:
        '%{endpoint} %{distance} halin sa pinakamalapit nga ruta, sobra %{excess} sa %{limit} nga limitasyon sang lakat.',
      tooFarOnFoot: '%{endpoint} sobra %{limit} nga lakat halin sa bisan diin nga ruta.',
      avoidedRoutes: {
        one: 'May 1 ka ruta nga ginalikawan mo. Kuhaa ini sa listahan, ukon isaylo ang mga pin.',
        other: 'May %{count} ka ruta nga ginalikawan mo. Buhini, ukon isaylo ang mga pin.',
      },
      detourOnly: 'Malayo ang libot sang mga jeep sa tunga sining duha ka lugar.',
      noConnection:
        'Indi ini malab-ot sa sulod sang tatlo ka sakay. Ipalapit ang pin sa dako nga dalan.',
      movePin: { from: 'Isaylo ang halinan', to: 'Isaylo ang kadtuan' },
      useNearestRoute: 'Gamiton ang pinakamalapit nga ruta',
      remainingDistance: 'Basi kinahanglan mo sang traysikol ukon taxi sa sina nga bahin.',
      reviewAvoided: 'Tan-awa ang mga ginalikawan',
      showLongWayRound: 'Ipakita ang malayo nga libot',
    },
  },
});
