import { encodePlaces } from '../../../dev/feedEncoding';
import { parsePlaces } from '../../../src/domain/payloads/placesParser';
import { runSteps } from '../../../src/domain/steps';
import { createStation } from './fixtures';

// prettier-ignore
const TOWNS: [outletCount: number, city: string, state: string, pincode: string, lat: number, lng: number][] = [
  [1, 'Hassan', 'Karnataka', '573201', 13.007, 76.096],
  [2, 'Hassanpur', 'Haryana', '121107', 27.97, 77.49],
  [3, 'Hassanpur', 'Bihar', '848205', 25.74, 86.2],
  [40, 'Bengaluru', 'Karnataka', '560040', 12.98, 77.6],
  [40, 'Bengaluru', 'Karnataka', '560044', 12.98, 77.62],
  [5, 'Bengaluru Rural', 'Karnataka', '562110', 13.2, 77.7],
  [1, 'Kochi', 'Kerala', '682001', 9.96, 76.24],
  [1, 'Ernakulam', 'Kerala', '682011', 9.98, 76.28],
  [1, 'Kerala', 'Gujarat', '382220', 22.8, 72.3],
  [40, 'Gurugram', 'Haryana', '122001', 28.46, 77.03],
  [1, 'Hyderbad', 'Telangana', '500049', 17.49, 78.36],
  [100, 'Hyderabad', 'Telangana', '500001', 17.39, 78.48],
  [50, 'Chennai', 'Tamil Nadu', '600042', 13, 80.22],
  [50, 'Mumbai', 'Maharashtra', '400053', 19.12, 72.85],
  [2, 'Mumbra', 'Maharashtra', '400612', 19.18, 73.02],
  [30, 'Lucknow', 'Uttar Pradesh', '226016', 26.85, 80.95],
  [2, 'Lonavala', 'Maharashtra', '410401', 18.75, 73.41],
  [30, 'Chhatrapati Sambhajinagar', 'Maharashtra', '431001', 19.88, 75.34],
  [10, 'Aurangabad', 'Bihar', '824101', 24.75, 84.37],
  [20, 'Goalpara', 'Assam', '783101', 26.17, 90.63],
  [3, 'Panaji', 'Goa', '403001', 15.5, 73.83],
];

const NEIGHBOURHOODS = [
  { name: 'Indiranagar', pincode: '560040', lat: 12.97, lng: 77.64, weight: 20 },
  { name: 'HSR Layout', pincode: '560044', lat: 12.91, lng: 77.645, weight: 20 },
  { name: 'Indira Nagar', pincode: '226016', lat: 26.88, lng: 80.99, weight: 6 },
  { name: 'Velacheri', pincode: '600042', lat: 12.98, lng: 80.22, weight: 15 },
  { name: 'Andheri', pincode: '400053', lat: 19.12, lng: 72.85, weight: 10 },
  { name: 'Sector 47', pincode: '122001', lat: 28.425, lng: 77.045, weight: 5 },
];

export const PLACES_PAYLOAD = encodePlaces(
  TOWNS.flatMap(([outletCount, city, state, pincode, lat, lng]) =>
    Array(outletCount).fill(createStation('iocl-1', { city, state, pincode, lat, lng })),
  ),
  'v1',
  NEIGHBOURHOODS,
);

export function loadPlaces(payload: unknown = PLACES_PAYLOAD) {
  return runSteps(parsePlaces(payload));
}
