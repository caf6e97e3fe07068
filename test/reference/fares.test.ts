import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeFareQuote } from '@/domain/fares/computeFare';
import { bundledDataset } from '@/services/bundledDataset';
import { describeWithSharedData } from '@test/sharedData';

import { SHARED_DIRECTORY } from '../../scripts/support/paths';

const RATES_BY_GUIDE: Record<string, { baseFare: number; perKm: number }> = {
  'traditional,2023-10-08': { baseFare: 13, perKm: 1.8 },
  'modern_aircon,2023-10-08': { baseFare: 15, perKm: 2.2 },
  'traditional,2026-09-28': { baseFare: 14, perKm: 2 },
  'modern_aircon,2026-09-28': { baseFare: 17, perKm: 2.4 },
};

describeWithSharedData("fares against LTFRB's guides", () => {
  const lines = readFileSync(path.join(SHARED_DIRECTORY, 'cases/ltfrb_fares.csv'), 'utf8').split(
    '\n',
  );

  test.each(Object.entries(RATES_BY_GUIDE))(
    '%s: each fare is equal or ₱0.25 higher',
    (guide, rates) => {
      const rule = { ...bundledDataset.fareRules[0], ...rates, baseKm: 4, minFare: rates.baseFare };
      const rows = lines.filter((line) => line.startsWith(guide));

      expect(rows).toHaveLength(50);
      for (const row of rows) {
        const [distanceKm, regularFare, discountedFare] = row.split(',').slice(2).map(Number);
        const quote = computeFareQuote(rule, distanceKm * 1000);
        expect([regularFare, regularFare + 0.25]).toContain(quote.regular);
        expect([discountedFare, discountedFare + 0.25]).toContain(quote.discounted);
      }
    },
  );
});
