import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

const MAX_CODE_LENGTH = 4;

const BRAND_CODES = new Map([
  ['IndianOil', 'IOCL'],
  ['HP', 'HP'],
  ['Bharat Petroleum', 'BPCL'],
  ['Jio-bp', 'Jio'],
  ['Nayara', 'NYRA'],
  ['Shell', 'Shell'],
]);

interface Props {
  brand: string;
  isLarge?: boolean;
}

/** The brand's short name. The app uses no oil company's logo or colours. */
export function BrandTile({ brand, isLarge }: Props): ReactElement {
  return (
    <View
      role="img"
      aria-label={brand}
      className={`items-center justify-center rounded-button bg-accent-tint ${isLarge ? 'h-[52px] w-[52px]' : 'h-11 w-11'}`}
    >
      <Text variant={isLarge ? 'emphasis' : 'badge'} color="accent" allowFontScaling={false}>
        {BRAND_CODES.get(brand) ?? brand.slice(0, MAX_CODE_LENGTH)}
      </Text>
    </View>
  );
}
