import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_DURATION_MS, toIndianDate, toIndianMinuteOfDay } from '../domain/calendar';
import type { IsoDate } from '../domain/station';
import type { AppLifecycle, Unsubscribe } from '../services/services';
import { createTimer } from './concurrency';

/** The date and time in India. */
export interface ClockState {
  today: IsoDate;
  minuteOfDay: number;
}

function getClockState(nowMs: number): ClockState {
  return { today: toIndianDate(nowMs), minuteOfDay: toIndianMinuteOfDay(nowMs) };
}

export function createClockStore(): StoreApi<ClockState> {
  return createStore<ClockState>()(() => getClockState(Date.now()));
}

/** Updates `clock` every minute, and on resume because timers pause in the background. */
export function startClock(clock: StoreApi<ClockState>, lifecycle: AppLifecycle): Unsubscribe {
  const minuteTimer = createTimer(updateClock);

  function updateClock(): void {
    const nowMs = Date.now();
    clock.setState(getClockState(nowMs));
    minuteTimer.schedule(MINUTE_DURATION_MS - (nowMs % MINUTE_DURATION_MS));
  }

  updateClock();
  const unsubscribe = lifecycle.subscribe(updateClock);
  return () => {
    unsubscribe();
    minuteTimer.cancel();
  };
}
