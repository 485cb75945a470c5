import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { isRouteTrip, type RouteTrip, useTrip } from '../../hooks/useTrip';

/** Renders `Screen` for a trip with a route. Any other state is explained on the Trip tab. */
export function RouteTripGate({
  Screen,
}: {
  Screen: ComponentType<{ trip: RouteTrip }>;
}): ReactElement {
  const trip = useTrip();
  return isRouteTrip(trip) ? <Screen trip={trip} /> : <Redirect href="/trip" />;
}
