import { fontFamilies } from '@/theme/typography';

import { findBundleProblems } from './findBundleProblems';

const FONTS = [...Object.values(fontFamilies), 'Ionicons'];

function createBundle({ modulePaths = ['src/App.tsx'], fonts = FONTS }) {
  const assets = fonts.map((name) => ({ name, type: 'ttf', filePath: name }));
  return { platform: 'ios', bundlePath: 'index.hbc', modulePaths, assets };
}

test('accepts a package that has its own dev directory', () => {
  const bundle = createBundle({ modulePaths: ['src/App.tsx', 'node_modules/a/dev/index.js'] });

  expect(findBundleProblems(bundle)).toEqual([]);
});

test.each(['dev/previewServices.ts', 'test/fakes/map.tsx'])('reports %s', (modulePath) => {
  const bundle = createBundle({ modulePaths: ['src/App.tsx', modulePath] });

  expect(findBundleProblems(bundle)).toEqual([`contains ${modulePath}`]);
});

test('reports an unused font', () => {
  const bundle = createBundle({ fonts: [...FONTS, 'FontAwesome'] });

  expect(findBundleProblems(bundle)).toEqual(['contains FontAwesome']);
});

test('reports a missing font', () => {
  const bundle = createBundle({ fonts: Object.values(fontFamilies) });

  expect(findBundleProblems(bundle)).toEqual(['lacks Ionicons']);
});

test('reports module paths in an unknown format', () => {
  const bundle = createBundle({ modulePaths: ['project/src/App.tsx'] });

  expect(findBundleProblems(bundle)).toEqual(['lacks src/App.tsx']);
});
