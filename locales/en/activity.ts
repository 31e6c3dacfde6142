export const activity = {
  title: 'Activity',
  search: 'Search activity',
  typeFilter: 'Show',
  filters: {
    all: 'All',
    alert: 'Alerts',
    restart: 'Restarts',
    error: 'Errors',
    classification: 'Corrections',
    contextSwitch: 'Contexts',
  },
  appFilter: { title: 'Show activity from', all: 'All apps', label: 'Filter by app: {{app}}' },
  entryTitles: {
    alert: 'Alert',
    restart: 'Restart',
    error: 'Error',
    classification: 'Correction',
    contextSwitch: 'Context',
  },
  corrected: 'Corrected',
  entryHint: 'Shows how it was ranked, and lets you correct it',
  retention: 'Kept on this phone for 30 days. What your notifications say is never saved.',
  empty: {
    title: 'Nothing logged yet',
    message: 'Every alert, restart and error will appear here, with the reason for it.',
  },
  noMatch: {
    title: 'Nothing matches',
    message: 'Search looks at app names and reasons. What your notifications say is never saved.',
    action: 'Show everything',
  },
  failed: {
    title: 'The log couldn’t be read',
    message: 'Your alerts are still running, and nothing has been deleted.',
  },
  score: {
    title: 'Why this was ranked {{urgency}}',
    subtitle: '{{app}}, {{time}}',
    subtitleInContext: '{{app}}, {{time}}, at {{contextName}}',
    total: 'Score',
    bands: {
      low: 'Low is below {{normal}}',
      normal: 'Normal starts at {{normal}}',
      high: 'High starts at {{high}}',
      critical: 'Critical starts at {{critical}}',
    },
    criticalKeyword: 'A critical keyword overrides it',
    keyword: 'Keyword “{{keyword}}”',
    criticalApp: 'You marked the app critical',
    floor: 'Kept at Normal or above',
    importance: {
      low: 'Marked quiet by the app',
      normal: 'Marked ordinary by the app',
      high: 'Marked important by the app',
    },
    hours: { night: 'Night', morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
    categories: {
      call: 'An incoming call',
      missed_call: 'A missed call',
      alarm: 'An alarm',
      msg: 'A message',
      email: 'An email',
      event: 'A calendar event',
      reminder: 'A reminder',
      promo: 'A promotion',
      recommendation: 'A recommendation',
      other: 'This kind of notification',
    },
  },
  correction: {
    question: 'How urgent was it really?',
    hint: 'Choose another urgency to see what would happen next time.',
    save: 'Save correction',
    saved: 'Correction saved',
    undone: 'Correction undone',
    previous: 'You corrected this to {{urgency}}.',
    undo: 'Undo correction',
    ruleDeleted: 'This app no longer has a rule, so there is nothing to correct.',
    preview: {
      passesQuietHours:
        'Next time, a notification like this will be {{urgency}} and get through quiet hours.',
      fired:
        'Next time, a notification like this will be {{urgency}} and alert you outside quiet hours.',
      belowMinUrgency:
        'Next time, a notification like this will be {{urgency}} and stay silent, because that is below your minimum.',
      muteKeyword:
        'Next time, a notification like this will be {{urgency}} and stay silent, because of your mute keyword.',
      allChannelsOff:
        'Next time, a notification like this will be {{urgency}} and stay silent, because flash, vibration and sound are off.',
    },
    shortfall: {
      step: 'One correction moves the score by a fixed step, so it won’t land on {{urgency}}.',
      floor: 'Calls, critical apps and your keywords never go below Normal.',
      criticalKeyword: 'One of your critical keywords always makes it Critical.',
    },
    fixes: {
      markCritical: { label: 'Mark the app critical', done: '{{app}} is now critical' },
      lowerMinimum: {
        label: 'Lower its minimum to {{urgency}}',
        done: 'Its minimum is now {{urgency}}',
      },
    },
  },
} as const;
