export const settings = {
  storage: {
    writeFailed: {
      title: 'Beckon cannot save',
      body: 'Alerts still work, but your latest changes could be lost. Free up some space on your phone, and Beckon will try again.',
      log: 'Beckon could not save to the phone’s storage. Alerts kept working.',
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
