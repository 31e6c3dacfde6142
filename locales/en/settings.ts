export const settings = {
  title: 'Settings',
  sections: { alerts: 'Your alerts', phone: 'This phone', data: 'Your data', about: 'About' },
  premium: {
    freeTitle: 'Get Beckon Premium',
    freeSubtitle: 'Unlimited apps, contexts and more. Pay once.',
    ownedTitle: 'Beckon Premium',
    ownedSubtitle: 'Yours to keep. Thank you.',
  },
  patterns: {
    title: 'Patterns',
    presetsOnly: 'Make your own blinks and vibrations',
    ownCount: '{{patternCount}} of your own, plus the presets',
  },
  hearing: {
    title: 'Your hearing',
    none: 'Find the tone that you hear best',
    calibration: 'From your listening check',
    audiogram: 'From your audiogram',
  },
  permissions: {
    title: 'Permissions',
    allGranted: 'All granted',
    someGranted: '{{grantedCount}} of {{totalCount}} granted',
  },
  health: { title: 'Health', lastChecked: 'Last checked: {{time}}', unchecked: 'Not checked yet' },
  appearance: {
    title: 'Appearance',
    options: {
      system: { title: 'Same as my phone', subtitle: 'Changes with your phone’s dark theme' },
      light: { title: 'Light', subtitle: 'Easiest to read in daylight' },
      dark: { title: 'Dark', subtitle: 'Kinder to your eyes at night' },
    },
    textSize: 'Text size and animations follow your phone’s accessibility settings.',
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'Everything stays on this phone',
    bannerTitle: 'Your notifications stay on this phone',
    bannerMessage: 'Beckon has no internet access, no account, no ads and no tracking.',
    sections: { unsaved: 'Never saved', saved: 'Saved on this phone', shared: 'What can leave' },
    facts: {
      messages: {
        title: 'What your notifications say',
        subtitle: 'Read for a moment to look for your keywords, then forgotten.',
      },
      calendar: {
        title: 'What is in your calendar',
        subtitle: 'Only the start and end of matching events are kept, for a day.',
      },
      settings: {
        title: 'Your settings',
        subtitle: 'Apps, keywords, patterns, schedule and hearing profile.',
      },
      activity: {
        title: 'Your activity',
        subtitle:
          'Which app alerted, when and why, with a scrambled code in place of its title. Kept for 30 days, up to 10,000 entries.',
      },
      appNames: {
        title: 'Which apps have notified you',
        subtitle: 'So that they come first when you add an app.',
      },
      exports: {
        title: 'A file that you export',
        subtitle: 'It goes only where you send it. Android’s own backup leaves Beckon out.',
      },
      purchase: {
        title: 'Your premium purchase',
        subtitle: 'The Play Store app confirms it. Beckon never sees your payment details.',
      },
    },
  },
  deleteAll: {
    title: 'Delete all data',
    subtitle: 'Stops all alerts and starts afresh',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'All alerts will stop. Your apps, patterns, schedule, hearing profile and activity will be deleted for good. A premium purchase can be restored afterwards.',
    confirm: 'Delete all',
    busy: 'Deleting…',
    done: 'All data deleted',
    failed: 'Beckon couldn’t finish deleting. Your settings are still here. Try again.',
  },
  version: 'Version',
  licenses: {
    title: 'Open-source licences',
    intro: 'Beckon is built with the work of these projects.',
    sdkTerms: 'Used under the terms published at developer.android.com/studio/terms.',
  },
  storage: {
    writeFailed: {
      title: 'Beckon cannot save',
      body: 'Alerts still work, but your latest changes could be lost. Free up some space on your phone, and Beckon will try again.',
      log: 'Beckon could not save to the phone’s storage. Alerts kept working.',
      action: 'Export a copy',
    },
    damagedSettings: {
      title: 'Some of your settings were damaged',
      body: 'Everything else still works. Open Beckon and check your apps and your schedule.',
      log: 'A saved setting was damaged and could not be loaded. Check your apps and your schedule.',
    },
    newerFormat: {
      title: 'Update Beckon to get alerts again',
      body: 'Your settings were saved by a newer version of Beckon. They are untouched.',
    },
    damagedLog: 'Part of this log was damaged and cannot be shown.',
    damagedRecord: 'Some saved data was damaged and has been set aside. Your settings are intact.',
    repairedApp:
      'Part of the alert for {{app}} was damaged and is back to its starting value. Check that it is how you want it.',
  },
} as const;
