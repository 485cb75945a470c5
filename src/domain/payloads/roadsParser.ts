import * as v from 'valibot';

import type { Steps } from '../steps';
import { RoadNetwork, type RoadColumns } from '../trip/roadNetwork';
import { PolylineIndex } from '../trip/roads/polylineIndex';
import { integerColumnSchema } from '../schemas';
import { decodeDeltas, isValidColumn } from './integerColumns';

const UNITS_PER_DEGREE = 1e3;
const DECAMETRES_PER_KM = 100;

/** `Roads` in server/openapi.yaml. */
const roadsSchema = v.object({
  formatVersion: v.literal(1),
  names: v.array(v.string()),
  edges: v.object({
    fromJunctions: integerColumnSchema,
    toJunctions: integerColumnSchema,
    vertexCounts: integerColumnSchema,
  }),
  vertices: v.object({
    latDeltas: integerColumnSchema,
    lngDeltas: integerColumnSchema,
    lengthsDecametres: integerColumnSchema,
    nameIndexes: integerColumnSchema,
  }),
});

type RoadsRecord = v.InferOutput<typeof roadsSchema>;

/** Reads the body of `GET /roads`. Null when `text` is corrupt or has an unknown format. */
export function* parseRoads(text: string): Steps<RoadNetwork | null> {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  yield;
  if (!json.success || !v.is(roadsSchema, json.output)) return null;
  yield;
  const columns = decodeColumns(json.output);
  if (!columns) return null;
  yield;
  const index = new PolylineIndex(columns);
  yield;
  return new RoadNetwork(columns, index);
}

function decodeColumns({ names, edges, vertices }: RoadsRecord): RoadColumns | null {
  const { fromJunctions, toJunctions, vertexCounts } = edges;
  const { lengthsDecametres, nameIndexes } = vertices;
  const edgeCount = vertexCounts.length;
  const lineStarts = decodeDeltas([0, ...vertexCounts], 1);
  const vertexCount = lineStarts[edgeCount];
  const lats = decodeDeltas(vertices.latDeltas, UNITS_PER_DEGREE);
  const lngs = decodeDeltas(vertices.lngDeltas, UNITS_PER_DEGREE);
  const isValid =
    edgeCount > 0 &&
    isValidColumn(vertexCounts, edgeCount, 2, Infinity) &&
    isValidColumn(fromJunctions, edgeCount, 0, 2 * edgeCount) &&
    isValidColumn(toJunctions, edgeCount, 0, 2 * edgeCount) &&
    isValidColumn(lats, vertexCount, -90, 90) &&
    isValidColumn(lngs, vertexCount, -180, 180) &&
    isValidColumn(lengthsDecametres, vertexCount, 0, Infinity) &&
    isValidColumn(nameIndexes, vertexCount, 0, names.length - 1);
  if (!isValid) return null;

  const kms = new Float64Array(vertexCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    let decametres = 0;
    for (let vertex = lineStarts[edge] + 1, end = lineStarts[edge + 1]; vertex < end; vertex++) {
      decametres += lengthsDecametres[vertex];
      kms[vertex] = decametres / DECAMETRES_PER_KM;
    }
  }
  return { lats, lngs, kms, lineStarts, fromJunctions, toJunctions, names, nameIndexes };
}
