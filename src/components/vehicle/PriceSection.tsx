import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRICE_LIMITS } from '../../domain/vehicle/listedPrice';
import { useStoreValue } from '../../hooks/useAppContext';
import type { FuelPrice } from '../../hooks/useFuelPrice';
import { useNumberInput } from '../../hooks/useNumberInput';
import { useOrigin } from '../../hooks/useOrigin';
import { useShowToast } from '../../hooks/useShowToast';
import { IconButton } from '../ui/IconButton';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';
import { NumberField } from './NumberField';
import { NumberRow } from './NumberRow';

export function PriceSection({ prices }: { prices: FuelPrice[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const origin = useOrigin();
  const { locate, isLocating } = useStoreValue('location', (state) => state);

  async function requestPosition(): Promise<void> {
    if ((await locate()).status !== 'found') showToast({ text: t('vehicle.price.noLocation') });
  }

  return (
    <Section title={t('vehicle.price.title')} footer={t('vehicle.price.note')}>
      {prices.map((price) => (
        <PriceRow key={price.grade} price={price} />
      ))}
      {!origin && (
        <LinkRow
          icon={LocateFixed}
          label={t('vehicle.price.locate')}
          isBusy={isLocating}
          onPress={() => void requestPosition()}
        />
      )}
    </Section>
  );
}

function PriceRow({ price }: { price: FuelPrice }): ReactElement {
  const { t } = useTranslation();
  const setOwnPrice = useStoreValue('preferences', (state) => state.setOwnPrice);
  const { grade, listedPrice, ownPrice, pricePerLitre } = price;
  const fuel = t(`vehicle.grade.${grade}`);
  const input = useNumberInput({
    text: pricePerLitre?.toFixed(2) ?? '',
    limits: PRICE_LIMITS,
    onChange: (value) => setOwnPrice(grade, value),
    createRestorer: () => () => setOwnPrice(grade, ownPrice),
  });

  function getSourceLabel(): string {
    if (ownPrice !== null) return t('vehicle.price.own');
    if (!listedPrice) return t('vehicle.price.missing');
    const { station } = listedPrice;
    return station ? `${station.name}, ${station.city}` : t('vehicle.price.national');
  }

  return (
    <NumberRow label={fuel} detail={getSourceLabel()} error={input.error}>
      {ownPrice !== null && listedPrice && (
        <IconButton
          icon={RotateCcw}
          color="accent"
          label={t('vehicle.price.reset', { fuel })}
          onPress={() => {
            input.discardDraft();
            setOwnPrice(grade, null);
          }}
        />
      )}
      <NumberField input={input} label={t('vehicle.price.field', { fuel })} prefix="₹" />
    </NumberRow>
  );
}
