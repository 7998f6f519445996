// The permissions that app.config.ts declares. The app itself does not import this module.

export const IOS_PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Concho records your route while you ride, to show it on the map and count your bonus time.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Concho keeps recording a ride that you started while the screen is locked. It does not use your location at any other time.',
    NSCalendarsUsageDescription: 'Concho adds the tournament that you choose to your calendar.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Concho zeichnet beim Reiten deine Strecke auf, um sie auf der Karte zu zeigen und deine Bonuszeit zu zählen.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Concho zeichnet einen gestarteten Ritt auch bei gesperrtem Bildschirm weiter auf. Sonst wird dein Standort nicht verwendet.',
    NSCalendarsUsageDescription: 'Concho trägt das gewählte Turnier in deinen Kalender ein.',
  },
};

/** Permissions that libraries and Expo's template add, and that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  // The system's event editor needs no permission.
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  // Every file is in the app's private directories.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  // NetInfo skips the Wi-Fi details without it.
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // From expo-notifications' Maven dependencies: push messages, install referrer, launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
