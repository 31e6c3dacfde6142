export const health = {
  title: 'Health',
  runChecks: 'Run checks now',
  checksDone: 'Checks finished',
  checksFailed: 'The checks couldn’t run. Try again, or restart your phone.',
  openFailed: 'That settings page didn’t open. Find Beckon under Apps in your phone’s Settings.',
  pill: {
    label: 'Health: {{status}}',
    green: 'All working',
    amber: 'Not confirmed',
    stopped: 'Alerts stopped',
    atRisk: 'Alerts at risk',
    warnings_one: '1 warning',
    warnings_other: '{{count}} warnings',
  },
  banner: {
    green: { title: 'All working', message: 'Beckon is watching your notifications.' },
    warnings: {
      title_one: 'Working, with 1 warning',
      title_other: 'Working, with {{count}} warnings',
      message: 'Beckon is watching your notifications, but an alert could be weak or late.',
    },
    amber: {
      title: 'Not confirmed lately',
      message:
        'A check below hasn’t been confirmed for 15 minutes. Alerts may still work. Run the checks to find out.',
    },
  },
  checks: {
    title: 'Checks',
    listener: 'Notification listener',
    service: 'Background service',
    bootReceiver: 'Start after restart',
    confirmedJustNow: 'Confirmed just now',
    lastConfirmed: 'Last confirmed {{time}}',
    neverConfirmed: 'Not confirmed yet',
    state: { confirmed: 'Working', stale: 'Overdue', missing: 'Off' },
  },
  phone: {
    title: 'This phone',
    available: 'Available',
    failed: 'Failed',
    failedLastTime: 'Didn’t work last time',
    none: 'None',
    noHardware: { flash: 'This phone has no flash', vibration: 'This phone can’t vibrate' },
    lastBoot: 'Last phone restart',
  },
  warnings: {
    title: 'Could weaken alerts',
    fixLabel: '{{action}}: {{warning}}',
    vibratorFailed: {
      title: 'Vibration didn’t work',
      message: 'Test it again. If it still fails, restart your phone.',
      action: 'Test',
    },
    torchFailed: {
      title: 'The flash didn’t work',
      message: 'Test it again. If it still fails, restart your phone.',
      action: 'Test',
    },
    dndBlocksAlarms: {
      title: 'Do Not Disturb blocks alarms',
      message: 'Vibration and sound can’t play until you allow alarms.',
      action: 'Fix',
    },
    backgroundRestricted: {
      title: 'Battery use is restricted',
      message: 'Android can stop Beckon. Set its battery use to Unrestricted.',
      action: 'Fix',
    },
    postNotifications: {
      title: 'Beckon’s notifications are off',
      message: 'It can’t tell you what went wrong, or what you missed.',
      action: 'Grant',
    },
    alarmVolumeMuted: {
      title: 'Alarm volume is at zero',
      message: 'Alert sounds can’t be heard until you turn it up.',
      action: 'Fix',
    },
    exactAlarms: {
      title: 'Exact alarms are off',
      message: 'Reminders, summaries and checks can come late.',
      action: 'Grant',
    },
    batteryExemption: {
      title: 'No battery exemption',
      message: 'Android may stop Beckon while the phone sleeps.',
      action: 'Grant',
    },
    dndAccess: {
      title: 'No Do Not Disturb access',
      message: 'A warning that alerts have stopped can be hidden.',
      action: 'Grant',
    },
    calendar: {
      title: 'No calendar access',
      message: 'Your calendar events can’t switch the context.',
      action: 'Grant',
    },
  },
  manufacturer: {
    title: 'On your {{name}} phone',
    intro: 'This phone can close apps to save battery. These steps keep Beckon running.',
    closed: 'Beckon was closed at {{time}}',
    action: 'Open App info',
    footnote: 'Menu names vary by model. Check these settings again after a system update.',
    samsung: {
      name: 'Samsung',
      steps: [
        'In Beckon’s App info, open Battery and choose Unrestricted.',
        'In Settings, open Battery, then Background usage limits. Take Beckon off the Sleeping and Deep sleeping lists.',
        'On the same page, turn off “Put unused apps to sleep”.',
      ],
    },
    xiaomi: {
      name: 'Xiaomi',
      steps: [
        'In Beckon’s App info, turn on Autostart or Background autostart.',
        'Open Battery saver there and choose No restrictions.',
        'Open Recents, press and hold Beckon, and tap the padlock.',
      ],
    },
    huawei: {
      name: 'Huawei or Honor',
      steps: [
        'In Settings, open Battery, then App launch.',
        'Find Beckon and turn off “Manage automatically”.',
        'Turn on Auto-launch, Secondary launch and Run in background.',
      ],
    },
    oppo: {
      name: 'OnePlus, Oppo or Realme',
      steps: [
        'In Beckon’s App info, open Battery usage.',
        'Allow background activity and auto launch.',
        'Open Recents, open Beckon’s menu and choose Lock.',
      ],
    },
    vivo: {
      name: 'vivo',
      steps: [
        'In Beckon’s App info, open Permissions and turn on Autostart and Associated startup.',
        'In Settings, open Battery, then Background power consumption, and allow high use for Beckon.',
        'Open Recents and lock Beckon there.',
      ],
    },
  },
  problems: {
    accessRevoked: {
      title: 'Alerts have stopped',
      description:
        'Notification access has been off since {{time}}, so Beckon can’t see your notifications.',
      notice: 'Notification access is off. Tap to turn it back on.',
      action: 'Turn access back on',
      started: 'Alerts stopped: notification access was turned off',
      ended: 'Alerts were off {{interval}}: notification access was turned off',
    },
    listenerDisconnected: {
      title: 'Alerts have stopped',
      description:
        'Android hasn’t passed your notifications to Beckon since {{time}}. Turn its notification access off and on again.',
      notice: 'Android stopped passing your notifications to Beckon. Tap to fix it.',
      action: 'Open notification access',
      started: 'Alerts stopped: Android isn’t passing notifications to Beckon',
      ended: 'Alerts were off {{interval}}: Android wasn’t passing notifications to Beckon',
    },
    serviceStopped: {
      title: 'Alerts may stop',
      description:
        'The background service has been off since {{time}}, so Android may close Beckon at any time.',
      notice: 'Beckon’s background service isn’t running. Tap to start it.',
      action: 'Start the service',
      started: 'The background service could not be started again',
      ended: 'The background service was off {{interval}}',
    },
    bootReceiverDisabled: {
      title: 'Alerts may stop',
      description:
        'Beckon isn’t allowed to start by itself after the phone restarts. Allow autostart for it.',
      notice: 'Beckon can’t start by itself after the phone restarts. Tap to fix it.',
      action: 'Open App info',
      started: 'Starting after a restart is blocked',
      ended: 'Starting after a restart was blocked {{interval}}',
    },
  },
  hardwareNotice: {
    torch: 'The flash didn’t work',
    vibrator: 'Vibration didn’t work',
    both: 'The flash and vibration didn’t work',
    body: 'You may have missed an alert. Tap to test your phone.',
  },
  stalled: {
    title: 'Alerts have stopped',
    body: 'Beckon isn’t responding. Tap to open it and get your alerts back.',
  },
  channels: {
    summary: 'Missed alert summaries',
    error: 'Problems with alerts',
    service: 'Beckon is running',
    stalled: 'Beckon isn’t responding',
    probe: 'Self-test',
  },
  service: {
    starting: 'Beckon is starting',
    watching_zero: 'No apps chosen yet',
    watching_one: 'Watching 1 app',
    watching_other: 'Watching {{count}} apps',
    context: 'Context: {{contextName}}',
    quiet: 'Context: {{contextName}}. Quiet for now, so only critical alerts get through.',
    alerting: 'Alert from {{apps}}',
    reminding: 'Repeating until seen: {{apps}}',
    stopHint: 'Tap Stop once you’ve seen it.',
    stop: 'Stop',
  },
  log: {
    interval: 'from {{start}} to {{end}} ({{duration}})',
    downtime: 'Alerts were off {{interval}}: Beckon wasn’t running',
    estimatedDowntime: 'Alerts may have been off {{interval}}: Beckon wasn’t running',
    serviceStopped: 'The background service was stopped',
    torchError: 'The flash didn’t switch off when it should have',
    restart: {
      reboot: 'Beckon started after the phone restarted',
      crash: 'Beckon restarted after a crash',
      notResponding: 'Beckon restarted after it stopped responding',
      lowMemory: 'Beckon restarted after the phone ran low on memory',
      stoppedByUser: 'Beckon restarted after it was force-stopped or swiped away',
      stoppedBySystem: 'Beckon restarted after Android closed it',
      permissionChange: 'Beckon restarted after a permission changed',
      appUpdate: 'Beckon restarted after an update',
      unknown: 'Beckon restarted, and Android gave no reason',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  selfTest: {
    title: 'Self-test',
    description:
      'Sends this phone a real notification and times how long the alert takes to start.',
    run: 'Run self-test',
    running: 'Waiting for the notification',
    probeTitle: 'Beckon self-test',
    passed: {
      title: 'The alert started in {{delayMs}} ms',
      message: 'The notification reached Beckon and set off the test alert.',
    },
    hardwareFailed: 'The notification reached Beckon, but the flash or vibration didn’t work.',
    timedOut: {
      title: 'The notification never arrived',
      notificationAccess: 'Beckon needs notification access to see it.',
      postNotifications: 'Beckon needs permission to post it.',
      listener:
        'Turn Beckon’s notification access off and on again, with every type of notification allowed. Check too that its Self-test notifications aren’t blocked.',
      grant: 'Grant permission',
    },
  },
} as const;
