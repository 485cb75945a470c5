import type { components } from '../src/api/schema';
import { getDistanceKm, type Coordinates } from '../src/domain/geo';
import { encodeCoordinates } from './feedEncoding';

/** One edge. Roads meet only where their ends are equal. */
export interface RoadLine {
  name: string;
  points: Coordinates[];
  /** The length by road, as a multiple of the drawn length. Defaults to 1. */
  lengthFactor?: number;
}

/** The body of `GET /roads`. */
export function encodeRoads(lines: RoadLine[], version: string): components['schemas']['Roads'] {
  const names = ['', ...new Set(lines.map(({ name }) => name))];
  const junctions = new Map<string, number>();
  function getJunction({ lat, lng }: Coordinates): number {
    const key = `${lat},${lng}`;
    junctions.set(key, junctions.get(key) ?? junctions.size);
    return junctions.get(key)!;
  }
  const vertices = lines.flatMap(({ name, points, lengthFactor = 1 }) =>
    points.map((point, index) => ({
      ...point,
      lengthKm: index === 0 ? 0 : getDistanceKm(points[index - 1], point) * lengthFactor,
      nameIndex: index === 0 ? 0 : names.indexOf(name),
    })),
  );
  return {
    formatVersion: 1,
    version,
    names,
    edges: {
      fromJunctions: lines.map(({ points }) => getJunction(points[0])),
      toJunctions: lines.map(({ points }) => getJunction(points[points.length - 1])),
      vertexCounts: lines.map(({ points }) => points.length),
    },
    vertices: {
      ...encodeCoordinates(vertices, 1e3),
      lengthsDecametres: vertices.map(({ lengthKm }) => Math.round(lengthKm * 100)),
      nameIndexes: vertices.map(({ nameIndex }) => nameIndex),
    },
  };
}
