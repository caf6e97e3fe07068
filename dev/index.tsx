import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './previewServices';
import { ScenarioPanel } from './scenario/ScenarioPanel';
import './nativeBehaviour';

const services = createPreviewServices();

function Preview(): ReactElement {
  return (
    <PhoneFrame panel={<ScenarioPanel />}>
      <App services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
