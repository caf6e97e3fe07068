import { File } from 'expo-file-system';

import { runToCompletion } from '@/domain/incrementalTask';

import { createMapSourceWriter } from './mapFiles';

test('joins the chunks in one file', async () => {
  const url = runToCompletion(createMapSourceWriter()(['{"name":', '"Doña"}']));

  expect(await new File(url).text()).toBe('{"name":"Doña"}');
});

test('keeps an earlier source, which a map may still be loading', async () => {
  const writeMapSource = createMapSourceWriter();
  const firstUrl = runToCompletion(writeMapSource(['first']));

  runToCompletion(writeMapSource(['second']));

  expect(await new File(firstUrl).text()).toBe('first');
});

test('deletes the sources of the previous launch', () => {
  const writeInFirstLaunch = createMapSourceWriter();
  runToCompletion(writeInFirstLaunch(['first']));
  const staleUrl = runToCompletion(writeInFirstLaunch(['second']));

  runToCompletion(createMapSourceWriter()(['new']));

  expect(new File(staleUrl).exists).toBe(false);
});
