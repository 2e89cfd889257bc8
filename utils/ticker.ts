import {SECOND_MS} from 'utils/time';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

interface Ticker {
  subscribe: (listener: () => void) => () => void;
  notifyListeners: () => void;
}

/** Calls its listeners from one timer, which runs only while there is a listener. */
export function createTicker(): Ticker {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  function subscribe(listener: () => void): () => void {
    if (listeners.size === 0) {
      timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        clearInterval(timer);
      }
    };
  }

  return {subscribe, notifyListeners};
}
