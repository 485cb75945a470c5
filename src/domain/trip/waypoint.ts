import type { Coordinates } from '../geo';
import type { Place } from '../search/places';

/** A trip's start, stop or destination. */
export type Waypoint = Place | (Coordinates & { kind: 'userPosition' });
