import { defineMessages } from '../defineMessages';

export const locationMessages = defineMessages({
  en: {
    currentLocation: 'Current location',
    noFix: "Couldn't get your location",
    openSettings: 'Open settings',
    privacy: 'Your location stays on this phone.',
    permissionDenied: {
      title: 'Allow location access',
      reason: 'Pakadto needs your location to find jeeps near you and to tell you when to get off.',
      remedy: 'In settings, allow Location while using the app.',
    },
    servicesOff: {
      title: 'Turn on location',
      reason: 'Location is switched off on this phone, so Pakadto can’t tell where you are.',
      remedy: 'In settings, switch on Location.',
      iosRemedy: 'In Settings, open Privacy & Security and switch on Location Services.',
    },
    approximate: {
      title: 'Turn on precise location',
      reason: 'An approximate location can be kilometres off, too far to find the right jeep.',
      remedy: 'In settings, open Location and switch on precise location.',
    },
  },
  fil: {
    currentLocation: 'Kasalukuyang lokasyon',
    noFix: 'Hindi makuha ang lokasyon mo',
    openSettings: 'Buksan ang settings',
    privacy: 'Sa phone na ito lang ang lokasyon mo.',
    permissionDenied: {
      title: 'Payagan ang lokasyon',
      reason:
        'Kailangan ng Pakadto ang lokasyon mo para mahanap ang malapit na jeep at masabi kung kailan ka bababa.',
      remedy: 'Sa settings, payagan ang Location habang ginagamit ang app.',
    },
    servicesOff: {
      title: 'I-on ang lokasyon',
      reason: 'Naka-off ang lokasyon ng phone na ito, kaya hindi alam ng Pakadto kung nasaan ka.',
      remedy: 'Sa settings, i-on ang Location.',
      iosRemedy: 'Sa Settings, buksan ang Privacy & Security at i-on ang Location Services.',
    },
    approximate: {
      title: 'I-on ang eksaktong lokasyon',
      reason:
        'Puwedeng sumala nang ilang kilometro ang tinatayang lokasyon, kaya hindi mahahanap ang tamang jeep.',
      remedy: 'Sa settings, buksan ang Location at i-on ang precise location.',
    },
  },
  hil: {
    currentLocation: 'Lokasyon subong',
    noFix: 'Indi makuha ang imo lokasyon',
    openSettings: 'Buksan ang settings',
    privacy: 'Sa sini nga phone lang ang imo lokasyon.',
    permissionDenied: {
      title: 'Tuguti ang lokasyon',
      reason:
        'Kinahanglan sang Pakadto ang imo lokasyon para makita ang malapit nga jeep kag mahambalan ka kon san-o manaog.',
      remedy: 'Sa settings, tuguti ang Location samtang ginagamit ang app.',
    },
    servicesOff: {
      title: 'I-on ang lokasyon',
      reason:
        'Naka-off ang lokasyon sini nga phone, gani indi mahibaluan sang Pakadto kon diin ka.',
      remedy: 'Sa settings, i-on ang Location.',
      iosRemedy: 'Sa Settings, buksi ang Privacy & Security kag i-on ang Location Services.',
    },
    approximate: {
      title: 'I-on ang eksakto nga lokasyon',
      reason:
        'Mahimo magsala sing pila ka kilometro ang banta nga lokasyon, gani indi makita ang husto nga jeep.',
      remedy: 'Sa settings, buksi ang Location kag i-on ang precise location.',
    },
  },
});
