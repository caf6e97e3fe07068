import { expect, test } from './support/fixtures';

const ORIGIN = 'Libertad Market';
const SILAY_CATHEDRAL = 'San Diego Pro-Cathedral';

test.describe('a trip from Libertad Market to Silay’s cathedral', () => {
  test('offers a recommended option and alternatives with fares', async ({ app, server }) => {
    await app.open(server);

    await app.searchTrip(ORIGIN, SILAY_CATHEDRAL);

    await expect(app.getButton(/^Recommended.*₱\d+/)).toBeVisible();
    await expect(app.getButton(/^(?!Recommended).*₱\d+/)).toBeAttached();
  });

  test('opens with its map and steps', async ({ app, page, sharedServer }) => {
    await app.open(sharedServer);

    await app.openTrip(ORIGIN, SILAY_CATHEDRAL);

    await expect(page.locator('[data-rendering="false"]:visible canvas').last()).toBeVisible();
    await expect(page.getByText(/^(Walk|Ride|Get off) /)).toContainText([
      /^Walk \d+\sm to /,
      'Ride SIL toward Silay',
      'Get off at Silay Cathedral',
      `m to ${SILAY_CATHEDRAL}`,
    ]);
  });
});
