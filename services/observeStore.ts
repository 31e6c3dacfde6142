import type { AppStore, RootState } from '@/store';

/** Calls `listener` after each dispatch that changes the identity of any selected value. */
export function observeStore(
  store: AppStore,
  selectValues: (state: RootState) => readonly unknown[],
  listener: () => void,
): void {
  let previousValues = selectValues(store.getState());
  store.subscribe(() => {
    const values = selectValues(store.getState());
    if (values.every((value, index) => value === previousValues[index])) return;
    previousValues = values;
    listener();
  });
}
