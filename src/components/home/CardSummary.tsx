import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { listOtherSpecialties } from '../../domain/grade';
import type { Product } from '../../domain/station';
import { BrandTile } from '../station/BrandTile';
import { ListingStatus } from '../station/ListingStatus';
import { Price } from '../station/Price';
import { ProductBadge } from '../station/ProductBadge';
import { StationHeading } from '../station/StationHeading';

interface Props extends ComponentProps<typeof StationHeading> {
  /** The product whose price and confidence are shown. */
  product: Product;
}

/** The station on the map's card. */
export function CardSummary({ product, ...headingProps }: Props): ReactElement {
  const { station } = headingProps;
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <BrandTile brand={station.brand} />
        <View className="flex-1">
          <StationHeading {...headingProps} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <ProductBadge product={product} />
        <Price product={product} size="medium" />
      </View>
      {listOtherSpecialties(station, product).map((otherProduct) => (
        <ProductBadge key={otherProduct.productName} product={otherProduct} />
      ))}
      <ListingStatus showsOpenHours station={station} product={product} />
    </View>
  );
}
