import { createStore, type StoreApi } from 'zustand/vanilla';
import { toIndianDate } from '../domain/calendar';
import type { IsoDate } from '../domain/station';
import type { AppLifecycle, Unsubscribe } from '../services/services';
import { createTimer } from './concurrency';

export interface ClockState {
  today: IsoDate;
}

export function createClockStore(): StoreApi<ClockState> {
  return createStore<ClockState>()(() => ({ today: toIndianDate(Date.now()) }));
}

/** Updates `today` at midnight in India, and on resume because timers pause in the background. */
export function startClock(clock: StoreApi<ClockState>, lifecycle: AppLifecycle): Unsubscribe {
  const midnightTimer = createTimer(updateToday);

  function updateToday(): void {
    const nowMs = Date.now();
    const today = toIndianDate(nowMs);
    if (today !== clock.getState().today) clock.setState({ today });
    midnightTimer.schedule(Date.parse(`${today}T23:59:59.999+05:30`) + 1 - nowMs);
  }

  updateToday();
  const unsubscribe = lifecycle.subscribe(updateToday);
  return () => {
    unsubscribe();
    midnightTimer.cancel();
  };
}
