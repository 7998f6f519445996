import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { AppRoot } from '@/components/app-root';
import { createEmulatorClients } from '@/dev/emulators';
import { SAMPLE_ASSOCIATION } from '@/dev/sample-association';
import { createNativeAdapters } from '@/native/native-adapters';
import { createAppServices } from '@/services/app-services';

/** The emulators run on the computer that serves this bundle. */
function getDevServerHost(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set. Run `npm run dev:phone`.');
  return new URL(`http://${hostUri}`).hostname;
}

const firebase = createEmulatorClients({
  host: getDevServerHost(),
  persistence: getReactNativePersistence(AsyncStorage),
});

// At module scope, because the system can start the location task with no view mounted.
const services = createAppServices(createNativeAdapters({ firebase, config: SAMPLE_ASSOCIATION }));

registerRootComponent(() => <AppRoot services={services} />);
