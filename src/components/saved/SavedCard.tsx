import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Database from 'lucide-react-native/icons/database';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listRemovedProducts, type SavedStation } from '../../domain/savedStation';
import type { Station } from '../../domain/station';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useNeedsE20Download } from '../../hooks/useNeedsE20Download';
import { useSavedActions } from '../../hooks/useSavedActions';
import { DirectionsButton } from '../station/DirectionsButton';
import { StationLink } from '../station/StationLink';
import { StationSummary } from '../station/StationSummary';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { SavedContact } from './SavedContact';

interface Props {
  saved: SavedStation;
  /** Undefined when the station is no longer in the data on this phone. */
  station: Station | undefined;
}

export function SavedCard({ saved, station }: Props): ReactElement {
  const { t } = useTranslation();
  const { removeStation } = useSavedActions();
  const removeButton = (
    <IconButton
      variant="tonal"
      icon={Bookmark}
      color="accent"
      isFilled
      label={t('saved.removeNamed', { name: saved.name })}
      onPress={() => void removeStation(saved.id)}
    />
  );
  return (
    <View className="mb-2.5 gap-3 rounded-card bg-surface p-4">
      {station ? (
        <ListedContent saved={saved} station={station} removeButton={removeButton} />
      ) : (
        <MissingContent saved={saved} removeButton={removeButton} />
      )}
    </View>
  );
}

interface ContentProps {
  saved: SavedStation;
  removeButton: ReactElement;
}

function ListedContent({
  saved,
  station,
  removeButton,
}: ContentProps & { station: Station }): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel(station);
  const removedNames = listRemovedProducts(saved, station);
  return (
    <>
      <StationLink stationId={station.id}>
        <StationSummary
          station={station}
          product={station.products[0]}
          distanceLabel={distanceLabel}
        />
      </StationLink>
      {removedNames.length > 0 && (
        <Banner
          isSilent
          icon={TriangleAlert}
          message={t('saved.fuelRemoved', { fuels: removedNames.join(', ') })}
        />
      )}
      <View className="flex-row items-center gap-2">
        <DirectionsButton
          variant="tonal"
          station={station}
          label={t('station.directions')}
          className="flex-1"
        />
        {removeButton}
      </View>
    </>
  );
}

function MissingContent({ saved, removeButton }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const needsDownload = useNeedsE20Download(saved.id);
  const fuels = saved.products.map(({ productName }) => productName).join(', ');
  return (
    <>
      <SavedContact saved={saved} action={removeButton} />
      {needsDownload && !fuels ? (
        <Banner
          isSilent
          tone="accent"
          icon={Database}
          message={t('saved.notDownloaded')}
          action={{ label: t('saved.download'), onPress: () => router.navigate('/e20-data') }}
        />
      ) : (
        <Banner
          isSilent
          icon={TriangleAlert}
          message={t('saved.missing')}
          detail={fuels ? t('saved.missingFuel', { fuels }) : t('saved.missingRegular')}
        />
      )}
    </>
  );
}
