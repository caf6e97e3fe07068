import { defineMessages } from '../defineMessages';

export const howToRideMessages = defineMessages({
  en: {
    title: 'How to ride a jeep',
    read: {
      title: 'Read the signboard',
      text: 'Jeeps show place names, not numbers. Look for the plate in the windscreen.',
    },
    hail: {
      title: 'Wave it down',
      text: 'Wait where it can pull over safely and raise a hand. Not sure? Tell the driver where you’re going.',
      meaning: 'I’m going to…',
    },
    pay: {
      title: 'Pass your fare forward',
      text: 'Other riders hand it to the driver, and your change comes back the same way. Bring coins.',
      meaning: 'My fare, please',
    },
    alight: {
      title: 'Call out to get off',
      text: 'Speak up just before your stop, then wait until the jeep stands still.',
      meaning: 'Pull over, please',
    },
  },
  fil: {
    title: 'Paano sumakay ng jeep',
    read: {
      title: 'Basahin ang karatula',
      text: 'Pangalan ng lugar ang nasa jeep, hindi numero. Hanapin ang karatula sa salamin sa harap.',
    },
    hail: {
      title: 'Parahin ang jeep',
      text: 'Mag-abang kung saan ligtas itong huminto at itaas ang kamay. Hindi sigurado? Sabihin sa drayber ang pupuntahan mo.',
      meaning: 'Pupunta ako sa…',
    },
    pay: {
      title: 'Iabot ang bayad',
      text: 'Iaabot ito ng ibang pasahero sa drayber, at ganoon din babalik ang sukli. Magdala ng barya.',
      meaning: 'Bayad po',
    },
    alight: {
      title: 'Magsabi kapag bababa',
      text: 'Magsabi bago ang bababaan mo, at hintaying huminto ang jeep.',
      meaning: 'Para po',
    },
  },
  hil: {
    title: 'Paano magsakay sa jeep',
    read: {
      title: 'Basaha ang karatula',
      text: 'Ngalan sang lugar ang ara sa jeep, indi numero. Pangitaa ang karatula sa atubang.',
    },
    hail: {
      title: 'Paraha ang jeep',
      text: 'Maghulat kung diin luwas ini makapundo kag ibayaw ang kamot. Indi sigurado? Hambala ang drayber.',
      meaning: 'Para isugid ang kadtuan',
    },
    pay: {
      title: 'Idaho ang plete',
      text: 'Idaho ini sang iban nga pasahero sa drayber, kag amo man ang pagbalik sang kambyo. Magdala sang sinsilyo.',
      meaning: 'Kung magbayad',
    },
    alight: {
      title: 'Maghambal kung manaog',
      text: 'Maghambal antes sang imo naugan, kag hulata nga magpundo ang jeep.',
      meaning: 'Kung manaog na',
    },
  },
});
