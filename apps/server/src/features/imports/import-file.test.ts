import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { importContent } from '../../../../../test/factories/imports.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { editBusiness } from '../businesses/writes.ts';
import { BATCH_SIZE } from './import-run.ts';

const server = await setUpTestServer();

const HEADER = 'id,name,lat,lng,halal,category,phone';

function importRows(rows, options) {
  return importContent(server, [HEADER, ...rows].join('\n'), options);
}

function listListings() {
  return server.database('businesses').orderBy(['name', 'id']);
}

function listOutcomes({ results }) {
  return results.map(({ outcome }) => outcome);
}

describe('new listings', () => {
  test('a row becomes an approved listing that takes no payments', async () => {
    await importRows(['node/1,Olive Grill,51.5,-0.07,yes,restaurant,']);

    expect(await listListings()).toMatchObject([
      {
        status: 'approved',
        accepts_payments: false,
        halal_status: 'declared',
        time_zone: 'Europe/London',
        source_attribution: '© OpenStreetMap contributors',
      },
    ]);
  });

  test('every row gets an outcome, and a bad row does not stop the others', async () => {
    const { results } = await importRows([
      ',Olive Grill,north,-0.07,yes,restaurant,',
      ',Cedar Cafe,51.5,-0.07,yes,cafe,',
      ',The Cedar Café,51.5005,-0.07,yes,cafe,',
    ]);

    expect(results).toMatchObject([
      { rowNumber: 2, outcome: 'rejected', reason: expect.stringContaining('lat="north"') },
      { rowNumber: 3, outcome: 'created' },
      { rowNumber: 4, outcome: 'duplicate', businessId: results[1].businessId },
    ]);
  });

  test('the same name 150 m away is another listing', async () => {
    const report = await importRows([',Olive Grill,51.5,-0.07,yes,,', ',Olive Grill,51.50135,-0.07,yes,,']);

    expect(listOutcomes(report)).toEqual(['created', 'created']);
  });

  test('the duplicate rule holds across the antimeridian', async () => {
    await importRows([',Olive Grill,-16.8,179.9999,yes,,']);

    expect(listOutcomes(await importRows([',Olive Grill,-16.8,-179.9999,yes,,']))).toEqual(['duplicate']);
  });

  test('option defaults fill blank cells', async () => {
    await importRows([',Olive Grill,51.5,-0.07,,,'], { category: 'cafe', halalStatus: 'certified', certifier: 'HC' });

    expect(await listListings()).toMatchObject([{ category: 'cafe', halal_status: 'certified', certifier: 'HC' }]);
  });

  test('a certified row without a certifier is rejected', async () => {
    expect(listOutcomes(await importRows([',Olive Grill,51.5,-0.07,certified,,']))).toEqual(['rejected']);
  });

  test('a file without a category column needs a default', async () => {
    const { results } = await importContent(server, 'name,lat,lng,halal\nOlive Grill,51.5,-0.07,yes');

    expect(results).toMatchObject([{ outcome: 'rejected', reason: expect.stringContaining('--category') }]);
  });

  test('hours that cannot be represented become unknown and are counted', async () => {
    const { summary } = await importContent(server, 'name,lat,lng,halal,type,hours\nA,1,1,yes,cafe,sunrise-sunset');

    expect(summary.unknownHoursCount).toBe(1);
    expect(await listListings()).toMatchObject([{ hours: null }]);
  });

  test('a duplicate is found across batches', async () => {
    const rows = Array.from({ length: BATCH_SIZE }, (_, index) => `,Stall ${index},51.5,${index / 100},yes,,`);

    const { results } = await importRows([...rows, rows[0]]);

    expect(results.filter(({ outcome }) => outcome !== 'created')).toMatchObject([
      { rowNumber: BATCH_SIZE + 2, outcome: 'duplicate' },
    ]);
  });

  test('two imports at once create each listing once', async () => {
    const rows = [',Olive Grill,51.5,-0.07,yes,,'];

    await Promise.all([importRows(rows), importRows(rows)]);

    expect(await listListings()).toHaveLength(1);
  });
});

