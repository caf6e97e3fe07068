import { defineMessages } from '../defineMessages';

export const feederMessages = defineMessages({
  en: {
    mode: { tricycle: 'Tricycle', shuttle: 'Shuttle' },
    take: { tricycle: 'Take a tricycle to %{place}', shuttle: 'Take the shuttle to %{place}' },
    fare: {
      tricycle: { one: 'tricycle fare', other: 'tricycle fares' },
      shuttle: { one: 'shuttle fare', other: 'shuttle fares' },
      both: 'tricycle and shuttle fares',
    },
    pickup: {
      stand: 'Find a tricycle at %{name}',
      landmark: 'Look for a tricycle around %{name}',
      distance: '%{advice}, %{distance} away',
      roadside: 'Flag down a tricycle, or ask where they wait',
      connection: {
        tricycle: 'Find a tricycle %{location}',
        shuttle: 'Ask for the shuttle %{location}',
      },
    },
    fareAdvice: {
      tricycle: 'Agree the fare before you get in',
      shuttle: 'Ask the fare, and the time of the last trip',
    },
    arrangeReturn: 'It is a long way: arrange your ride back with the driver',
    account: 'From a traveller’s account of %{year}. Ask if it still runs',
    estimatedDistance: 'Estimated distance',
  },
  fil: {
    mode: { tricycle: 'Traysikel', shuttle: 'Shuttle' },
    take: {
      tricycle: 'Mag-traysikel papunta sa %{place}',
      shuttle: 'Sumakay ng shuttle papunta sa %{place}',
    },
    fare: {
      tricycle: { one: 'pamasahe sa traysikel', other: 'mga pamasahe sa traysikel' },
      shuttle: { one: 'pamasahe sa shuttle', other: 'mga pamasahe sa shuttle' },
      both: 'pamasahe sa traysikel at shuttle',
    },
    pickup: {
      stand: 'Sumakay ng traysikel sa %{name}',
      landmark: 'Maghanap ng traysikel sa may %{name}',
      distance: '%{advice}, %{distance} ang layo',
      roadside: 'Pumara ng traysikel, o itanong ang paradahan',
      connection: {
        tricycle: 'Sumakay ng traysikel %{location}',
        shuttle: 'Ipagtanong ang shuttle %{location}',
      },
    },
    fareAdvice: {
      tricycle: 'Pagkasunduan ang pamasahe bago sumakay',
      shuttle: 'Itanong ang pamasahe at ang oras ng huling biyahe',
    },
    arrangeReturn: 'Malayo ito: kausapin ang drayber para sa biyahe pabalik',
    account: 'Ayon sa kuwento ng isang biyahero noong %{year}. Itanong kung bumibiyahe pa',
    estimatedDistance: 'Tantiyang layo',
  },
  hil: {
    mode: { tricycle: 'Traysikol', shuttle: 'Shuttle' },
    take: {
      tricycle: 'Sakay sang traysikol pakadto sa %{place}',
      shuttle: 'Sakay sa shuttle pakadto sa %{place}',
    },
    fare: {
      tricycle: { one: 'plete sa traysikol', other: 'mga plete sa traysikol' },
      shuttle: { one: 'plete sa shuttle', other: 'mga plete sa shuttle' },
      both: 'plete sa traysikol kag shuttle',
    },
    pickup: {
      stand: 'Sakay sang traysikol sa %{name}',
      landmark: 'Pangita sang traysikol sa may %{name}',
      distance: '%{advice}, %{distance} ang kalayuon',
      roadside: 'Para sang traysikol, ukon ipamangkot ang paradahan',
      connection: {
        tricycle: 'Sakay sang traysikol %{location}',
        shuttle: 'Ipamangkot ang shuttle %{location}',
      },
    },
    fareAdvice: {
      tricycle: 'Magsugtanay sa plete antes magsakay',
      shuttle: 'Pamangkuta ang plete kag ang oras sang ulihi nga biyahe',
    },
    arrangeReturn: 'Malayo ini: istoryaha ang drayber para sa biyahe pabalik',
    account: 'Suno sa sugid sang isa ka biyahero sang %{year}. Pamangkot kon nagabiyahe pa',
    estimatedDistance: 'Banta nga kalayuon',
  },
});
