import type { Coordinates } from '../../src/domain/geo';

export type DatasetBrand = 'IOCL' | 'HPCL' | 'BPCL' | 'JioBP' | 'Nayara' | 'Shell';

export interface SampleProduct {
  /** As the brand's locator spells it. */
  name: string;
  priceInr: number | null;
}

/** An outlet dataset record, with an age in place of its capture time. */
export interface SampleOutlet extends Coordinates {
  brand: DatasetBrand;
  outletId: string;
  name: string;
  address: string;
  city: string;
  state: string;
  pincode: string;
  contact: string | null;
  hours?: string;
  products: SampleProduct[];
  ageDays: number;
}
