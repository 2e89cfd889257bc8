import type {Clock} from 'services/deviceServices';
import {createTicker} from 'utils/ticker';

export interface FakeClock extends Clock {
  /** `timestamp` is ISO 8601 with an offset. */
  setTime: (timestamp: string) => void;
  advanceTime: (durationMs: number) => void;
  setTimeZone: (timeZone: string) => void;
  set24Hour: (is24Hour: boolean) => void;
}

/** A clock at an adjustable offset from `getSystemTime`. */
export function createFakeClock(getSystemTime: () => number): FakeClock {
  const ticker = createTicker();
  const state = {offsetMs: 0, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, is24Hour: false};

  function updateState(changes: Partial<typeof state>): void {
    Object.assign(state, changes);
    ticker.notifyListeners();
  }

  return {
    getTime: () => getSystemTime() + state.offsetMs,
    getTimeZone: () => state.timeZone,
    is24Hour: () => state.is24Hour,
    subscribe: ticker.subscribe,
    setTime: timestamp => updateState({offsetMs: Date.parse(timestamp) - getSystemTime()}),
    advanceTime: durationMs => updateState({offsetMs: state.offsetMs + durationMs}),
    setTimeZone: timeZone => updateState({timeZone}),
    set24Hour: is24Hour => updateState({is24Hour}),
  };
}
