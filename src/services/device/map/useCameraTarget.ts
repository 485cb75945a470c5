import { type Ref, useCallback, useImperativeHandle, useMemo, useState } from 'react';

import type { Bounds, Viewport } from '../../../domain/geo';
import type { StationMapHandle } from '../../stationMap';
import { getFittingViewport, type MapFrame } from './camera';

interface CameraCommand {
  bounds: Bounds;
  maxZoom: number;
}

interface CameraTarget {
  /** A new object for every command, and for every change of `frame` until it is released. */
  target: Viewport | null;
  /** Call when the user takes over the camera. */
  releaseTarget(): void;
}

/**
 * Implements `StationMapHandle` on `ref`. The last command is kept as state, so that it waits for
 * `frame` (null until the map is ready) and follows the padding of a card that opens with it.
 */
export function useCameraTarget(
  ref: Ref<StationMapHandle> | undefined,
  frame: MapFrame | null,
): CameraTarget {
  const [command, setCommand] = useState<CameraCommand | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: (bounds, maxZoom) => setCommand({ bounds, maxZoom }),
    }),
    [],
  );

  const target = useMemo(
    () => command && frame && getFittingViewport(command.bounds, command.maxZoom, frame),
    [command, frame],
  );

  return { target, releaseTarget: useCallback(() => setCommand(null), []) };
}
