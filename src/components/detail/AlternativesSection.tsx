import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceKm } from '../../domain/geo';
import type { Product, Station } from '../../domain/station';
import { useAlternatives } from '../../hooks/useAlternatives';
import { formatDistance } from '../../i18n/format';
import { StationLink } from '../station/StationLink';
import { SuggestedStation } from '../station/SuggestedStation';
import { Section } from '../ui/Section';

interface Props {
  station: Station;
  product: Product;
}

export function AlternativesSection({ station, product }: Props): ReactElement | null {
  const { t } = useTranslation();
  const alternatives = useAlternatives(station, product);
  if (alternatives.length === 0) return null;
  return (
    <Section title={t('station.alternatives')}>
      {alternatives.map((alternative) => (
        <StationLink
          key={alternative.station.id}
          stationId={alternative.station.id}
          className="py-2"
        >
          <SuggestedStation
            station={alternative.station}
            product={alternative.product}
            distanceLabel={formatDistance(getDistanceKm(station, alternative.station), t)}
          />
        </StationLink>
      ))}
    </Section>
  );
}
