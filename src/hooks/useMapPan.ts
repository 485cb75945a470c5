import { useRef, useState } from 'react';

import {
  type Bounds,
  type Coordinates,
  getCenter,
  getDistanceKm,
  getRadiusKm,
  type VisibleRegion,
} from '../domain/geo';

/** A smaller move, as a share of the visible radius, leaves the same stations in view. */
const MIN_PAN_SHARE = 0.1;

interface MapPan {
  /** The visible region, once the user has moved the map away from where the app put it. */
  region: VisibleRegion | null;
  reportRegion(region: VisibleRegion): void;
  /** Makes the current region the one that a pan starts from. */
  reset(): void;
}

/** Tells a pan from the app's own camera moves, which end at the centre of `cameraBounds`. */
export function useMapPan(cameraBounds: Bounds | null): MapPan {
  const [pan, setPan] = useState<{ region: VisibleRegion; cameraBounds: Bounds | null } | null>(
    null,
  );
  const anchor = useRef<{ centre: Coordinates; cameraBounds: Bounds | null } | null>(null);
  const region = pan?.cameraBounds === cameraBounds ? pan.region : null;
  return {
    region,
    reportRegion(nextRegion) {
      if (anchor.current?.cameraBounds !== cameraBounds) {
        anchor.current = {
          cameraBounds,
          centre: cameraBounds ? getCenter(cameraBounds) : nextRegion.viewport,
        };
      }
      const distanceKm = getDistanceKm(anchor.current.centre, nextRegion.viewport);
      const isPanned = distanceKm > MIN_PAN_SHARE * getRadiusKm(nextRegion.bounds);
      setPan(isPanned ? { region: nextRegion, cameraBounds } : null);
    },
    reset() {
      if (region) anchor.current = { cameraBounds, centre: region.viewport };
      setPan(null);
    },
  };
}
