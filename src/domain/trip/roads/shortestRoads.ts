import FlatQueue from 'flatqueue';

import type { Coordinates } from '../../geo';
import type { Arc, RoadNetwork } from '../roadNetwork';
import { joinRoutes, type Route } from './route';
import { findLocalWay, type Access, type JunctionLink, type Site } from './site';

/** Dijkstra's algorithm from one site. It searches only as far as the questions so far have needed. */
export class ShortestRoads {
  private readonly distancesKm: Float64Array;
  /** For each junction, the one before it; -1 where the road comes from the source. */
  private readonly parents: Int32Array;
  private readonly queue = new FlatQueue<number>();

  constructor(
    private readonly network: RoadNetwork,
    private readonly source: Site,
  ) {
    this.distancesKm = new Float64Array(network.arcs.length).fill(Infinity);
    this.parents = new Int32Array(network.arcs.length);
    for (const { junction, lengthKm } of source.links) {
      this.distancesKm[junction] = lengthKm;
      this.parents[junction] = -1;
      this.queue.push(junction, lengthKm);
    }
  }

  /** By junction. A value above `maxKm` may be too high. */
  getJunctionKms(maxKm: number): Float64Array {
    while (this.queue.length > 0 && this.queue.peekValue()! <= maxKm) this.settleNextJunction();
    return this.distancesKm;
  }

  /** Infinite when no road leads to `target`. */
  getKm(target: Site): number {
    const localKm = findLocalWay(this.source, target).lengthKm;
    const link = this.findLastLink(target, localKm);
    return link ? this.distancesKm[link.junction] + link.lengthKm : localKm;
  }

  /** A road must lead to `target`. */
  getRoute(target: Site): Route {
    const { network, source } = this;
    const localWay = findLocalWay(source, target);
    const lastLink = this.findLastLink(target, localWay.lengthKm);
    if (lastLink) {
      const { access, junction, endKm } = lastLink;
      const { firstLink, edgeRoutes } = this.traceJunctions(junction);
      return this.attachSites(target, firstLink.access, access, [
        network.traceEdge(firstLink.access.edge, firstLink.access.edgeKm, firstLink.endKm),
        ...edgeRoutes,
        network.traceEdge(access.edge, endKm, access.edgeKm),
      ]);
    }
    if (!localWay.accesses) {
      return createOffHighwayRoute(source.position, target.position, localWay.lengthKm);
    }
    const [from, to] = localWay.accesses;
    return this.attachSites(target, from, to, [
      network.traceEdge(from.edge, from.edgeKm, to.edgeKm),
    ]);
  }

  /** The link that ends the shortest road to `target`, or null when none beats `localKm`. */
  private findLastLink({ links }: Site, localKm: number): JunctionLink | null {
    const { distancesKm, queue } = this;
    let bestLink: JunctionLink | null = null;
    let bestKm = localKm;
    for (const link of links) {
      const { junction, lengthKm } = link;
      while (queue.length > 0) {
        const frontierKm = queue.peekValue()!;
        if (frontierKm >= distancesKm[junction] || frontierKm + lengthKm >= bestKm) break;
        this.settleNextJunction();
      }
      if (distancesKm[junction] + lengthKm < bestKm) {
        bestLink = link;
        bestKm = distancesKm[junction] + lengthKm;
      }
    }
    return bestLink;
  }

  private settleNextJunction(): void {
    const { distancesKm, queue } = this;
    const km = queue.peekValue()!;
    const junction = queue.pop()!;
    if (km > distancesKm[junction]) return;
    const arcs = this.network.arcs[junction];
    for (let index = 0; index < arcs.length; index++) {
      const { target, lengthKm } = arcs[index];
      if (km + lengthKm < distancesKm[target]) {
        distancesKm[target] = km + lengthKm;
        this.parents[target] = junction;
        queue.push(target, km + lengthKm);
      }
    }
  }

  private traceJunctions(last: number): { firstLink: JunctionLink; edgeRoutes: Route[] } {
    const edgeRoutes: Route[] = [];
    let junction = last;
    for (; this.parents[junction] !== -1; junction = this.parents[junction]) {
      const { edge, startKm, lengthKm } = this.findShortestArc(this.parents[junction], junction);
      edgeRoutes.push(this.network.traceEdge(edge, startKm, lengthKm - startKm));
    }
    const firstLink = this.source.links.find((link) => link.junction === junction)!;
    return { firstLink, edgeRoutes: edgeRoutes.reverse() };
  }

  private findShortestArc(from: number, to: number): Arc {
    return this.network.arcs[from]
      .filter(({ target }) => target === to)
      .reduce((a, b) => (b.lengthKm < a.lengthKm ? b : a));
  }

  private attachSites(target: Site, from: Access, to: Access, edgeRoutes: Route[]): Route {
    return joinRoutes([
      createOffHighwayRoute(this.source.position, edgeRoutes[0][0], from.offHighwayKm),
      ...edgeRoutes,
      createOffHighwayRoute(edgeRoutes.at(-1)!.at(-1)!, target.position, to.offHighwayKm),
    ]);
  }
}

function createOffHighwayRoute(from: Coordinates, to: Coordinates, lengthKm: number): Route {
  return [
    { lat: from.lat, lng: from.lng, km: 0, roadName: null, isOffHighway: true },
    { lat: to.lat, lng: to.lng, km: lengthKm, roadName: null, isOffHighway: true },
  ];
}
