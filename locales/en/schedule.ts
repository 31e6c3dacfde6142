export const schedule = {
  log: {
    switched: {
      manual: 'Switched to {{name}}, chosen by you',
      calendar: 'Switched to {{name}}, by your calendar',
      time: 'Switched to {{name}}, by your schedule',
      default: 'Switched back to {{name}}',
    },
    calendarFailed: 'Your calendar could not be read. Beckon is using the events it last saw.',
    summaryFailed: 'The summary of held alerts could not be shown. Beckon will try again.',
  },
  summary: {
    titleOne: '1 alert was held for you',
    titleMany: '{{heldCount}} alerts were held for you',
    appCount: '{{label}} ({{heldCount}})',
  },
} as const;
