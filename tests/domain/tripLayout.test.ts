import { projectCoordinates, unprojectPoint } from '../../src/domain/mercator';
import { groupPumpsByTown } from '../../src/domain/trip/pumpGroups';
import { positionGapLabel, spreadPositions, thinPumps } from '../../src/domain/trip/tripLayout';

const createPump = (city: string, routeKm: number, lat = 13, lng = 77) => ({
  routeKm,
  station: { city, state: 'Karnataka', lat, lng },
});

function listGroups(pumps) {
  return groupPumpsByTown(pumps).map((town) => [town.city, town.pumps.length]);
}

test('pumps of neighbouring towns that alternate form one group each', () => {
  const pumps = [createPump('Hubballi', 0), createPump('Dharwad', 8), createPump('Hubballi', 9)];
  expect(listGroups(pumps)).toEqual([
    ['Hubballi', 2],
    ['Dharwad', 1],
  ]);
});

test('a town that a return trip passes twice forms two groups', () => {
  expect(listGroups([createPump('Mysuru', 0), createPump('Mysuru', 280)])).toEqual([
    ['Mysuru', 1],
    ['Mysuru', 1],
  ]);
});

test.each([
  ['distant positions stay', [0.25, 0.75], [0.25, 0.75]],
  ['a close position moves on', [0.5, 0.5], [0.5, 0.625]],
  ['positions at the end move back', [1, 1], [0.875, 1]],
])('spreadPositions: %s', (_, positions, expectedPositions) => {
  expect(spreadPositions(positions, 0.125)).toEqual(expectedPositions);
});

test.each([
  [5, 1],
  [14, 2],
])('two pumps 1 km apart, and one out of view, at zoom %d get %d dots', (zoom, expectedCount) => {
  const pumps = [13.001, 13.01, 20].map((lat) => createPump('Tumakuru', 0, lat));
  const bounds = { south: 12, west: 76, north: 14, east: 78 };
  expect(thinPumps(pumps, [], { viewport: { zoom }, bounds })).toHaveLength(expectedCount);
});

test('a pump beside a stop or waypoint gets no dot', () => {
  const region = { viewport: { zoom: 6 }, bounds: { south: 12, west: 76, north: 14, east: 78 } };
  expect(thinPumps([createPump('Tumakuru', 0)], [{ lat: 13.05, lng: 77 }], region)).toEqual([]);
});

describe('the gap label on a map 320 points wide', () => {
  const ZOOM = 5;
  const topLeft = projectCoordinates({ lat: 20, lng: 70 }, ZOOM);
  const toCoordinates = ([x, y]: number[]) =>
    unprojectPoint({ x: topLeft.x + x, y: topLeft.y + y }, ZOOM);

  /** The road runs down the screen at `roadX`, from y = 100 to 300. All values are in points. */
  function getLabelPoint(roadX: number, pinPoints: number[][]) {
    const path = Array.from({ length: 101 }, (_, index) => [roadX, 100 + 2 * index]);
    const { lat: south, lng: east } = toCoordinates([320, 568]);
    const region = { viewport: { zoom: ZOOM }, bounds: { south, west: 70, north: 20, east } };
    const label = positionGapLabel(path.map(toCoordinates), pinPoints.map(toCoordinates), region);
    const { x, y } = projectCoordinates(label, ZOOM);
    return [Math.round(x - topLeft.x), Math.round(y - topLeft.y)];
  }

  test('lies on the middle of a stretch that has room', () => {
    expect(getLabelPoint(160, [[160, 100]])).toEqual([160, 200]);
  });

  test('moves along the road, away from a stop', () => {
    expect(getLabelPoint(160, [[180, 160]])).toEqual([160, 230]);
  });

  test('moves beside the road when stops leave no room on it', () => {
    const stops = [140, 200, 260].map((y) => [200, y]);
    expect(getLabelPoint(150, stops)).toEqual([103, 200]);
  });

  test('takes the side of the road that is away from the stops', () => {
    const stops = [140, 200, 260].map((y) => [120, y]);
    expect(getLabelPoint(170, stops)).toEqual([217, 200]);
  });

  test('moves to the side of the road that is on the screen', () => {
    expect(getLabelPoint(30, [])).toEqual([77, 200]);
  });
});
