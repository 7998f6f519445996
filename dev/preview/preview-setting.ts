import { createStore, type StoreApi } from 'zustand/vanilla';

/** A value of the preview's controls. It survives a reload, which stands for an app restart. */
export function createPreviewSetting<Value>(name: string, defaultValue: Value): StoreApi<Value> {
  const key = `preview/${name}`;
  const storedJson = localStorage.getItem(key);
  const setting = createStore<Value>(() => (storedJson ? JSON.parse(storedJson) : defaultValue));
  setting.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return setting;
}
