import { renderAsync, screen } from '@testing-library/react-native';
import { Text, type ViewProps } from 'react-native';

import { GuardedFlashList } from './GuardedFlashList';

function createList(data: string[]) {
  return <GuardedFlashList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (element.parent && !(element.props as ViewProps).onLayout) element = element.parent;
  return (element.props as { onLayout: (event: unknown) => void }).onLayout;
}

test('ignores the layout that a row reports after its removal', async () => {
  await renderAsync(createList(['Home', 'Work']));
  const reportLayout = findLayoutHandler('Work');

  await screen.rerenderAsync(createList(['Home']));

  const event = { nativeEvent: { layout: { width: 390, height: 56 } } };
  expect(() => reportLayout(event)).not.toThrow();
});
