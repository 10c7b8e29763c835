import { act } from '@testing-library/react-native';

/** An event source whose `emit` resolves after React has rendered the result. */
export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(value: Value) {
      await act(async () =>
        [...listeners].forEach(listener => listener(value)),
      );
    },
  };
}
