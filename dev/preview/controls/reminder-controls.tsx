import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { previewNotifications } from '@/dev/preview/adapters/preview-adapters';
import { createPreviewSetting } from '@/dev/preview/preview-setting';
import type { LocalNotification, PermissionState } from '@/types/adapters';
import { getFormatters } from '@/utils/formatters';

const PERMISSIONS: PermissionState[] = ['undetermined', 'granted', 'denied'];

// A phone keeps both across a restart of the app.
const permissionSetting = createPreviewSetting<PermissionState>(
  'notificationPermission',
  'undetermined',
);
const scheduledSetting = createPreviewSetting<LocalNotification[]>('scheduledNotifications', []);

previewNotifications.store.setState({
  permission: permissionSetting.getState(),
  scheduled: scheduledSetting.getState(),
});
previewNotifications.store.subscribe(({ permission, scheduled }) => {
  permissionSetting.setState(permission, true);
  scheduledSetting.setState(scheduled, true);
});

/** On a phone the permission changes in the system settings, and the app then returns. */
function changePermission(permission: PermissionState | undefined): void {
  if (!permission) return;
  previewNotifications.store.setState({ permission });
  document.dispatchEvent(new Event('visibilitychange'));
}

export function ReminderControls(): ReactNode {
  const { permission, scheduled } = useStore(previewNotifications.store);
  const { formatDate } = getFormatters('en');
  const soonestFirst = [...scheduled].sort((left, right) => left.triggerAtMs - right.triggerAtMs);
  return (
    <fieldset>
      <legend>Reminders</legend>
      <label>
        Notification permission
        <select
          value={permission}
          onChange={({ target }) => changePermission(PERMISSIONS[target.selectedIndex])}
        >
          {PERMISSIONS.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
      <p>{scheduled.length > 0 ? 'Click a reminder to tap it.' : 'Nothing is scheduled.'}</p>
      {soonestFirst.map(({ id, title, body, triggerAtMs, path }) => (
        <button key={id} title={body} onClick={() => previewNotifications.tapNotification(path)}>
          {formatDate(triggerAtMs, 'dayMonthTime')} · {title}
        </button>
      ))}
    </fieldset>
  );
}
