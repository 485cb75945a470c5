import { geoMercator, geoPath } from 'd3-geo';
import { type ReactElement, useId } from 'react';
import { feature } from 'topojson-client';
import landTopology from 'world-atlas/land-50m.json';

import { type Point, projectCoordinates, TILE_SIZE } from '../../src/services/device/map/camera';
import { MAP_COLORS } from '../../src/services/device/map/mapColors';
import type { ColorScheme } from '../../src/theme/colors';

/** The coastline is too coarse for a city, so streets fade in over the zoom level below this. */
const STREET_ZOOM = 10;
const STREET_TILE_SIZE = 720;

// Each road leaves the tile where it enters on the opposite side, so that tiles join.
const MINOR_ROADS = `M0 60 330 34 720 60M0 190 420 176 720 190M0 430 260 452 720 430M0 560 480 532 720 560
  M0 660 200 676 720 660M50 0 74 380 50 720M310 0 292 300 310 720M420 0 446 470 420 720
  M560 0 538 240 560 720M660 0 676 420 660 720M70 310 293 250M440 372 672 366M180 600 302 612`;
const MAJOR_ROADS = `M170 0Q150 180 176 360T170 720M0 320Q180 340 360 300T720 320
  M-20 740 90 630 290 470 470 210 630 90 740-20M-20 20 20-20M700 740 740 700`;
const PARKS =
  'M78 82 146 76 150 172 84 176ZM456 458 534 452 538 522 458 526ZM196 690 290 686 292 712 196 714Z';
const LAKES = 'M334 70Q372 52 404 72 418 118 396 152 352 170 328 140 322 100 334 70Z';

const LAND_PATH = createLandPath();

/** The land around India as an SVG path, in Web Mercator points at zoom 0. */
function createLandPath(): string {
  const northWest = projectCoordinates({ lat: 72, lng: 10 }, 0);
  const southEast = projectCoordinates({ lat: -50, lng: 160 }, 0);
  const projection = geoMercator()
    .scale(TILE_SIZE / (2 * Math.PI))
    .translate([TILE_SIZE / 2, TILE_SIZE / 2])
    .clipExtent([
      [northWest.x, northWest.y],
      [southEast.x, southEast.y],
    ]);
  const topology = landTopology as unknown as Parameters<typeof feature>[0];
  return geoPath(projection)(feature(topology, topology.objects.land)) ?? '';
}

interface BasemapProps {
  origin: Point;
  zoom: number;
  colorScheme: ColorScheme;
}

/** SVG content: the real coastline, or at city zooms a decorative pattern that is no real place. */
export function Basemap({ origin, zoom, colorScheme }: BasemapProps): ReactElement {
  const patternId = useId();
  const colors = MAP_COLORS[colorScheme];
  const streetOpacity = Math.min(1, Math.max(0, zoom - STREET_ZOOM + 1));
  const streetScale = 2 ** (zoom - Math.round(zoom));
  const period = STREET_TILE_SIZE * streetScale;

  return (
    <>
      <rect width="100%" height="100%" fill={colors.water} />
      {streetOpacity < 1 && (
        <path
          d={LAND_PATH}
          fill={colors.land}
          transform={`translate(${-origin.x} ${-origin.y}) scale(${2 ** zoom})`}
        />
      )}
      <pattern
        id={patternId}
        width={STREET_TILE_SIZE}
        height={STREET_TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${-origin.x % period} ${-origin.y % period}) scale(${streetScale})`}
      >
        <path d={PARKS} fill={colors.park} />
        <path d={LAKES} fill={colors.water} />
        <path d={MINOR_ROADS} fill="none" stroke={colors.road} strokeWidth={3} />
        <path d={MAJOR_ROADS} fill="none" stroke={colors.road} strokeWidth={8} />
      </pattern>
      {streetOpacity > 0 && (
        <g opacity={streetOpacity}>
          <rect width="100%" height="100%" fill={colors.land} />
          <rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </g>
      )}
    </>
  );
}
