import Flatbush from 'flatbush';

import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type Bounds, type Coordinates } from '../../geo';

/** Segments per R-tree item. One item for each segment would make the tree too slow to build. */
const CHUNK_SIZE = 8;

/** Lines in columns, one row per vertex. */
export interface Polylines {
  lats: ArrayLike<number>;
  lngs: ArrayLike<number>;
  /** By road; ascending within a line. */
  kms: ArrayLike<number>;
  /** The first vertex of each line, then the vertex count. Every line has at least two vertices. */
  lineStarts: ArrayLike<number>;
}

/** The point of a line that is nearest to a position. */
export interface LinePoint {
  line: number;
  /** The vertex that ends the point's segment. */
  vertex: number;
  km: number;
  /** In a straight line to the position. */
  offsetKm: number;
}

export class PolylineIndex {
  private readonly tree: Flatbush;
  private readonly chunkLines: number[] = [];
  private readonly chunkStarts: number[] = [];

  /** `lines` must hold at least one line. */
  constructor(private readonly lines: Polylines) {
    const { lats, lngs, lineStarts } = lines;
    const { chunkLines, chunkStarts } = this;
    for (let line = 0; line < lineStarts.length - 1; line++) {
      for (let start = lineStarts[line]; start < lineStarts[line + 1] - 1; start += CHUNK_SIZE) {
        chunkLines.push(line);
        chunkStarts.push(start);
      }
    }
    this.tree = new Flatbush(chunkStarts.length, 8);
    chunkStarts.forEach((start, chunk) => {
      let south = lats[start];
      let north = south;
      let west = lngs[start];
      let east = west;
      for (let vertex = this.getLastVertex(chunk); vertex > start; vertex--) {
        const lat = lats[vertex];
        const lng = lngs[vertex];
        if (lat < south) south = lat;
        else if (lat > north) north = lat;
        if (lng < west) west = lng;
        else if (lng > east) east = lng;
      }
      this.tree.add(west, south, east, north);
    });
    this.tree.finish();
  }

  /** The lines that may cross `bounds`. */
  findLines({ south, west, north, east }: Bounds): number[] {
    const chunks = this.tree.search(west, south, east, north);
    return [...new Set(chunks.map((chunk) => this.chunkLines[chunk]))];
  }

  /** The nearest point of each line that passes within `radiusKm` of `position`. */
  findNearestPoints(position: Coordinates, radiusKm: number): LinePoint[] {
    const { lat, lng } = position;
    const lngScale = Math.cos(lat * RADIANS_PER_DEGREE);
    const radius = radiusKm / KM_PER_DEGREE;
    const lngRadius = radius / lngScale;
    const chunks = this.tree.search(lng - lngRadius, lat - radius, lng + lngRadius, lat + radius);

    const points: LinePoint[] = [];
    for (let index = 0; index < chunks.length; index++) {
      const point = this.projectOnChunk(chunks[index], position, lngScale);
      if (point.offsetKm > radiusKm) continue;
      let slot = 0;
      while (slot < points.length && points[slot].line !== point.line) slot++;
      if (slot === points.length || point.offsetKm < points[slot].offsetKm) points[slot] = point;
    }
    return points;
  }

  private getLastVertex(chunk: number): number {
    const lineEnd = this.lines.lineStarts[this.chunkLines[chunk] + 1] - 1;
    const chunkEnd = this.chunkStarts[chunk] + CHUNK_SIZE;
    return chunkEnd < lineEnd ? chunkEnd : lineEnd;
  }

  /** Works on a plane centred on the position, in degrees of latitude. */
  private projectOnChunk(chunk: number, { lat, lng }: Coordinates, lngScale: number): LinePoint {
    const { lats, lngs, kms } = this.lines;
    const start = this.chunkStarts[chunk];
    let nearestSquare = Infinity;
    let nearestVertex = 0;
    let nearestShare = 0;
    let x = (lngs[start] - lng) * lngScale;
    let y = lats[start] - lat;
    for (let vertex = start + 1, last = this.getLastVertex(chunk); vertex <= last; vertex++) {
      const dx = (lngs[vertex] - lng) * lngScale - x;
      const dy = lats[vertex] - lat - y;
      const dot = -(x * dx + y * dy);
      const lengthSquare = dx * dx + dy * dy;
      const share = dot <= 0 ? 0 : dot >= lengthSquare ? 1 : dot / lengthSquare;
      const pointX = x + share * dx;
      const pointY = y + share * dy;
      const square = pointX * pointX + pointY * pointY;
      if (square < nearestSquare) {
        nearestSquare = square;
        nearestVertex = vertex;
        nearestShare = share;
      }
      x += dx;
      y += dy;
    }
    const startKm = kms[nearestVertex - 1];
    return {
      line: this.chunkLines[chunk],
      vertex: nearestVertex,
      km: startKm + nearestShare * (kms[nearestVertex] - startKm),
      offsetKm: Math.sqrt(nearestSquare) * KM_PER_DEGREE,
    };
  }
}
