import { createStore } from 'zustand/vanilla';

/** Whether the phone under test is online. While it is false, every `fetch` fails. */
export const connectivity = createStore<boolean>(() => true);
