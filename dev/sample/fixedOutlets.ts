import type { SampleOutlet } from './sampleOutlet';

const BENGALURU = { city: 'Bengaluru', state: 'Karnataka', pincode: '560001' };
const PETROL = { name: 'Petrol', priceInr: 110.93 };

/**
 * One outlet for each case that a developer or a browser test needs to find by ID. All lie within
 * 1 km of central Bengaluru, nearest first; no generated E0, E85 or E100 outlet does.
 */
export const FIXED_OUTLETS: SampleOutlet[] = [
  {
    ...BENGALURU,
    brand: 'IOCL',
    outletId: '900001',
    name: 'Gulmohar Service Station',
    address: '14, Residency Road',
    lat: 12.9736,
    lng: 77.6046,
    contact: '+919000900001',
    hours: '12:00 AM - 11:59 PM',
    products: [{ name: 'XP100', priceInr: 167.35 }, { name: 'XP95', priceInr: 118.2 }, PETROL],
    ageDays: 2,
  },
  {
    ...BENGALURU,
    brand: 'HPCL',
    outletId: '900002',
    name: 'Tamarind Auto Centre',
    address: '52, Infantry Road',
    lat: 12.9796,
    lng: 77.6036,
    contact: '+919000900002',
    hours: '06:00 AM - 10:00 PM',
    products: [{ name: 'Power 100', priceInr: null }, PETROL],
    ageDays: 12,
  },
  {
    ...BENGALURU,
    brand: 'BPCL',
    outletId: '0000900003',
    name: 'Jacaranda Fuels',
    address: '7, Ulsoor Road',
    lat: 12.9766,
    lng: 77.6126,
    contact: null,
    products: [{ name: 'SPEED 100 BS IV', priceInr: 169 }, PETROL],
    ageDays: 40,
  },
  {
    ...BENGALURU,
    brand: 'BPCL',
    outletId: '0000900004',
    name: 'Sampige Flex Point',
    address: '31, Richmond Road',
    lat: 12.9691,
    lng: 77.6086,
    contact: '+919000900004',
    products: [{ name: 'E85', priceInr: 86.4 }, PETROL],
    ageDays: 4,
  },
  {
    ...BENGALURU,
    brand: 'IOCL',
    outletId: '900005',
    name: 'Honge Energy Station',
    address: '3, Kasturba Road',
    lat: 12.9751,
    lng: 77.5991,
    contact: '+919000900005',
    products: [{ name: 'ETHANOL 100', priceInr: 79.5 }, PETROL],
    ageDays: 6,
  },
];

/** The centre of the area that `FIXED_OUTLETS` reserves. */
export const FIXED_OUTLETS_CENTRE = { lat: 12.9756, lng: 77.6066 };
