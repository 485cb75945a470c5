import { type DOMAttributes, useRef } from 'react';

import type { Point } from '../../src/domain/mercator';
import type { PreviewCamera } from './usePreviewCamera';

const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

/** Handlers for drag and wheel zoom. The click that ends a drag reaches no other handler. */
export function usePointerGestures(camera: PreviewCamera): DOMAttributes<HTMLDivElement> {
  const lastPosition = useRef<Point | null>(null);
  const isDragging = useRef(false);

  return {
    onPointerDown(event) {
      lastPosition.current = { x: event.clientX, y: event.clientY };
      isDragging.current = false;
    },
    onPointerMove(event) {
      const previous = lastPosition.current;
      if (!previous || !event.isPrimary || event.buttons === 0) return;
      const offset = { x: event.clientX - previous.x, y: event.clientY - previous.y };
      if (!isDragging.current && Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
      isDragging.current = true;
      lastPosition.current = { x: event.clientX, y: event.clientY };
      event.currentTarget.setPointerCapture(event.pointerId);
      camera.panBy(offset);
    },
    onPointerUp() {
      lastPosition.current = null;
    },
    onClickCapture(event) {
      if (isDragging.current) event.stopPropagation();
      else camera.releaseTarget();
      isDragging.current = false;
    },
    onWheel(event) {
      const { left, top } = event.currentTarget.getBoundingClientRect();
      const anchor = { x: event.clientX - left, y: event.clientY - top };
      camera.zoomBy(-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL, anchor);
    },
  };
}
