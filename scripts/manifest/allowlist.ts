/** Every permission that the release build may hold, with its reason. docs/privacy.md repeats it. */
export const ALLOWED_PERMISSIONS: Record<string, string> = {
  'android.permission.POST_NOTIFICATIONS': 'Shows the service notification, summaries and errors.',
  'android.permission.VIBRATE': 'Plays vibration patterns.',
  'android.permission.SCHEDULE_EXACT_ALARM': 'Runs schedules, reminders and health checks on time.',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS':
    'Asks to keep alerting while the phone sleeps.',
  'android.permission.ACCESS_NOTIFICATION_POLICY':
    'Lets error notifications through Do Not Disturb.',
  'android.permission.READ_CALENDAR': 'Switches context when an event title matches a keyword.',
  'android.permission.FOREGROUND_SERVICE': 'Keeps the alert service running.',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE': 'Declares the type of that service.',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Restarts the service after a reboot.',
  'android.permission.WAKE_LOCK': 'Keeps the processor awake while an alert plays.',
  'android.permission.ACCESS_NETWORK_STATE': 'Comes with Play Billing. It gives no network access.',
  'com.android.vending.BILLING': 'Buys and restores premium through the Play Store app.',
  'app.beckon.alerts.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION':
    "Keeps other apps out of Beckon's receivers. AndroidX adds it.",
};

/** Every component that other apps may reach, with its reason. */
export const ALLOWED_EXPORTED_COMPONENTS: Record<string, string> = {
  'app.beckon.alerts.MainActivity': 'The launcher starts it.',
  'androidx.profileinstaller.ProfileInstallReceiver': 'It requires the DUMP system permission.',
};
