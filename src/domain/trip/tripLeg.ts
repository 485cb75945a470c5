import { EARTH_RADIUS_KM, getDistanceKm, RADIANS_PER_DEGREE, type Coordinates } from '../geo';

interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The point of a leg that is nearest to a position. */
interface Projection {
  /** From the start of the leg to that point. */
  alongKm: number;
  /** From that point to the position. */
  offsetKm: number;
}

/** The great-circle arc between two waypoints. */
export class TripLeg {
  readonly lengthKm: number;
  /** An orthonormal basis: towards the start, along the arc at the start, and across the arc. */
  private readonly origin: Vector;
  private readonly tangent: Vector;
  private readonly normal: Vector;

  constructor(
    readonly start: Coordinates,
    readonly end: Coordinates,
  ) {
    this.lengthKm = getDistanceKm(start, end);
    this.origin = toUnitVector(start);
    this.normal = normalizeVector(getCrossProduct(this.origin, toUnitVector(end)));
    this.tangent = getCrossProduct(this.normal, this.origin);
  }

  projectPosition(position: Coordinates): Projection {
    const vector = toUnitVector(position);
    const angle = Math.atan2(
      getDotProduct(vector, this.tangent),
      getDotProduct(vector, this.origin),
    );
    const alongKm = angle * EARTH_RADIUS_KM;
    if (alongKm <= 0) return { alongKm: 0, offsetKm: getDistanceKm(this.start, position) };
    if (alongKm >= this.lengthKm) {
      return { alongKm: this.lengthKm, offsetKm: getDistanceKm(this.end, position) };
    }
    const offsetAngle = Math.asin(Math.abs(getDotProduct(vector, this.normal)));
    return { alongKm, offsetKm: offsetAngle * EARTH_RADIUS_KM };
  }
}

function toUnitVector({ lat, lng }: Coordinates): Vector {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  const radius = Math.cos(latRadians);
  return {
    x: radius * Math.cos(lngRadians),
    y: radius * Math.sin(lngRadians),
    z: Math.sin(latRadians),
  };
}

function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** The zero vector, which a leg of no length produces, stays zero. */
function normalizeVector({ x, y, z }: Vector): Vector {
  const length = Math.hypot(x, y, z) || 1;
  return { x: x / length, y: y / length, z: z / length };
}
