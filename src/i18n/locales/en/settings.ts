export const settings = {
  title: 'Settings',
  alerts: 'Alerts',
  device: 'On this phone',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  version: 'Gearproof {{version}}',
  more: {
    ppe: 'PPE',
    compliance: 'Compliance',
    company: 'Company',
    archived: 'Archived',
    switchScope: 'Switch company or unit',
    editCompanyDetail: 'Name, tax ID and units',
    app: 'Account and app',
    settingsDetail: 'Alerts, language, theme, sign out',
  },
  leadDays: {
    title: 'Alert lead days',
    scope: 'For all of {{name}}',
    readOnly: 'Set by your admin',
    explanation:
      'How long before a replacement is due, or a certificate expires, {{name}} gets an alert. A catalog item can have its own value.',
    field: 'Days in advance',
    saved: 'Lead days saved',
  },
  digest: {
    title: 'Daily e-mail summary',
    description: 'One e-mail for all your companies, only when there is news',
  },
  days: {
    suffix: 'days',
    presets: 'Common values for {{label}}',
    outOfRange: 'Enter a whole number from {{min, number}} to {{max, number}}',
    count_zero: '0 days',
    count_one: '{{count, number}} day',
    count_other: '{{count, number}} days',
  },
  signOut: {
    action: 'Sign out',
    confirm: 'Sign out anyway',
    unsentTitle_one: '{{count, number}} record has not been sent',
    unsentTitle_other: '{{count, number}} records have not been sent',
    unsentMessage:
      'Unsent records stay on this phone, and your team will not see them until you sign in here again.',
  },
};
