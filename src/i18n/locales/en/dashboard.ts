export const dashboard = {
  switchScope: 'Switch company or unit: {{scope}}',
  openSettings: 'Account and settings',
  archived: { title: 'Archived', message: 'this company is read-only' },
  counts: {
    active: 'Active employees',
    pending: 'Pending confirmation',
    dueWithin30Days: 'Due in 30 days',
    overdue: 'Overdue',
  },
  deliver: 'Deliver PPE',
  addEmployee: 'Add employee',
  attention: {
    title: 'Needs attention',
    quote: '“{{note}}”',
    emptyTitle: 'Nothing needs attention',
    emptyMessage: 'Nothing is overdue or disputed.',
  },
  dueLines: {
    dueWithin30Days: {
      title: 'Nothing is due in 30 days',
      message: 'PPE appears here 30 days before its replacement date.',
    },
    overdue: {
      title: 'Nothing is overdue',
      message: 'No PPE in use is past its replacement date.',
    },
  },
};
