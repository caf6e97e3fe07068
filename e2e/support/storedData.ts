import type { Page } from '@playwright/test';

const POINT = { lat: 10.67, lng: 122.95 };

export function createRecord(keyPrefix: string, index: number, fields: object): [string, string] {
  const timestamp = `2027-01-0${index + 1}T00:00:00.000Z`;
  const value = {
    id: `${keyPrefix}${index}`,
    createdAt: timestamp,
    searchedAt: timestamp,
    ...fields,
  };
  return [`${keyPrefix}/${value.id}`, JSON.stringify({ formatVersion: 1, value })];
}

export const PLACES_AND_RECENTS = [
  ...[
    ['Home', 'Lizares Avenue, near Libertad Market, Bacolod'],
    ['Work', 'Ayala Malls Capitol Central, Bacolod'],
    ['Lola’s house', 'Rizal Street, Silay'],
  ].map(([label, address], index) =>
    createRecord('savedPlace', index, { ...POINT, label, address }),
  ),
  ...[
    ['Work', 'Corazon Locsin Montelibano Memorial Regional Hospital'],
    ['Libertad Market', 'The Ruins'],
    ['Home', 'SM City Bacolod'],
  ].map((labels, index) => {
    const [from, to] = labels.map((label) => ({ ...POINT, label, source: 'search' }));
    return createRecord('recentSearch', index, { from, to });
  }),
];

export async function seedStorage(page: Page, entries: [key: string, text: string][]) {
  await page.addInitScript((items) => {
    for (const [key, text] of items) localStorage.setItem(key, text);
  }, entries);
}
