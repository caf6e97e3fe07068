import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { AppServices } from '@/services/appServices';

import { createFakeServices } from './fakes/services';

/** Renders the real App on fake services and waits for its first screen. */
export async function renderApp(overrides: Partial<AppServices> = {}) {
  const services = createFakeServices(overrides);
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  return services;
}
