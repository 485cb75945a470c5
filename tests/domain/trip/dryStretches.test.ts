import { E85 } from '../support/fixtures';
import { at, createPetrolPump, createPlan, createPump, createRoad, getNames } from './support';

const LINES = [createRoad('NH 1', at(0), at(900))];

function planWith(stations, request = {}) {
  return createPlan({ lines: LINES, waypoints: [at(0), at(400.5)], stations, ...request });
}

describe('a dry stretch of 300 km', () => {
  const stations = [
    createPump('Last', at(100)),
    createPetrolPump('Early', at(150)),
    createPetrolPump('Near', at(272)),
    createPetrolPump('Late', at(280)),
    createPetrolPump('OffRoad', at(290, 3)),
    createPetrolPump('TooFar', at(305)),
  ];

  test('is named after its last pump', () => {
    const plan = planWith(stations);

    expect(plan.dryStretches).toMatchObject([{ lengthKm: 301, from: { name: 'Last' }, to: null }]);
    expect(plan.stops[0]).toMatchObject({ kind: 'fillUp', dryStretchKm: 301 });
  });

  test('is crossed with the smallest top-up that keeps the reserve', () => {
    const plan = planWith(stations);

    expect(plan.verdict).toBe('needsTopUp');
    expect(plan.dryStretches[0].topUps).toMatchObject([
      {
        station: { name: 'Late' },
        stopNumber: 2,
        addedRangeKm: 101,
        litres: 4.5,
        ethanolPercent: 12,
      },
    ]);
    expect(plan.itinerary.at(-1).leg).toMatchObject({ rangeLeftKm: 50, exceedsRange: false });
  });

  test('has a top-up without litres when the tank size is unknown', () => {
    expect(planWith(stations, { tankLitres: null }).stops[1]).toMatchObject({
      litres: null,
      ethanolPercent: 12,
    });
  });

  test('has a top-up that can be swapped', () => {
    const swaps = [{ stationId: 'iocl-Late', replacementId: 'iocl-Near' }];

    expect(getNames(planWith(stations).stops[1].alternatives)).toEqual(['Near', 'OffRoad']);
    expect(getNames(planWith(stations, { swaps }).stops)).toEqual(['Last', 'Near']);
  });

  test('asks for the E20 download when that is missing', () => {
    const plan = planWith(stations.slice(0, 1), { hasE20Data: false });

    expect(plan).toMatchObject({ verdict: 'needsE20Data', pumplessStretches: [] });
    expect(plan.itinerary.at(-1).leg).toMatchObject({ rangeLeftKm: 0, exceedsRange: true });
  });
});

test('a dry stretch runs between the pumps that are passed, also where they are no stops', () => {
  const plan = planWith([createPump('A', at(6)), createPump('B', at(395.5))], {
    hasE20Data: false,
  });

  expect(plan.stops).toEqual([]);
  expect(plan.dryStretches).toMatchObject([
    { lengthKm: 390, from: { name: 'A' }, to: { name: 'B' } },
  ]);
});

test('two dry stretches keep the pump between them', () => {
  const plan = planWith([createPump('A', at(300, 5))], {
    waypoints: [at(0), at(600)],
    hasE20Data: false,
  });

  expect(plan.dryStretches).toMatchObject([{ to: { name: 'A' } }, { from: { name: 'A' } }]);
});

test('a pump across a river does not end a dry stretch', () => {
  const lines = [...LINES, createRoad('NH 2', at(0), at(0, 12), at(300, 12))];

  const plan = planWith([createPump('A', at(190, 12))], {
    lines,
    rangeKm: 300,
    hasE20Data: false,
    waypoints: [at(60), at(360)],
  });

  expect(plan).toMatchObject({ verdict: 'needsE20Data', stops: [] });
});

test('a dry stretch continues through a via point', () => {
  const plan = planWith([createPetrolPump('A', at(120))], { waypoints: [at(0), at(150), at(0)] });

  expect(plan.itinerary.map(({ kind }) => kind)).toEqual([
    'waypoint',
    'waypoint',
    'topUp',
    'waypoint',
  ]);
});

test('a top-up dilutes the flex fuel', () => {
  const plan = planWith([createPump('A', at(100), [E85]), createPetrolPump('B', at(280))], {
    fuel: 'flex',
  });

  expect(plan.stops[1]).toMatchObject({ kind: 'topUp', ethanolPercent: 47 });
});

test('a stretch with no pump of any kind decides the verdict, and is entered with a full tank', () => {
  const plan = planWith([createPetrolPump('A', at(100)), createPetrolPump('B', at(380.5))]);

  expect(plan.verdict).toBe('noPumpInRange');
  expect(plan.pumplessStretches).toMatchObject([
    { lengthKm: 281, from: { name: 'A' }, to: { name: 'B' } },
  ]);
  expect(plan.stops[0]).toMatchObject({ addedRangeKm: expect.closeTo(100, -0.5) });
});
