import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { listOtherSpecialties } from '../../domain/grade';
import type { Product, Station } from '../../domain/station';
import { BrandTile } from './BrandTile';
import { ListingStatus } from './ListingStatus';
import { Price } from './Price';
import { ProductBadge } from './ProductBadge';
import { StationHeading } from './StationHeading';

interface Props {
  station: Station;
  /** The product whose price and confidence are shown. Its badge comes first. */
  product: Product;
  distanceLabel: string | null;
}

/** A station as a row of a list. */
export const StationSummary = memo(function StationSummary({
  station,
  product,
  distanceLabel,
}: Props): ReactElement {
  return (
    <View className="flex-row gap-3">
      <BrandTile brand={station.brand} />
      <View className="flex-1 gap-1.5">
        <StationHeading station={station} distanceLabel={distanceLabel} />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <ProductBadge isCompact product={product} />
          <Price product={product} size="small" />
          {listOtherSpecialties(station, product).map((otherProduct) => (
            <ProductBadge key={otherProduct.productName} isCompact product={otherProduct} />
          ))}
        </View>
        <ListingStatus station={station} product={product} />
      </View>
    </View>
  );
});
