import { expect, test } from 'vitest';
import { parseOpenAddresses } from './open-addresses.ts';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';

test('the units of a building become one street record', () => {
  const csvText = `${HEADER}\n-74,40.71,12,Sample Rd,1,Springfield,,,07081,,a\n-74,40.71,12,Sample Rd,2,Springfield,,,07081,,b`;

  expect(parseOpenAddresses(csvText)).toEqual([
    { id: expect.any(String), formattedAddress: '12 Sample Rd, Springfield, 07081', lat: 40.71, lng: -74 },
  ]);
});

test('a row without a position is skipped', () => {
  expect(parseOpenAddresses(`${HEADER}\n,,12,Sample Rd,,Springfield,,,,,a`)).toEqual([]);
});

test('a file with other columns is refused', () => {
  expect(() => parseOpenAddresses('lon,lat,name\n1,2,a')).toThrow('NUMBER, STREET');
});
