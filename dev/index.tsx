import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './previewServices';

const services = createPreviewServices();

function Preview(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Preview);
