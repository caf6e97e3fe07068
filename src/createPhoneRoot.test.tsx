import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '@test/fakes/services';

import { createPhoneRoot } from './createPhoneRoot';

async function mountRoot(mountCount: number) {
  const services = createFakeServices();
  const PhoneRoot = createPhoneRoot(services);
  for (let mountIndex = 0; mountIndex < mountCount; mountIndex++) {
    const { unmount } = render(<PhoneRoot />);
    await screen.findAllByRole('tab');
    unmount();
  }
  return services;
}

test('a launch does not restart the app', async () => {
  const { restartApp } = await mountRoot(1);

  expect(restartApp).not.toHaveBeenCalled();
});

test('a second mount in one runtime restarts the app on Android only', async () => {
  const { restartApp } = await mountRoot(2);

  expect(restartApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
