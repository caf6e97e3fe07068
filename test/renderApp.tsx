import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { translators } from '@/i18n/translate';
import type { AppServices } from '@/services/appServices';

import { createFakeServices } from './fakes/services';

/** Renders the real App on fake services and waits for its first screen. */
export async function renderApp(overrides: Partial<AppServices> = {}) {
  const services = createFakeServices(overrides);
  render(<App services={services} />);
  // Plan's map stays mounted when a launch link opens another screen, but the tab bar does not.
  await screen.findAllByRole('img', { includeHiddenElements: true });
  return services;
}

/** Returns the key of each English message that is translated while `action` runs. */
export function listRenderedMessageKeys(action: () => void) {
  const translate = jest.spyOn(translators, 'en');
  action();
  const keys = translate.mock.calls.map(([key]) => key);
  translate.mockRestore();
  return keys;
}
