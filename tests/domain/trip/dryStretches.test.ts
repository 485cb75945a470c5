import { E85 } from '../support/fixtures';
import { createPetrolPump, createPlan, createPump, createRoad, getNames, toPoint } from './support';

const LINES = [createRoad('NH 1', toPoint(0), toPoint(900))];

function planWithStations(stations, request = {}) {
  return createPlan({
    lines: LINES,
    waypoints: [toPoint(0), toPoint(400.5)],
    stations,
    ...request,
  });
}

describe('a dry stretch of 300 km', () => {
  const stations = [
    createPump('Last', toPoint(100)),
    createPetrolPump('Early', toPoint(150)),
    createPetrolPump('Near', toPoint(272)),
    createPetrolPump('Late', toPoint(280)),
    createPetrolPump('OffRoad', toPoint(290, 3)),
    createPetrolPump('TooFar', toPoint(305)),
  ];

  test('is named after its last pump', () => {
    const plan = planWithStations(stations);

    expect(plan.dryStretches).toMatchObject([{ lengthKm: 301, from: { name: 'Last' }, to: null }]);
    expect(plan.stops[0]).toMatchObject({ kind: 'fillUp', dryStretchKm: 301 });
  });

  test('is crossed with the smallest top-up that keeps the reserve', () => {
    const plan = planWithStations(stations);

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
    expect(planWithStations(stations, { tankLitres: null }).stops[1]).toMatchObject({
      litres: null,
      ethanolPercent: 12,
    });
  });

  test('has a top-up that can be swapped', () => {
    const swaps = [{ stationId: 'iocl-Late', replacementId: 'iocl-Near' }];

    expect(getNames(planWithStations(stations).stops[1].alternatives)).toEqual(['Near', 'OffRoad']);
    expect(getNames(planWithStations(stations, { swaps }).stops)).toEqual(['Last', 'Near']);
  });

  test('asks for the E20 download when that is missing', () => {
    const plan = planWithStations(stations.slice(0, 1), { hasE20Data: false });

    expect(plan).toMatchObject({ verdict: 'needsE20Data', pumplessStretches: [] });
    expect(plan.itinerary.at(-1).leg).toMatchObject({ rangeLeftKm: 0, exceedsRange: true });
  });
});

test('a dry stretch runs between the pumps that are passed, also where they are no stops', () => {
  const plan = planWithStations([createPump('A', toPoint(6)), createPump('B', toPoint(395.5))], {
    hasE20Data: false,
  });

  expect(plan.stops).toEqual([]);
  expect(plan.dryStretches).toMatchObject([
    { lengthKm: 390, from: { name: 'A' }, to: { name: 'B' } },
  ]);
});

test('two dry stretches keep the pump between them', () => {
  const plan = planWithStations([createPump('A', toPoint(300, 5))], {
    waypoints: [toPoint(0), toPoint(600)],
    hasE20Data: false,
  });

  expect(plan.dryStretches).toMatchObject([{ to: { name: 'A' } }, { from: { name: 'A' } }]);
});

test('a pump across a river does not end a dry stretch', () => {
  const lines = [...LINES, createRoad('NH 2', toPoint(0), toPoint(0, 12), toPoint(300, 12))];

  const plan = planWithStations([createPump('A', toPoint(190, 12))], {
    lines,
    rangeKm: 300,
    hasE20Data: false,
    waypoints: [toPoint(60), toPoint(360)],
  });

  expect(plan).toMatchObject({ verdict: 'needsE20Data', stops: [] });
});

test('a dry stretch continues through a via point', () => {
  const plan = planWithStations([createPetrolPump('A', toPoint(120))], {
    waypoints: [toPoint(0), toPoint(150), toPoint(0)],
  });

  expect(plan.itinerary.map(({ kind }) => kind)).toEqual([
    'waypoint',
    'waypoint',
    'topUp',
    'waypoint',
  ]);
});

test('a top-up dilutes the flex fuel', () => {
  const plan = planWithStations(
    [createPump('A', toPoint(100), [E85]), createPetrolPump('B', toPoint(280))],
    {
      fuel: 'flex',
    },
  );

  expect(plan.stops[1]).toMatchObject({ kind: 'topUp', ethanolPercent: 47 });
});

test('a stretch with no pump of any kind decides the verdict, and is entered with a full tank', () => {
  const plan = planWithStations([
    createPetrolPump('A', toPoint(100)),
    createPetrolPump('B', toPoint(380.5)),
  ]);

  expect(plan.verdict).toBe('noPumpInRange');
  expect(plan.pumplessStretches).toMatchObject([
    { lengthKm: 281, from: { name: 'A' }, to: { name: 'B' } },
  ]);
  expect(plan.stops[0]).toMatchObject({ addedRangeKm: expect.closeTo(100, -0.5) });
});
