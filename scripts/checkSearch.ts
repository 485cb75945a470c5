/**
 * Runs the app's search for each row of a CSV file with the columns query, lat, lng and radius_km,
 * as a rider whose position is unknown. Fails unless 90% of the first places are within their radius.
 */
import * as v from 'valibot';

import { toIndianDate } from '../src/domain/calendar';
import { DEFAULT_GRADES } from '../src/domain/filter';
import { getDistanceKm } from '../src/domain/geo';
import { parseStationFeed } from '../src/domain/payloads/feedParser';
import { parsePlaces } from '../src/domain/payloads/placesParser';
import { searchStations } from '../src/domain/search/stationSearch';
import { createStationIndex } from '../src/domain/stationIndex/stationIndex';
import { runSteps } from '../src/domain/steps';
import { downloadText, numberCellSchema, readCases, runCheck } from './checks/checkInput';

const MIN_PASSED_PERCENT = 90;

const caseSchema = v.object({
  query: v.string(),
  lat: numberCellSchema,
  lng: numberCellSchema,
  radius_km: numberCellSchema,
});

runCheck(async () => {
  const cases = readCases(caseSchema);
  const places = runSteps(parsePlaces(JSON.parse(await downloadText('/places'))));
  const feed = parseStationFeed(JSON.parse(await downloadText('/stations')));
  if (!places || !feed) throw new Error(`GET ${places ? '/stations' : '/places'} is unusable`);
  const stations = createStationIndex(feed.stations, []);
  const today = toIndianDate(Date.now());

  let passedCount = 0;
  for (const { query, radius_km: radiusKm, ...centre } of cases) {
    const filter = { grades: DEFAULT_GRADES, hideLow: false, query };
    const place = searchStations({ stations, places, filter, today, near: null }).suggestions[0]
      ?.place;
    const distanceKm = place ? getDistanceKm(place, centre) : Infinity;
    const isWithin = distanceKm <= radiusKm;
    if (isWithin) passedCount += 1;
    const result = place
      ? `${[place.name, place.city, place.state].filter(Boolean).join(', ')}: ${distanceKm.toFixed(1)} km off, radius ${radiusKm} km`
      : 'no place';
    console.log(`${isWithin ? 'ok  ' : 'MISS'}  ${query.padEnd(24)}  ${result}`);
  }
  console.log(
    `\n${passedCount} of ${cases.length} within their radius; ${MIN_PASSED_PERCENT}% must be.`,
  );
  return passedCount * 100 >= cases.length * MIN_PASSED_PERCENT;
});
