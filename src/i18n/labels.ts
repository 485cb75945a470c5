import type { TFunction } from 'i18next';

import { type FilterGrade, getFilterGradeCategory } from '../domain/filter';
import { getFuelCategory } from '../domain/grade';
import type { MapMarker } from '../domain/markers/mapMarker';
import type { Product } from '../domain/station';
import { joinPhrases } from './format';

/** A flex-fuel product always carries its warning. E20 products are named by their grade. */
export function getProductLabel(
  product: Pick<Product, 'grade' | 'productName'>,
  t: TFunction,
): string {
  switch (getFuelCategory(product.grade)) {
    case 'ethanolFree':
      return product.productName;
    case 'flex':
      return joinPhrases(product.grade, t('fuel.flexOnly'));
    case 'regular':
      return product.grade;
  }
}

export function getFilterGradeLabel(grade: FilterGrade, t: TFunction): string {
  return joinPhrases(grade, getFilterGradeCategory(grade) === 'flex' && t('fuel.flexOnly'));
}

export function getMarkerLabel(marker: MapMarker, t: TFunction): string {
  const category = t(`fuel.category.${marker.category}`);
  if (marker.kind === 'cluster') {
    return `${t('stations.count', { count: marker.stationCount })}, ${category}`;
  }
  return `${marker.name}, ${category}`;
}
