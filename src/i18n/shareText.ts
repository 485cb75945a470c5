import type { i18n as I18n } from 'i18next';

import { getFuelCategory } from '../domain/grade';
import { getOlderPriceDate, type Product, type Station } from '../domain/station';
import { formatAddress, formatDate, formatPrice, joinPhrases } from './format';

/** Dates are absolute, because the text is read later than it is shared. */
function formatProduct(product: Product, { t, language }: I18n): string {
  const { grade, productName, pricePerLitre, lastVerifiedAt } = product;
  const priceDate = getOlderPriceDate(product);
  return joinPhrases(
    productName === grade ? grade : `${productName} (${grade})`,
    getFuelCategory(grade) === 'flex' && t('fuel.flexOnly'),
    pricePerLitre === null
      ? t('station.noPrice')
      : formatPrice(pricePerLitre) + t('units.perLitre'),
    priceDate !== null && t('station.priceDate', { date: formatDate(priceDate, language) }),
    t('station.verifiedOn', { date: formatDate(lastVerifiedAt, language) }),
  );
}

export function getShareText(station: Station, i18n: I18n): string {
  return [
    `${station.name} (${station.brand})`,
    formatAddress(station),
    ...station.products.map((product) => formatProduct(product, i18n)),
    station.phone && i18n.t('share.phone', { phone: station.phone }),
    getMapsUrl(station),
    i18n.t('share.footer'),
  ]
    .filter(Boolean)
    .join('\n');
}

export function getMapsUrl({ lat, lng }: Station): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}
