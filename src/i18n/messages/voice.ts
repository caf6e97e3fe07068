import { defineMessages } from '../defineMessages';

/** Text that is only spoken. */
export const voiceMessages = defineMessages({
  en: {
    metres: '%{value} metres',
    kilometres: '%{value} kilometres',
    pesos: '%{value} pesos',
    inDistance: 'In %{distance}: %{action}',
    waitFor: 'Wait for the %{signboard} jeep',
    noAlerts: 'Watch for your stop: there are no alerts until the signal is back',
  },
  fil: {
    metres: '%{value} metro',
    kilometres: '%{value} kilometro',
    pesos: '%{value} piso',
    inDistance: 'Pagkalipas ng %{distance}: %{action}',
    waitFor: 'Hintayin ang jeep na %{signboard}',
    noAlerts: 'Bantayan ang babaan mo: walang paalala hanggang bumalik ang signal',
  },
  hil: {
    metres: '%{value} ka metro',
    kilometres: '%{value} ka kilometro',
    pesos: '%{value} pesos',
    inDistance: 'Pagligad sang %{distance}: %{action}',
    waitFor: 'Hulata ang jeep nga %{signboard}',
    noAlerts: 'Bantayi ang imo naugan: wala sing pahanumdom tubtob magbalik ang signal',
  },
});
