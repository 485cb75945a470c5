import type { ReactElement } from 'react';

import { RouteTripGate } from '../src/components/trip/RouteTripGate';
import { TripMapScreen } from '../src/components/trip/TripMapScreen';

export default function TripMapRoute(): ReactElement {
  return <RouteTripGate Screen={TripMapScreen} />;
}
