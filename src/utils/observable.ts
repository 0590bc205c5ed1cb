import {createEmitter, type Unsubscribe} from './emitter';

interface Observable<Value> {
  getValue(): Value;
  /** Calls the listeners only when `value` differs from the current one. */
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        changes.emit(value);
      }
    },
    subscribe: changes.subscribe,
  };
}