describe('source ids', () => {
  test('an id updates its listing and never blanks a field', async () => {
    await importRows(['1,Olive Grill,51.5,-0.07,yes,restaurant,020 7946 0001']);

    const report = await importRows(['1,Zeytin,51.5,-0.07,yes,,']);

    expect(listOutcomes(report)).toEqual(['updated']);
    expect(await listListings()).toMatchObject([
      { name: 'Zeytin', search_name: 'zeytin', category: 'restaurant', phone: '020 7946 0001' },
    ]);
  });

  test('option defaults do not apply to an existing listing', async () => {
    await importRows(['1,Olive Grill,51.5,-0.07,yes,restaurant,']);

    const options = { category: 'cafe', halalStatus: 'certified', certifier: 'HC' };
    const report = await importRows(['1,Olive Grill,51.5,-0.07,,,'], options);

    expect(listOutcomes(report)).toEqual(['unchanged']);
  });

  test("an update keeps an administrator's edit", async () => {
    await importRows(['1,Olive Grill,51.5,-0.07,yes,restaurant,020 7946 0001']);
    const [listing] = await listListings();
    await editBusiness(server.database, listing, { name: 'Zeytin', lat: 52 });

    await importRows(['1,Olive Grill,51.5,-0.0701,yes,restaurant,020 7946 0002']);

    expect(await listListings()).toMatchObject([{ name: 'Zeytin', lat: 52, lng: -0.07, phone: '020 7946 0002' }]);
  });

  test('an OpenStreetMap id holds across sources', async () => {
    await importRows(['node/1,Olive Grill,51.5,-0.07,yes,,'], { source: 'first' });

    expect(listOutcomes(await importRows(['node/1,Zeytin,51.6,-0.07,yes,,'], { source: 'second' }))).toEqual([
      'updated',
    ]);
  });

  test('coordinates that differ only by rounding leave a listing unchanged', async () => {
    await importRows(['node/1,Olive Grill,51.5012345,-0.0712345,yes,,']);

    expect(listOutcomes(await importRows(['node/1,Olive Grill,51.50123,-0.07123,yes,,']))).toEqual(['unchanged']);
  });

  test('a row without a postcode does not remove the postcode from the address', async () => {
    const header = 'id,name,lat,lng,halal,category,address,postcode';
    await importContent(server, `${header}\nnode/1,Olive Grill,51.5,-0.07,yes,cafe,1 High St,E1 6AN`);

    await importContent(server, `${header}\nnode/1,Olive Grill,51.5,-0.07,yes,cafe,1 High St,`);

    expect(await listListings()).toMatchObject([{ address: '1 High St, E1 6AN' }]);
  });

  test('another id holds only within its source', async () => {
    await importRows(['1,Olive Grill,51.5,-0.07,yes,,'], { fileName: 'first.csv' });

    const report = await importRows(['1,Zeytin,51.5,-0.07,yes,,'], { fileName: 'second.csv' });

    expect(listOutcomes(report)).toEqual(['created']);
  });

  test.each([
    ['another business', ['1,Cedar Cafe,51.501,-0.07,yes,,']],
    ['another branch of a chain', ['1,Olive Grill,53.4,-2.2,yes,,']],
    ['a neighbor in a renumbered file', ['1,Cedar Cafe,51.5,-0.07,yes,,', '2,Olive Grill,51.5,-0.07,yes,,']],
  ])('an id that is reused for %s does not overwrite the listing', async (_, rows) => {
    await importRows(['1,Olive Grill,51.5,-0.07,yes,,']);
    const [listing] = await listListings();

    await importRows(rows);

    const listings = await listListings();
    expect(listings).toHaveLength(2);
    expect(listings).toContainEqual(listing);
  });
});

describe('rows marked not halal', () => {
  test.each([
    ['id', 'node/1,Zeytin,51.6,-0.07,no,,'],
    ['the duplicate rule', ',Olive Grill,51.5,-0.07,not halal,,'],
  ])('a row is rejected and suspends the listing that it matches by %s', async (_, row) => {
    await importRows(['node/1,Olive Grill,51.5,-0.07,yes,,']);

    expect(listOutcomes(await importRows([row]))).toEqual(['rejected']);
    expect(await listListings()).toMatchObject([{ name: 'Olive Grill', status: 'suspended' }]);
  });

  test('an edited listing is flagged for review instead', async () => {
    await importRows(['node/1,Olive Grill,51.5,-0.07,yes,,']);
    const [listing] = await listListings();
    await editBusiness(server.database, listing, { phone: '020 7946 0001' });

    await importRows(['node/1,Olive Grill,51.5,-0.07,no,,']);

    expect(await listListings()).toMatchObject([
      { status: 'approved', review_reason: expect.stringContaining('not halal') },
    ]);
  });

  test('a later import does not bring a suspended listing back', async () => {
    await importRows([',Olive Grill,51.5,-0.07,yes,,']);
    await importRows([',Olive Grill,51.5,-0.07,no,,']);

    await importRows([',Olive Grill,51.5,-0.07,yes,,']);

    expect(await listListings()).toMatchObject([{ status: 'suspended' }]);
  });
});

describe('any file', () => {
  // Few values, so that rows collide by id, name and position.
  const rowsArbitrary = fc.array(
    fc
      .tuple(
        fc.constantFrom('', '1', '2', 'node/1', 'node/2'),
        fc.constantFrom('Olive Grill', 'Olive Grill Express', 'Cedar Cafe'),
        fc.constantFrom('51.5', '51.5007', '51.5014', '52'),
        fc.constant('-0.07'),
        fc.constantFrom('yes', 'yes', 'only', 'no', 'certified'),
        fc.constantFrom('', 'cafe'),
        fc.constantFrom('', '020 7946 0001'),
      )
      .map((cells) => cells.join(',')),
    { minLength: 1, maxLength: 6 },
  );

  function assertForAnyFile(check) {
    const property = fc.asyncProperty(rowsArbitrary, rowsArbitrary, async (earlierRows, rows) => {
      await server.database('businesses').delete();
      await importRows(earlierRows);
      await check(rows);
    });
    return fc.assert(property, { seed: 1, numRuns: 40 });
  }

  test('a second import changes nothing', () =>
    assertForAnyFile(async (rows) => {
      await importRows(rows);
      const listings = await listListings();

      await importRows(rows);

      expect(await listListings()).toEqual(listings);
    }));

  test('a dry run changes nothing and predicts the outcomes', () =>
    assertForAnyFile(async (rows) => {
      const listings = await listListings();

      const dryRunReport = await importRows(rows, { isDryRun: true });

      expect(await listListings()).toEqual(listings);
      expect(listOutcomes(dryRunReport)).toEqual(listOutcomes(await importRows(rows)));
    }));
});
