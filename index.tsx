import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/app-root';
import { readBuildConfig } from '@/native/build-config';
import { createFirebaseClients } from '@/native/firebase';
import { createNativeAdapters } from '@/native/native-adapters';
import { createAppServices } from '@/services/app-services';

const { firebaseOptions, association } = readBuildConfig();

// At module scope, because the system can start the location task with no view mounted.
const services = createAppServices(
  createNativeAdapters({ firebase: createFirebaseClients(firebaseOptions), config: association }),
);

registerRootComponent(() => <AppRoot services={services} />);
