import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/app-root';
import { createAppServices } from '@/services/app-services';

import { createPreviewAdapters } from './adapters/preview-adapters';
import { mountPreviewControls } from './controls/preview-controls';

const services = createAppServices(createPreviewAdapters());

registerRootComponent(() => <AppRoot services={services} />);
mountPreviewControls(services);
