import { defineMessages } from '../defineMessages';

export const noticesMessages = defineMessages({
  en: {
    title: { one: 'Route notice', other: '%{count} route notices' },
    allRoutes: 'All routes',
    validity: 'Until %{date} · Source: %{source}',
    lateNight: 'Jeeps may have stopped running',
  },
  fil: {
    title: { one: 'Abiso sa ruta', other: '%{count} abiso sa ruta' },
    allRoutes: 'Lahat ng ruta',
    validity: 'Hanggang %{date} · Mula sa: %{source}',
    lateNight: 'Baka wala nang bumibiyaheng jeep',
  },
  hil: {
    title: { one: 'Pahibalo sa ruta', other: '%{count} ka pahibalo sa ruta' },
    allRoutes: 'Tanan nga ruta',
    validity: 'Tubtob %{date} · Halin sa: %{source}',
    lateNight: 'Basi wala na sang nagabiyahe nga jeep',
  },
});
