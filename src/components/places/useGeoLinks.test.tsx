import { act, screen } from '@testing-library/react-native';

import type { SubscribeToLinks } from '@/services/links';
import { createPoint } from '@test/fixtures/dataset';
import { endGuidance, startGuidance } from '@test/guidance/startGuidance';
import { renderApp } from '@test/renderApp';
import { searchTrip, openTab, pressButton } from '@test/userActions';

const POINT_LINK = `geo:${createPoint(0, 0).join(',')}`;
const DESTINATION = { name: /^To: Lacson Street/ };

function createLinks(initialLink?: string) {
  let reportLink: (link: string) => void;
  const subscribeToLinks: SubscribeToLinks = (listener) => {
    reportLink = listener;
    if (initialLink) void Promise.resolve(initialLink).then(listener);
    return jest.fn();
  };
  return {
    subscribeToLinks,
    openLink: (link: string) => act(() => Promise.resolve(reportLink(link))),
  };
}

async function launchApp(initialLink?: string) {
  const { subscribeToLinks, openLink } = createLinks(initialLink);
  await renderApp({ subscribeToLinks });
  return openLink;
}

test('the link that launches the app fills To', async () => {
  await launchApp(POINT_LINK);

  expect(await screen.findByRole('button', DESTINATION)).toBeOnTheScreen();
});

test('a link opened on another tab shows Plan with To filled', async () => {
  const openLink = await launchApp();
  await openTab('Settings');

  await openLink(POINT_LINK);

  expect(await screen.findByRole('button', DESTINATION)).toBeOnTheScreen();
});

test('a link opened on Results adds no recent trip', async () => {
  const openLink = await launchApp();
  await searchTrip('Bata Church', 'Capitol Park');

  await openLink(POINT_LINK);

  expect(await screen.findAllByText('From Bata Church')).toHaveLength(1);
});

test('a link opened during guidance waits until the rider is back on Plan', async () => {
  const { subscribeToLinks, openLink } = createLinks();
  await startGuidance({ subscribeToLinks });

  await openLink(POINT_LINK);
  expect(screen.getByText(/^Your trip continues/)).toBeOnTheScreen();
  await endGuidance();
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByRole('button', DESTINATION)).toBeOnTheScreen();
});

test('a link with a name lists its matches', async () => {
  await launchApp('geo:0,0?q=Bata+Church');

  expect(await screen.findByRole('button', { name: /^Bata Church,/ })).toBeOnTheScreen();
});

test('a link to another province is explained', async () => {
  await launchApp('geo:14.5995,120.9842');

  expect(await screen.findByText('Outside the covered area')).toBeOnTheScreen();
});
