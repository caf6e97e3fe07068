import { screen } from '@testing-library/react-native';

import { startGuidance } from '@test/guidance/startGuidance';

test('moving to within 40 m of a step’s end shows the next step', async () => {
  const { moveTo } = await startGuidance();

  moveTo(-50, 0);
  expect(screen.getByText('Walk to Lacson Street')).toBeOnTheScreen();

  moveTo(-35, 0);
  expect(screen.getByText('Wait for this jeep')).toBeOnTheScreen();
});

test('a point 200 m off the leg shows the off-route banner', async () => {
  const { moveTo } = await startGuidance();

  moveTo(-200, -200);

  expect(screen.getByText('You are off the route')).toBeOnTheScreen();
});
