import { createFixtureStations } from '../../dev/standIns/fixtureStations';
import { getBreakEvenPrice, getMixCost, getMixEthanolPercent } from '../../src/domain/vehicle/cost';
import { findListedPrice } from '../../src/domain/vehicle/listedPrice';
import { createVehicleWithRange, getRangeKm } from '../../src/domain/vehicle/vehicle';

const MOTORCYCLE = { fuelType: null, tankLitres: 13, mileageKmPerLitre: 35, isSizeKnown: true };
const XP100 = { grade: 'E0', pricePerLitre: 167.35 };
const PETROL = { pricePerLitre: 102.12 };
const STATIONS = createFixtureStations('2027-01-10');

describe('the range', () => {
  test('is the tank times the mileage', () => {
    expect(getRangeKm(MOTORCYCLE)).toBe(455);
  });

  test('is 24% shorter on E85', () => {
    expect(getRangeKm(MOTORCYCLE, 'E85')).toBe(346);
  });

  test('is exact for a vehicle that was created from one', () => {
    const ranges = Array.from({ length: 951 }, (_, index) => 50 + index);
    expect(ranges.map((rangeKm) => getRangeKm(createVehicleWithRange(rangeKm)))).toEqual(ranges);
  });
});

describe('a mix', () => {
  test.each([
    ['E0', 0.5, 10],
    ['E0', 1, 0],
    ['E85', 0.2, 33],
  ])('of %s at a share of %d holds %d percent ethanol', (grade, share, expectedPercent) => {
    expect(getMixEthanolPercent(grade, share)).toBeCloseTo(expectedPercent);
  });

  test.each([
    [0, 1327.56, 2.92],
    [0.5, 1751.56, 3.71],
    [1, 2175.55, 4.45],
  ])('with a share of %d costs ₹%d a tank and ₹%d per km', (share, bill, costPerKm) => {
    expect(getMixCost(MOTORCYCLE, { fuel: XP100, petrol: PETROL, share })).toEqual({
      bill: expect.closeTo(bill, 1),
      costPerKm: expect.closeTo(costPerKm),
    });
  });

  test('has a cost only if each fuel in it has a price', () => {
    const fuel = { grade: 'E0', pricePerLitre: null };
    const hasCost = (share) => getMixCost(MOTORCYCLE, { fuel, petrol: PETROL, share }) !== null;
    expect([0, 0.5, 1].map(hasCost)).toEqual([true, false, false]);
  });
});

test('E85 breaks even with petrol at ₹102.12 when it costs ₹77.71', () => {
  expect(getBreakEvenPrice('E85', 102.12)).toBeCloseTo(77.71);
});

describe('the listed price', () => {
  test('comes from the nearest station that has one', () => {
    expect(findListedPrice(STATIONS, 'E0', { lat: 12.95, lng: 77.58 })).toMatchObject({
      productName: 'Power 100',
      pricePerLitre: 168,
      station: { name: 'Lalbagh Service Station' },
    });
  });

  test('of E20 is that of ordinary petrol, not premium', () => {
    expect(findListedPrice(STATIONS, 'E20', STATIONS[0])).toMatchObject({ pricePerLitre: 102.92 });
  });

  test.each([
    ['without an origin', null],
    ['far from every station', { lat: 34, lng: 77 }],
  ])('is the national median %s', (_, origin) => {
    expect(findListedPrice(STATIONS, 'E0', origin)).toMatchObject({
      pricePerLitre: 168,
      station: null,
    });
  });

  test('is null when no station lists the grade', () => {
    expect(findListedPrice([STATIONS[0]], 'E85', null)).toBeNull();
  });
});
