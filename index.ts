import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhoneServices } from '@/services/phoneServices';

void preventAutoHideAsync();

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
