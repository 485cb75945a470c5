/** Invented highways between the sample towns, which follow the real ones only roughly. */
import { getDistanceKm, KM_PER_DEGREE, type Coordinates } from '../../src/domain/geo';
import type { RoadLine } from '../roadsEncoding';
import { TOWNS } from './towns';

const SEGMENT_KM = 8;
const BEND_AMPLITUDE_KM = 3;
/** Stands for the bends that are not drawn. */
const LENGTH_FACTOR = 1.07;

/** Keep the roads out of the sea and inside India. */
const OTHER_POINTS: Record<string, Coordinates> = {
  Chiplun: { lat: 17.53, lng: 73.52 },
  Karwar: { lat: 14.81, lng: 74.25 },
  Vapi: { lat: 20.37, lng: 72.98 },
  Rajamahendravaram: { lat: 17.0, lng: 81.8 },
  Kharagpur: { lat: 22.35, lng: 87.32 },
  Malda: { lat: 25.0, lng: 88.1 },
  Dalkhola: { lat: 25.88, lng: 87.84 },
  Alipurduar: { lat: 26.53, lng: 89.53 },
  Silchar: { lat: 24.83, lng: 92.78 },
  Ambassa: { lat: 23.92, lng: 91.85 },
};

/** A name, then the towns in order. Roads meet only in towns. */
const HIGHWAYS = [
  'NH 44: Srinagar Jammu Ludhiana Karnal Delhi Faridabad Agra Gwalior Nagpur Nizamabad Hyderabad',
  'NH 44: Hyderabad Shadnagar Jadcherla Kurnool Gooty Anantapur Penukonda Chikkaballapur',
  'NH 44: Chikkaballapur Devanahalli Bengaluru Salem Madurai Tirunelveli Thiruvananthapuram',
  'NH 48: Delhi Gurugram Jaipur Udaipur Ahmedabad Vadodara Surat Vapi Mumbai Pune Kolhapur',
  'NH 48: Kolhapur Belagavi Hubballi Tumakuru Bengaluru Vellore Chennai',
  'NH 66: Mumbai Chiplun Panaji Margao Karwar Mangaluru Kozhikode Thrissur Kochi Thiruvananthapuram',
  'NH 16: Chennai Nellore Vijayawada Rajamahendravaram Visakhapatnam Bhubaneswar Kharagpur Kolkata',
  'NH 19: Agra Kanpur Prayagraj Varanasi Gaya Durgapur Kolkata',
  'NH 65: Pune Solapur Kalaburagi Hyderabad Vijayawada',
  'NH 12: Kolkata Malda Dalkhola',
  'NH 27: Kanpur Lucknow Gorakhpur Patna Dalkhola Siliguri Alipurduar Goalpara Guwahati Dibrugarh',
  'NH 53: Surat Amravati Nagpur Raipur Sambalpur Bhubaneswar',
  'NH 52: Hisar Jaipur Kota Indore Nashik Mumbai',
  'NH 3: Amritsar Ludhiana Chandigarh Shimla Manali Leh',
  'NH 1: Srinagar Leh',
  'NH 6: Guwahati Shillong Silchar Ambassa Agartala',
  'NH 37: Silchar Imphal',
  'NH 9: Bathinda Hisar Delhi Noida Bareilly Lucknow',
  'NH 7: Karnal Chandigarh Dehradun Noida',
  'NH 11: Jaipur Bikaner Jaisalmer Jodhpur Udaipur',
  'NH 47: Bhuj Rajkot Ahmedabad Indore Bhopal Jabalpur Prayagraj',
  'NH 30: Jabalpur Raipur Jagdalpur Warangal Hyderabad',
  'NH 22: Patna Gaya Ranchi Sambalpur',
  'NH 14: Durgapur Bankura Kharagpur',
  'NH 67: Gooty Ballari Hubballi',
  'NH 748: Belagavi Panaji',
  'NH 75: Mangaluru Hassan Bengaluru',
  'NH 275: Bengaluru Mysuru Kozhikode',
  'NH 544: Salem Coimbatore Thrissur',
  'NH 32: Chennai Puducherry Tiruchirappalli Madurai',
  'NH 71: Vellore Tirupati Nellore',
];

/** One line for each pair of consecutive towns. */
export function generateHighways(): RoadLine[] {
  return HIGHWAYS.flatMap((highway) => {
    const [name, townList] = highway.split(': ');
    const positions = townList.split(' ').map(getPosition);
    return positions.slice(1).map((end, index) => ({
      name,
      points: drawBends(positions[index], end),
      lengthFactor: LENGTH_FACTOR,
    }));
  });
}

/** A file for `stationfeed import-roads`. */
export function formatGeoJson(lines: RoadLine[]): string {
  const features = lines.map(({ name, points, lengthFactor = 1 }) => ({
    type: 'Feature',
    properties: { Name: name, length_km: getDrawnKm(points) * lengthFactor },
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function getPosition(name: string): Coordinates {
  const { lat, lng } = TOWNS.find((town) => town.name === name) ?? OTHER_POINTS[name];
  return { lat, lng };
}

function getDrawnKm(points: Coordinates[]): number {
  return points.slice(1).reduce((km, point, index) => km + getDistanceKm(points[index], point), 0);
}

function drawBends(start: Coordinates, end: Coordinates): Coordinates[] {
  const straightKm = getDistanceKm(start, end);
  const segmentCount = Math.ceil(straightKm / SEGMENT_KM);
  const bends = Array.from({ length: segmentCount - 1 }, (_, index) => {
    const share = (index + 1) / segmentCount;
    const km = share * straightKm;
    const wave = Math.sin(km / 23 + start.lat) + Math.sin(km / 7 + start.lng) / 3;
    const offset = (BEND_AMPLITUDE_KM * wave * Math.sin(Math.PI * share)) / KM_PER_DEGREE;
    const offsetShare = offset / Math.hypot(end.lat - start.lat, end.lng - start.lng);
    return {
      lat: start.lat + share * (end.lat - start.lat) + offsetShare * (end.lng - start.lng),
      lng: start.lng + share * (end.lng - start.lng) - offsetShare * (end.lat - start.lat),
    };
  });
  return [start, ...bends, end];
}
