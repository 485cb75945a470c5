import type { RoadNetwork } from '../roadNetwork';
import type { Route } from './route';
import { ShortestRoads } from './shortestRoads';
import type { Site } from './site';

/** The shortest roads of one plan. Questions with the same `from` share one search. */
export class Router {
  private readonly searches = new Map<Site, ShortestRoads>();

  constructor(readonly network: RoadNetwork) {}

  /** Infinite when no road connects the sites. */
  getKm(from: Site, to: Site): number {
    return this.getSearch(from).getKm(to);
  }

  /** The legs between consecutive `sites`, which roads must connect. */
  getLegs(sites: Site[]): Route[] {
    return sites.slice(1).map((to, index) => this.getSearch(sites[index]).getRoute(to));
  }

  getSearch(from: Site): ShortestRoads {
    const search = this.searches.get(from) ?? new ShortestRoads(this.network, from);
    this.searches.set(from, search);
    return search;
  }
}
