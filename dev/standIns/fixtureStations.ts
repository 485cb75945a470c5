/** Invented stations in real cities. */
import { fromEpochDay, toEpochDay } from '../../src/domain/calendar';
import type { Grade, IsoDate, Station } from '../../src/domain/station';
import type { Neighbourhood } from '../feedEncoding';

const BRANDS: Record<string, string> = {
  iocl: 'IndianOil',
  hpcl: 'HP',
  bpcl: 'Bharat Petroleum',
  jiobp: 'Jio-bp',
  nayara: 'Nayara',
  shell: 'Shell',
};

const PRODUCTS = {
  XP100: ['E0', 167.35],
  'Power 100': ['E0', 168],
  'Speed 100': ['E0', 169],
  E85: ['E85', 84.5],
  'Ethanol 100': ['E100', 91.12],
  XP95: ['E20', 110.4],
  Petrol: ['E20', 102.92],
} satisfies Record<string, [Grade, number]>;

const LOCALITIES = {
  Bengaluru: ['Karnataka', '560042'],
  Mysuru: ['Karnataka', '570001'],
  Hassan: ['Karnataka', '573201'],
  Anantapur: ['Andhra Pradesh', '515001'],
  Hyderabad: ['Telangana', '500034'],
  Mumbai: ['Maharashtra', '400050'],
  Pune: ['Maharashtra', '411004'],
  Panaji: ['Goa', '403001'],
  Goalpara: ['Assam', '783101'],
  Puducherry: ['Puducherry', '605001'],
  Delhi: ['Delhi', '110021'],
  Leh: ['Ladakh', '194101'],
} satisfies Record<string, [state: string, pincode: string]>;

type ProductName = keyof typeof PRODUCTS;

interface Exceptions {
  hasPhone?: boolean;
  hasPrices?: boolean;
  /** Applies to the first product. */
  riderConfirmedAgeDays?: number;
}

type Row = [
  id: string,
  name: string,
  city: keyof typeof LOCALITIES,
  lat: number,
  lng: number,
  ageDays: number,
  productNames: ProductName[],
  exceptions?: Exceptions,
];

// prettier-ignore
const ROWS: Row[] = [
  ['iocl-900001', 'Kaveri Fuels', 'Bengaluru', 12.9784, 77.6192, 2, ['XP100', 'XP95', 'Petrol']],
  ['hpcl-900002', 'Lalbagh Service Station', 'Bengaluru', 12.9507, 77.5848, 12, ['Power 100', 'Petrol'], { riderConfirmedAgeDays: 1 }],
  ['bpcl-900003', 'Hebbal Auto Centre', 'Bengaluru', 13.0358, 77.597, 5, ['Speed 100', 'E85', 'Petrol']],
  ['iocl-900004', 'Chamundi Petroleum', 'Mysuru', 12.3052, 76.6552, 40, ['XP100', 'Petrol']],
  ['iocl-900005', 'Penna Highway Fuels', 'Anantapur', 14.6819, 77.6006, 3, ['XP100', 'Petrol'], { hasPrices: false }],
  ['hpcl-900006', 'Deccan Filling Station', 'Hyderabad', 17.4156, 78.4347, 1, ['Power 100', 'Petrol'], { hasPhone: false }],
  ['bpcl-900007', 'Punjab Service Station', 'Mumbai', 19.0596, 72.8295, 20, ['Speed 100', 'Petrol']],
  ['jiobp-900008', 'Sahyadri Flex Point', 'Pune', 18.5167, 73.8412, 4, ['E85', 'Petrol']],
  ['iocl-900009', 'Mandovi Motors', 'Panaji', 15.4909, 73.8278, 6, ['XP100', 'Petrol']],
  ['hpcl-900010', 'Brahmaputra Fuel Stop', 'Goalpara', 26.1664, 90.6264, 25, ['Power 100']],
  ['iocl-900011', 'Café Lumière Fuels', 'Puducherry', 11.9341, 79.8306, 7, ['XP100', 'Petrol']],
  ['iocl-900012', 'Ridge Road North', 'Delhi', 28.5961, 77.1772, 0, ['Ethanol 100', 'Petrol']],
  ['bpcl-900013', 'Ridge Road South', 'Delhi', 28.5961, 77.1772, 9, ['Speed 100', 'Petrol']],
  ['shell-900014', 'Ulsoor Lake Fuels', 'Bengaluru', 12.9817, 77.6089, 3, ['Petrol']],
  ['nayara-900015', 'Hemavathi Fuels', 'Hassan', 13.0072, 76.0962, 10, ['Petrol']],
  ['iocl-900016', 'Malnad Service Station', 'Hassan', 13.0112, 76.1042, 2, ['XP95', 'Petrol']],
  ['hpcl-900017', 'Indus Valley Filling Point', 'Leh', 34.1526, 77.5771, 35, ['Petrol']],
];

export const FIXTURE_NEIGHBOURHOODS: Neighbourhood[] = [
  { name: 'HSR Layout', pincode: '560042', lat: 12.91, lng: 77.64, weight: 20 },
  { name: 'Andheri', pincode: '400050', lat: 19.12, lng: 72.85, weight: 10 },
];

function subtractDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) - dayCount);
}

function createStation(row: Row, today: IsoDate): Station {
  const [id, name, city, lat, lng, ageDays, productNames, exceptions = {}] = row;
  const { hasPhone = true, hasPrices = true, riderConfirmedAgeDays } = exceptions;
  const [brandCode, outletId] = id.split('-');
  const [state, pincode] = LOCALITIES[city];
  const verifiedAt = subtractDays(today, ageDays);
  return {
    id,
    name,
    brand: BRANDS[brandCode],
    lat,
    lng,
    address: `${Number(outletId) % 100} Main Road`,
    city,
    state,
    pincode,
    phone: hasPhone ? `+915550${outletId}` : null,
    openingHours: null,
    sourceName: 'Sample data',
    sourceConfirmedAt: verifiedAt,
    products: productNames.map((productName, index) => {
      const [grade, price] = PRODUCTS[productName];
      return {
        grade,
        productName,
        ethanolFree: grade === 'E0',
        pricePerLitre: hasPrices ? price : null,
        priceUpdatedAt: hasPrices ? verifiedAt : null,
        lastVerifiedAt: verifiedAt,
        riderUnavailableAt: null,
        areaWide: false,
        riderConfirmedAt:
          index === 0 && riderConfirmedAgeDays !== undefined
            ? subtractDays(today, riderConfirmedAgeDays)
            : null,
      };
    }),
  };
}

/** 13 stations with an E0, E85 or E100 product, then 4 that list only E20. */
export function createFixtureStations(today: IsoDate): Station[] {
  return ROWS.map((row) => createStation(row, today));
}
