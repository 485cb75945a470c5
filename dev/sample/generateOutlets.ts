import { createHash } from 'node:crypto';

import { type Coordinates, getDistanceKm } from '../../src/domain/geo';
import { FIXED_OUTLETS, FIXED_OUTLETS_CENTRE } from './fixedOutlets';
import type { DatasetBrand, SampleOutlet, SampleProduct } from './sampleOutlet';
import { type Town, TOWNS } from './towns';

/** Returns the next number of a sequence, in [0, 1). */
type Random = () => number;

interface OutletTemplate {
  brand: DatasetBrand;
  /** Listed in addition to regular petrol. */
  products: SampleProduct[];
}

const XP100: OutletTemplate = { brand: 'IOCL', products: [{ name: 'XP100', priceInr: 167.35 }] };
const POWER_100: OutletTemplate = {
  brand: 'HPCL',
  products: [{ name: 'Power 100', priceInr: 168 }],
};
const SPEED_100: OutletTemplate = {
  brand: 'BPCL',
  products: [{ name: 'SPEED 100 BS IV', priceInr: 169 }],
};

const SPECIALTY_TEMPLATES: OutletTemplate[] = [
  ...Array.from({ length: 6 }, () => [XP100, POWER_100, SPEED_100]).flat(),
  { brand: 'IOCL', products: [{ name: 'XP100', priceInr: null }] },
  { brand: 'IOCL', products: [{ name: 'ETHANOL 100', priceInr: 79.5 }] },
  { brand: 'BPCL', products: [{ name: 'E85', priceInr: 86.4 }] },
  { brand: 'BPCL', products: [...SPEED_100.products, { name: 'E85', priceInr: 88.1 }] },
];

const E20_TEMPLATES: OutletTemplate[] = [
  { brand: 'IOCL', products: [] },
  { brand: 'IOCL', products: [] },
  { brand: 'IOCL', products: [{ name: 'XP95', priceInr: 116.2 }] },
  { brand: 'HPCL', products: [] },
  { brand: 'HPCL', products: [{ name: 'Power95', priceInr: 117.4 }] },
  { brand: 'BPCL', products: [] },
  { brand: 'BPCL', products: [{ name: 'SPEED', priceInr: 118.6 }] },
  { brand: 'Nayara', products: [] },
  { brand: 'JioBP', products: [] },
  { brand: 'Shell', products: [{ name: 'premium_gasoline', priceInr: 124.9 }] },
];

const NAME_PREFIXES = (
  'Amaltas Ashoka Banyan Bulbul Chandan Chinar Deodar Garuda Hornbill Kadamba Kesar Koel Mahua ' +
  'Malhar Mayur Megh Neelkanth Neem Palash Parijat Peepal Saras Sheesham Suryodaya Tulsi Vasant'
).split(' ');
const NAME_SUFFIXES = [
  'Fuels',
  'Service Station',
  'Filling Station',
  'Auto Centre',
  'Petroleum',
  'Fuel Point',
  'Highway Services',
];
const STREETS = [
  'Station Road',
  'Ring Road',
  'Market Road',
  'College Road',
  'Bypass Road',
  'Temple Street',
  'Industrial Area',
];

/** High, medium and low confidence. All stay under the 90 days that retire a station. */
const AGES_DAYS = [1, 1, 2, 3, 4, 5, 6, 9, 14, 21, 27, 38, 61];

/** Only IndianOil and HP list hours. */
const BRANDS_WITH_HOURS: DatasetBrand[] = ['IOCL', 'HPCL'];
const HOURS = [
  '12:00 AM - 11:59 PM',
  '12:00 AM - 11:59 PM',
  '06:00 AM - 10:00 PM',
  '05:00 AM - 11:00 PM',
  '05:00 AM - 01:00 AM',
];

const KM_PER_DEGREE = 111.2;
const RESERVED_RADIUS_KM = 1;
const MISSING_PHONE_RATE = 0.05;

/** Invented outlets in real towns. Every call returns the same ones. */
export function generateOutlets(): SampleOutlet[] {
  return [...FIXED_OUTLETS, ...TOWNS.flatMap(generateTownOutlets)];
}

function generateTownOutlets(town: Town, townIndex: number): SampleOutlet[] {
  // E20-only outlets are the large majority, or the importer would withhold area-wide listings.
  const e20OutletCount = 6 * town.radiusKm + 4 * town.specialtyOutletCount;
  return Array.from({ length: town.specialtyOutletCount + e20OutletCount }, (_, outletIndex) =>
    generateOutlet(
      town,
      100_000 + 1000 * townIndex + outletIndex,
      outletIndex < town.specialtyOutletCount ? SPECIALTY_TEMPLATES : E20_TEMPLATES,
    ),
  );
}

function generateOutlet(
  town: Town,
  serialNumber: number,
  templates: OutletTemplate[],
): SampleOutlet {
  const random = createRandom(serialNumber);
  const { brand, products } = pickItem(templates, random);
  const coordinates = generateCoordinates(town, random);
  return {
    brand,
    outletId: String(serialNumber).padStart(brand === 'BPCL' ? 10 : 6, '0'),
    name: `${pickItem(NAME_PREFIXES, random)} ${pickItem(NAME_SUFFIXES, random)}`,
    address: `${1 + Math.floor(random() * 200)}, ${pickItem(STREETS, random)}`,
    city: town.name,
    state: town.state,
    pincode: getPincode(town, coordinates),
    ...coordinates,
    // Unique, since the importer removes a number that many outlets share.
    contact: random() < MISSING_PHONE_RATE ? null : `+919000${serialNumber}`,
    products: [
      ...products,
      { name: 'Petrol', priceInr: (10_200 + (town.firstPincode % 997)) / 100 },
    ],
    ageDays: pickItem(AGES_DAYS, random),
    hours: BRANDS_WITH_HOURS.includes(brand) ? pickItem(HOURS, random) : undefined,
  };
}

function generateCoordinates(town: Town, random: Random): Coordinates {
  const offsetDegrees = (town.radiusKm * Math.sqrt(random())) / KM_PER_DEGREE;
  const angle = 2 * Math.PI * random();
  const coordinates = {
    lat: Number((town.lat + offsetDegrees * Math.sin(angle)).toFixed(5)),
    lng: Number((town.lng + offsetDegrees * Math.cos(angle)).toFixed(5)),
  };
  const isReserved = getDistanceKm(coordinates, FIXED_OUTLETS_CENTRE) < RESERVED_RADIUS_KM;
  return isReserved ? generateCoordinates(town, random) : coordinates;
}

/** Each quadrant of a town has one PIN code. */
function getPincode(town: Town, { lat, lng }: Coordinates): string {
  return String(town.firstPincode + (lat < town.lat ? 2 : 0) + (lng < town.lng ? 1 : 0));
}

function createRandom(seed: number): Random {
  let callCount = 0;
  return () =>
    createHash('sha1').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}

function pickItem<Item>(items: Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}
