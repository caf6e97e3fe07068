import { expect, test } from './support/fixtures';
import { setScenario } from './support/scenario';

test('a played trip announces every step in order and ends in arrival', async ({ app, page }) => {
  const spokenTexts: string[] = [];
  await page.exposeFunction('recordSpeech', (text: string) => spokenTexts.push(text));
  await page.addInitScript('speechSynthesis.speak = ({ text }) => recordSpeech(text);');
  await app.open();
  await app.openTrip('Bacolod Public Plaza', 'University of St. La Salle');
  await app.pressButton('Start guidance');
  await app.getButton('End').waitFor();

  await setScenario(page, { isPlaying: true, playbackRate: 60 });

  await expect(page.getByText('You have arrived')).toBeVisible({ timeout: 150_000 });
  await expect
    .poll(() => spokenTexts)
    .toEqual(
      [
        /^Walk/,
        /^Wait for/,
        /^In .*Get off near La Salle/,
        /^Get ready/,
        /^Get off here\. Walk/,
        /^You have arrived/,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
});
