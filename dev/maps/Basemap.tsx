import { geoMercator, geoPath } from 'd3-geo';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { feature } from 'topojson-client';
import landTopology from 'world-atlas/land-50m.json';

import { type Coordinates, getBounds } from '../../src/domain/geo';
import {
  type Point,
  projectCoordinates,
  TILE_SIZE,
  unprojectPoint,
} from '../../src/domain/mercator';
import type { RoadNetwork } from '../../src/domain/trip/roadNetwork';
import { useStoreValue } from '../../src/hooks/useAppContext';
import { MAP_COLORS } from '../../src/services/device/map/mapColors';
import type { ColorScheme } from '../../src/theme/colors';

/** The coastline is too coarse for a city, so land covers the sea over the zoom level below this. */
const CITY_ZOOM = 10;
/** The roads are projected again after a pan of this many points. */
const ROAD_CELL_SIZE = 512;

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

/** The roads around the cell at `corner` as an SVG path, in points from `corner` at `zoom`. */
function createRoadPath(roads: RoadNetwork, corner: Point, zoom: number, extent: number): string {
  const northWest = unprojectPoint(corner, zoom);
  const southEast = unprojectPoint({ x: corner.x + extent, y: corner.y + extent }, zoom);
  const formatPoint = (coordinates: Coordinates): string => {
    const { x, y } = projectCoordinates(coordinates, zoom);
    return `${(x - corner.x).toFixed(1)} ${(y - corner.y).toFixed(1)}`;
  };
  return roads
    .listLines(getBounds([northWest, southEast]))
    .map((line) => `M${line.map(formatPoint).join(' ')}`)
    .join('');
}

interface BasemapProps {
  origin: Point;
  zoom: number;
  colorScheme: ColorScheme;
}

/** SVG content: the coastline, and the highways that the app has downloaded. */
export function Basemap({ origin, zoom, colorScheme }: BasemapProps): ReactElement {
  const colors = MAP_COLORS[colorScheme];
  const cityOpacity = Math.min(1, Math.max(0, zoom - CITY_ZOOM + 1));
  return (
    <>
      <rect width="100%" height="100%" fill={colors.water} />
      {cityOpacity < 1 && (
        <path
          d={LAND_PATH}
          fill={colors.land}
          transform={`translate(${-origin.x} ${-origin.y}) scale(${2 ** zoom})`}
        />
      )}
      <rect width="100%" height="100%" fill={colors.land} opacity={cityOpacity} />
      <Roads origin={origin} zoom={zoom} colorScheme={colorScheme} />
    </>
  );
}

function Roads({ origin, zoom, colorScheme }: BasemapProps): ReactElement {
  const { value: roads, load } = useStoreValue('roads', (state) => state);
  const hasFeed = useStoreValue('feed', (state) => state.status === 'ready');
  useEffect(() => {
    if (hasFeed) void load();
  }, [hasFeed, load]);

  const window = useWindowDimensions();
  const extent = Math.max(window.width, window.height) + ROAD_CELL_SIZE;
  const level = Math.floor(zoom);
  const scale = 2 ** (zoom - level);
  const [x, y] = [origin.x, origin.y].map(
    (value) => Math.floor(value / scale / ROAD_CELL_SIZE) * ROAD_CELL_SIZE,
  );
  const path = useMemo(
    () => (roads ? createRoadPath(roads, { x, y }, level, extent) : ''),
    [roads, x, y, level, extent],
  );
  return (
    <path
      data-testid="map-roads"
      d={path}
      fill="none"
      stroke={MAP_COLORS[colorScheme].road}
      strokeWidth={Math.max(0.6, 0.7 * (zoom - 4)) / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={`translate(${x * scale - origin.x} ${y * scale - origin.y}) scale(${scale})`}
    />
  );
}
