import { geocodeAddress, searchCities } from '@halal/contracts/places';
import { describe, expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { buildGazetteer } from './gazetteer.ts';
import { createGazetteerGeocoder, lookUpAddress } from './geocoder.ts';

const server = await setUpTestServer({ overrides: { geocoder: createGazetteerGeocoder() } });

describe('city search', () => {
  test.each([
    ['lond', 'London', 'United Kingdom'],
    ['London, Can', 'London', 'Canada'],
    ['London, UK', 'London', 'United Kingdom'],
    ['koln', 'Köln', 'Germany'],
    ['lumpur', 'Kuala Lumpur', 'Malaysia'],
  ])('%s finds %s, %s first', async (query, name, region) => {
    const { items } = await searchCities(server.guestClient, query);

    expect(items[0]).toMatchObject({ name, region });
  });

  test.each([
    ['Makkah', 'Mecca'],
    ['Madinah', 'Medina'],
    ['Bombay', 'Mumbai'],
    ['München', 'Munich'],
    ['Cologne', 'Köln'],
    ['Wien', 'Vienna'],
    ['القاهرة', 'Cairo'],
  ])('the alternate name %s finds %s first', async (query, name) => {
    const { items } = await searchCities(server.guestClient, query);

    expect(items[0]).toMatchObject({ name });
  });

  test('the start of an alternate name finds its city', async () => {
    const { items } = await searchCities(server.guestClient, 'Münch');

    expect(items[0]).toMatchObject({ name: 'Munich' });
  });

  test("a city's own name ranks above a larger city's alternate name", async () => {
    const { items } = await searchCities(server.guestClient, 'Victoria');

    expect(items[0]).toMatchObject({ name: 'Victoria' });
  });

  test('a query of punctuation finds nothing', async () => {
    expect((await searchCities(server.guestClient, '%')).items).toEqual([]);
  });

  test('an empty query suggests the cities with the most listings', async () => {
    await createBusiness(server);
    await createBusiness(server, { lat: 48.86, lng: 2.35 });
    await createBusiness(server, { lat: 48.87, lng: 2.36 });

    const { items } = await searchCities(server.guestClient, '');

    expect(items.map(({ name }) => name)).toEqual(['Paris', 'London']);
  });
});

describe('locality lookup', () => {
  test.each([
    ['12 Sample Road, London E1 6AN', 'London, United Kingdom'],
    ['5 London Road, Leicester', 'Leicester, United Kingdom'],
    ['3 rue de Paris Lyon', 'Lyon, France'],
    ['100 Main St, Springfield, IL', 'Springfield, IL, United States'],
  ])('%s is in %s', async (address, formattedAddress) => {
    const member = await server.createMember();

    const { place } = await geocodeAddress(member.client, address);

    expect(place).toMatchObject({ formattedAddress, precision: 'locality' });
  });

  test('an unknown address has no match', async () => {
    const member = await server.createMember();

    expect(await geocodeAddress(member.client, '9 Qqq Zzz')).toEqual({ place: null });
  });
});

describe('street lookup', () => {
  const record = { id: 'abc123', formattedAddress: '12 Sample Rd, Springfield', lat: 40.71, lng: -74 };
  const gazetteer = buildGazetteer([record]);

  test.each(['12 Sample Rd, Springfield', '12 SAMPLE ROAD springfield', 'Sample Road 12, 07081 Springfield'])(
    '%s matches at street level',
    (address) => {
      expect(lookUpAddress(gazetteer, address)).toEqual({ ...record, precision: 'street' });
    },
  );

  test.each(['12 Sample Rd, Shelbyville', '14 Sample Rd, Springfield'])('%s does not match', (address) => {
    expect(lookUpAddress(gazetteer, address)).toBeNull();
  });
});
