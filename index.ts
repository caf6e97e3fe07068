import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createPhoneRoot } from '@/createPhoneRoot';
import { createPhoneServices } from '@/services/phoneServices';

void preventAutoHideAsync();

registerRootComponent(createPhoneRoot(createPhoneServices()));
