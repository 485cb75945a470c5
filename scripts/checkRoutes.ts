/** Measures the shortest road for each row of a CSV file of known driving distances. */
import * as v from 'valibot';

import { getMedian } from '../benchmarks/measure';
import { parseRoads } from '../src/domain/payloads/roadsParser';
import { runSteps } from '../src/domain/steps';
import { Router } from '../src/domain/trip/roads/router';
import { downloadText, numberCellSchema, readCases, runCheck } from './checks/checkInput';

const MAX_MEDIAN_PERCENT = 3;
const MAX_SHORT_PERCENT = 20;
const MAX_LONG_PERCENT = 12;

const caseSchema = v.object({
  origin: v.string(),
  origin_lat: numberCellSchema,
  origin_lng: numberCellSchema,
  destination: v.string(),
  destination_lat: numberCellSchema,
  destination_lng: numberCellSchema,
  road_km: v.pipe(numberCellSchema, v.gtValue(0, 'is not above 0')),
});

runCheck(async () => {
  const cases = readCases(caseSchema);
  const roads = runSteps(parseRoads(await downloadText('/roads')));
  if (!roads) throw new Error('GET /roads is unusable');

  let missCount = 0;
  const errorPercents = cases.map((row) => {
    const lengthKm = new Router(roads).getKm(
      { lat: row.origin_lat, lng: row.origin_lng },
      { lat: row.destination_lat, lng: row.destination_lng },
    );
    const errorPercent = 100 * (lengthKm / row.road_km - 1);
    const isWithin = errorPercent >= -MAX_SHORT_PERCENT && errorPercent <= MAX_LONG_PERCENT;
    if (!isWithin) missCount += 1;
    const trip = `${row.origin} to ${row.destination}`;
    const result = Number.isFinite(lengthKm)
      ? `${lengthKm.toFixed(0)} km for ${row.road_km} km: ${errorPercent > 0 ? '+' : ''}${errorPercent.toFixed(1)}%`
      : 'no road';
    console.log(`${isWithin ? 'ok  ' : 'MISS'}  ${trip.padEnd(36)}  ${result}`);
    return Math.abs(errorPercent);
  });
  const medianPercent = getMedian(errorPercents);
  console.log(
    `\nThe median error is ${medianPercent.toFixed(1)}%; the limit is ${MAX_MEDIAN_PERCENT}%.`,
  );
  console.log(
    `${missCount} of ${cases.length} are over ${MAX_SHORT_PERCENT}% short or ${MAX_LONG_PERCENT}% long.`,
  );
  return medianPercent <= MAX_MEDIAN_PERCENT && missCount === 0;
});
