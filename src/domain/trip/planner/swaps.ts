import type { DetourPump, Pump, StopSwap } from '../tripPlan';

/** A replacement for a stop. */
export interface Alternative<Stop> extends DetourPump {
  stop: Stop;
}

/** Replaces entries of `stops` in place. A swap whose replacement is not an alternative is ignored. */
export function applySwaps<Stop extends { pump: Pump | null }>(
  stops: Stop[],
  swaps: StopSwap[],
  listAlternatives: (index: number) => Alternative<Stop>[],
): void {
  for (const { stationId, replacementId } of swaps) {
    stops.forEach(({ pump }, index) => {
      if (pump?.station.id !== stationId) return;
      const alternative = listAlternatives(index).find(
        ({ station }) => station.id === replacementId,
      );
      if (alternative) stops[index] = alternative.stop;
    });
  }
}

export function toDetourPump({ station, product, extraKm }: DetourPump): DetourPump {
  return { station, product, extraKm };
}
