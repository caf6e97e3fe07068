import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

test.each([
  ['Walk 440 m, 6 min', 'Walk 440\u00a0m, 6\u00a0min'],
  ['1 more ride', '1 more ride'],
])('only a unit in "%s" is joined to its number', (text, expectedText) => {
  render(<AppText>{text}</AppText>);

  expect(screen.toJSON()).toMatchObject({ children: [expectedText] });
});
