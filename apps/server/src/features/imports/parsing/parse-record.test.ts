import { formatMinuteOfDay } from '@halal/domain/opening-hours';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readSourceFile } from '../reading/read-file.ts';
import { parseDate } from './dates.ts';
import { parseHours } from './hours.ts';
import { parseRecord } from './parse-record.ts';

function readRecords(text) {
  return [...readSourceFile(Buffer.from(text)).records];
}

function parseRows(text) {
  return readRecords(text).map((record) => parseRecord(record, { source: 'test' }));
}

function parseFields(fields) {
  const defaults = { name: 'Olive Grill', lat: '51.5', lng: '-0.07', halalStatus: 'yes' };
  return parseRecord({ rowNumber: 2, fields: { ...defaults, ...fields } }, { source: 'test' });
}

describe('CSV', () => {
  test.each([
    ['commas', 'name,lat,lng,halal\nOlive Grill,51.5,-0.07,yes'],
    ['semicolons and decimal commas', 'name;lat;lng;halal\nOlive Grill;51,5;-0,07;yes'],
    ['tabs', 'name\tlat\tlng\thalal\nOlive Grill\t51.5\t-0.07\tyes'],
    ['a BOM and CRLF', '\uFEFF"name",lat,lng,halal\r\nOlive Grill,51.5,-0.07,yes\r\n'],
    ['header synonyms', ' Business Name ,LATITUDE,Longitude (°),Halal Status\nOlive Grill,51.5,-0.07,YES'],
    ['a title and empty rows', 'Halal places, 2026\n\nname;lat;lng;halal\n;;;\nOlive Grill;51.5;-0.07;yes\n\n'],
    ['exponents', 'name,lat,lng,halal\nOlive Grill,5.15E+01,-7E-02,yes'],
    ['hemispheres', 'name,lat,lng,halal\nOlive Grill,51.5° N,0.07° W,yes'],
  ])('reads %s', (_, text) => {
    expect(parseRows(text)).toMatchObject([{ name: 'Olive Grill', lat: 51.5, lng: -0.07, isHalal: true }]);
  });

  test('an id and a postcode that are written as 12.0 are whole numbers', () => {
    const [row] = parseRows('id,name,lat,lng,halal,address,zip\n101.0,Olive Grill,40.7,-74,yes,1 Main St,10001.0');

    expect(row).toMatchObject({ sourceKey: { source_id: '101' }, columns: { address: '1 Main St, 10001' } });
  });

  test('row numbers are those of the spreadsheet', () => {
    const records = readRecords('Title\nname,lat,lng,address\nA,1,1,"1 High St\nLondon"\n\nB,2,2,');

    expect(records.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
  });

  test('an unclosed quote affects only its own row', () => {
    const records = readRecords('name,lat,lng\n"Broken,1,1\nSecond,2,2\n"Third, Ltd",3,3');

    expect(records).toMatchObject([
      { syntaxError: expect.stringContaining('quotation mark') },
      { fields: { name: 'Second' }, syntaxError: undefined },
      { fields: { name: 'Third, Ltd' }, syntaxError: undefined },
    ]);
  });

  test('a row with more cells than columns is rejected instead of misread', () => {
    expect(() => parseRows('name,halal,lat,lng\nOlive Grill,yes,51,5,-0,07')).toThrow('6 cells under 4 columns');
  });

  test.each([
    ['a file that is not UTF-8', Buffer.from('name,lat,lng\nCafé,1,1', 'latin1'), 'UTF-8'],
    ['UTF-16 without a byte order mark', Buffer.from('name,lat,lng\nOlive,1,1', 'utf16le'), 'UTF-8'],
    ['a workbook', Buffer.from('504b030414000600', 'hex'), 'workbook'],
    ['an empty file', Buffer.from(''), 'empty'],
    ['a header without a position', Buffer.from('name,address\nOlive Grill,1 High St'), 'columns: lat, lng'],
    ['GeoJSON after a comment', Buffer.from('// Export\n{"type": "FeatureCollection"}'), 'not valid JSON'],
    ['truncated JSON', Buffer.from('{"features": ['), 'not valid JSON'],
  ])('%s gets a message that names the cause', (_, content, cause) => {
    expect(() => readSourceFile(content)).toThrow(cause);
  });
});

describe('GeoJSON', () => {
  test('reads an OpenStreetMap building at its center', () => {
    const properties = {
      '@id': 'way/7',
      name: 'Olive Grill',
      amenity: 'fast_food',
      'diet:halal': 'only',
      cuisine: 'Turkish;kebap',
      'addr:housenumber': '12',
      'addr:street': 'Sample Road',
      'addr:city': 'London',
      website: 'example.com/olive',
    };
    const ring = [
      [10, 50],
      [12, 50],
      [12, 52],
      [10, 50],
    ];
    const feature = { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };

    const [row] = parseRows(JSON.stringify({ type: 'FeatureCollection', features: [feature] }));

    expect(row).toMatchObject({ lat: 51, lng: 11, sourceKey: { source: '', source_id: 'way/7' } });
    expect(row.columns).toMatchObject({
      category: 'restaurant',
      halal_status: 'declared',
      menu_scope: 'whole',
      cuisines: ['turkish', 'kebab'],
      address: '12 Sample Road, London',
      website: 'https://example.com/olive',
    });
  });

  test('the rejection of a feature without numeric coordinates names its geometry', () => {
    const feature = { properties: { name: 'Olive Grill' }, geometry: { type: 'Point', coordinates: ['N/A', 51.5] } };

    expect(() => parseRows(JSON.stringify({ features: [feature] }))).toThrow('geometry.coordinates');
  });

  test('an entry that is not a feature affects only its own row', () => {
    const records = readRecords(JSON.stringify({ features: [null, { properties: { name: 'Second' } }] }));

    expect(records).toMatchObject([{ syntaxError: 'not a GeoJSON feature' }, { fields: { name: 'Second' } }]);
  });
});

describe('values', () => {
  test.each([
    [{ name: undefined }, 'name is blank'],
    [{ lat: '95' }, 'lat="95" is not a decimal number'],
    [{ lat: '0', lng: '0' }, 'unknown position'],
    [{ halalStatus: undefined }, '--halal-status'],
    [{ halalStatus: 'maybe' }, 'halalStatus="maybe" is not recognized'],
    [{ certificateExpiresOn: '01/02/2028' }, 'ambiguous (2028-02-01 or 2028-01-02)'],
  ])('%o rejects the row', (fields, reason) => {
    expect(() => parseFields(fields)).toThrow(reason);
  });

  test('diet:halal=yes is declared, and says nothing about the menu', () => {
    const [row] = parseRows('name,lat,lng,diet:halal\nOlive Grill,51.5,-0.07,yes');

    expect(row.columns).toMatchObject({ halal_status: 'declared', menu_scope: undefined });
  });

  test('an invalid optional value is left out and reported', () => {
    const row = parseFields({ website: 'javascript:alert(1)' });

    expect(row).toMatchObject({ columns: { website: undefined }, warnings: [expect.stringContaining('website=')] });
  });

  test.each([
    '2028-03-25',
    '25/03/2028',
    '3/25/2028',
    '25.03.2028',
    '25 Mar 2028',
    'March 25, 2028',
    '2028-03-25 00:00',
  ])('%s is 2028-03-25', (text) => {
    expect(parseDate(text)).toBe('2028-03-25');
  });
});

describe('hours', () => {
  const formatDay = (intervals) =>
    intervals.map(({ opensAt, closesAt }) => `${opensAt / 60}-${closesAt / 60}`).join(',');

  test.each([
    ['Mo-Su 11:00-26:00', '11-26|11-26|11-26|11-26|11-26|11-26|11-26'],
    ['Su - We 17:00 - 21:45', '17-21.75|17-21.75|17-21.75||||17-21.75'],
    ['Fr 18:00-02:00; Sa off', '||||18-26||'],
    ['Mo-Tu 12:00-15:00, Tu 18:00-22:00', '12-15|12-15,18-22|||||'],
    ['Mo-Tu 12:00-15:00; Tu 18:00-22:00', '12-15|18-22|||||'],
    ['Sa,Su,PH 10:00-16:00; PH off', '|||||10-16|10-16'],
    ['24/7', '0-24|0-24|0-24|0-24|0-24|0-24|0-24'],
    ['Mon-Wed 9am-5pm', '9-17|9-17|9-17||||'],
    ['Mo 9:00-17:00', '9-17||||||'],
  ])('%s is read', (text, expectedWeek) => {
    expect(parseHours(text).weekly.map(formatDay).join('|')).toBe(expectedWeek);
  });

  test.each(['Apr-Sep Mo-Su 09:00-19:00', 'Mo-Su 11:00+', 'sunrise-sunset', 'Mo-Fr 9-5', 'Mo-Fr', 'off', 'call us'])(
    '%s is unknown',
    (text) => {
      expect(parseHours(text)).toBeNull();
    },
  );

  test('any interval of up to 24 hours survives formatting and parsing', async () => {
    const property = fc.property(fc.nat(1439), fc.integer({ min: 1, max: 1440 }), (opensAt, duration) => {
      const closesAt = opensAt + duration;
      const hours = parseHours(`Mo ${formatMinuteOfDay(opensAt)}-${formatMinuteOfDay(closesAt)}`);

      expect(hours.weekly[0]).toEqual([{ opensAt, closesAt }]);
    });

    await fc.assert(property, { seed: 1 });
  });
});
