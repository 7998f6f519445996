import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/types/adapters';

export const nativeStorage: KeyValueStorage = AsyncStorage;
