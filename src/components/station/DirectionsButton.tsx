import Navigation from 'lucide-react-native/icons/navigation';
import type { ComponentProps, ReactElement } from 'react';

import { type ContactableStation, useStationActions } from '../../hooks/useStationActions';
import { Button } from '../ui/Button';

interface Props extends Omit<ComponentProps<typeof Button>, 'icon' | 'onPress'> {
  station: ContactableStation;
}

/** Opens directions to `station` in the maps app. */
export function DirectionsButton({ station, ...buttonProps }: Props): ReactElement {
  const { openDirections } = useStationActions(station);
  return <Button {...buttonProps} icon={Navigation} onPress={openDirections} />;
}
