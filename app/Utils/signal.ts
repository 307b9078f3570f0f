import type { Subscribe, Unsubscribe } from '@Types/subscription';

export interface Signal<Value = void> {
  subscribe: Subscribe<Value>;
  emit(value: Value): void;
}

export const createSignal = <Value = void>(): Signal<Value> => {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
};

export const stopAll = (stops: readonly (Unsubscribe | undefined)[]): void =>
  stops.forEach((stop) => stop?.());
