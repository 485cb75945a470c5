import type { Coordinates } from '../../geo';
import type { RoadNetwork } from '../roadNetwork';
import type { Route } from './route';
import { ShortestRoads } from './shortestRoads';
import { createSite, type Site } from './site';

/** Shared between plans, because attaching the pumps is a large part of a plan's work. */
const sitesByNetwork = new WeakMap<RoadNetwork, WeakMap<Coordinates, Site>>();

/** The shortest roads of one plan. Questions with the same `from` object share one search. */
export class Router {
  private readonly sites: WeakMap<Coordinates, Site>;
  private readonly searches = new Map<Coordinates, ShortestRoads>();

  constructor(readonly network: RoadNetwork) {
    this.sites = sitesByNetwork.get(network) ?? new WeakMap();
    sitesByNetwork.set(network, this.sites);
  }

  /** Infinite when no road connects the positions. */
  getKm(from: Coordinates, to: Coordinates): number {
    return this.getSearch(from).getKm(this.getSite(to));
  }

  /** A road must connect the positions. */
  getRoute(from: Coordinates, to: Coordinates): Route {
    return this.getSearch(from).getRoute(this.getSite(to));
  }

  getSite(position: Coordinates): Site {
    let site = this.sites.get(position);
    if (!site) this.sites.set(position, (site = createSite(this.network, position)));
    return site;
  }

  getSearch(from: Coordinates): ShortestRoads {
    const search = this.searches.get(from) ?? new ShortestRoads(this.network, this.getSite(from));
    this.searches.set(from, search);
    return search;
  }
}
