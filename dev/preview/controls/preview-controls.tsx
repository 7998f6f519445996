import { createRoot } from 'react-dom/client';

import type { AppServices } from '@/services/app-services';

import { DocumentControls } from './document-controls';
import { LoginControls } from './login-controls';
import { PhoneControls } from './phone-controls';
import { ReminderControls } from './reminder-controls';
import { RideControls } from './ride-controls';

/** Mounts the controls outside `body`, which is the phone, so that they never cover the app. */
export function mountPreviewControls(services: AppServices): void {
  const panel = document.documentElement.appendChild(document.createElement('aside'));
  panel.ariaLabel = 'Preview controls';
  createRoot(panel).render(
    <>
      <h2>Preview controls</h2>
      <LoginControls services={services} />
      <PhoneControls />
      <RideControls />
      <DocumentControls />
      <ReminderControls />
    </>,
  );
}
