import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listOtherSpecialties } from '../../domain/grade';
import type { Product, Station } from '../../domain/station';
import { formatArea, joinPhrases } from '../../i18n/format';
import { BrandTile } from '../station/BrandTile';
import { ListingStatus } from '../station/ListingStatus';
import { Price } from '../station/Price';
import { ProductBadge } from '../station/ProductBadge';
import { StationHeading } from '../station/StationHeading';

interface Props {
  station: Station;
  /** The product whose price and confidence are shown. */
  product: Product;
  distanceLabel: string | null;
  /** Precedes the area, such as "Nearest". */
  qualifier?: string;
}

/** The station on the map's card. */
export function CardSummary({ station, product, distanceLabel, qualifier }: Props): ReactElement {
  // The map shows the state.
  const subtitle = joinPhrases(qualifier, formatArea({ ...station, state: '' }));
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <BrandTile brand={station.brand} />
        <View className="flex-1">
          <StationHeading station={station} distanceLabel={distanceLabel} subtitle={subtitle} />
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
