import { useEffect, useEffectEvent, useState } from 'react';

import type { Viewport } from '../../src/domain/geo';
import { type Point, projectCoordinates, unprojectPoint } from '../../src/domain/mercator';
import {
  CAMERA_ANIMATION_MS,
  getFrameOrigin,
  getVisibleRegion,
  type MapFrame,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../src/services/device/map/camera';
import { useCameraTarget } from '../../src/services/device/map/useCameraTarget';
import type { StationMapProps } from '../../src/services/stationMap';

const IDLE_DELAY_MS = 80;

export interface PreviewCamera {
  viewport: Viewport;
  panBy(offset: Point): void;
  /** Keeps the map fixed under `anchor`, a position in the view. */
  zoomBy(zoomDelta: number, anchor: Point): void;
  releaseTarget(): void;
}

export function usePreviewCamera(
  { ref, initialViewport, onRegionChange }: StationMapProps,
  frame: MapFrame | null,
): PreviewCamera {
  const [viewport, setViewport] = useState(initialViewport);
  const { target, releaseTarget } = useCameraTarget(ref, frame);

  const getViewport = useEffectEvent(() => viewport);
  useEffect(() => {
    if (target) return animateViewport(getViewport(), target, setViewport);
  }, [target]);

  const reportRegion = useEffectEvent(onRegionChange);
  useEffect(() => {
    if (!frame) return;
    const timer = setTimeout(() => reportRegion(getVisibleRegion(viewport, frame)), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [viewport, frame]);

  function panBy(offset: Point): void {
    releaseTarget();
    setViewport((current) => shiftViewport(current, { x: -offset.x, y: -offset.y }));
  }

  function zoomBy(zoomDelta: number, anchor: Point): void {
    if (!frame) return;
    releaseTarget();
    setViewport((current) => {
      const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, current.zoom + zoomDelta));
      const origin = getFrameOrigin(current, frame);
      const center = projectCoordinates(current, current.zoom);
      const growth = 2 ** (zoom - current.zoom) - 1;
      return shiftViewport(
        { ...current, zoom },
        {
          x: (origin.x + anchor.x - center.x) * growth,
          y: (origin.y + anchor.y - center.y) * growth,
        },
      );
    });
  }

  return { viewport, panBy, zoomBy, releaseTarget };
}

function shiftViewport(viewport: Viewport, offset: Point): Viewport {
  const { zoom } = viewport;
  const center = projectCoordinates(viewport, zoom);
  return { ...unprojectPoint({ x: center.x + offset.x, y: center.y + offset.y }, zoom), zoom };
}

/** Returns a function that cancels the animation. */
function animateViewport(
  start: Viewport,
  end: Viewport,
  onFrame: (viewport: Viewport) => void,
): () => void {
  const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
  const startMs = performance.now();
  let requestId = requestAnimationFrame(function renderFrame() {
    const progress = (performance.now() - startMs) / CAMERA_ANIMATION_MS;
    if (isMotionReduced || progress >= 1) return onFrame(end);
    const interpolate = (key: keyof Viewport): number =>
      end[key] + (start[key] - end[key]) * (1 - progress) ** 3;
    onFrame({ lat: interpolate('lat'), lng: interpolate('lng'), zoom: interpolate('zoom') });
    requestId = requestAnimationFrame(renderFrame);
  });
  return () => cancelAnimationFrame(requestId);
}
