import type { ReactElement } from 'react';

import { RouteTripGate } from '../src/components/trip/RouteTripGate';
import { TripPumpsScreen } from '../src/components/trip/TripPumpsScreen';

export default function TripPumpsRoute(): ReactElement {
  return <RouteTripGate Screen={TripPumpsScreen} />;
}
