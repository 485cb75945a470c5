import type { Place } from '../search/places';

/** A trip's start, via point or destination. The rider's position is a label without coordinates. */
export type Waypoint = Place | { kind: 'userPosition' };
