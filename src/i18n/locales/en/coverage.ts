export const coverage = {
  invitation: {
    title: 'See who is unprotected',
    message: 'Define a kit with the PPE that each job title requires.',
    messageWithoutPermission: 'Ask an admin to define the PPE that each job title requires.',
  },
  card: {
    title_one: '{{equippedCount, number}} of {{count, number}} fully equipped',
    title_other: '{{equippedCount, number}} of {{count, number}} fully equipped',
    unequipped_one: '{{count, number}} with missing or overdue PPE',
    unequipped_other: '{{count, number}} with missing or overdue PPE',
    withoutKit_one: '{{count, number}} without a kit',
    withoutKit_other: '{{count, number}} without a kit',
    complete: 'Nothing is missing or overdue',
  },
  list: {
    title: 'Who lacks what',
    filter: 'Coverage',
    unequipped: {
      label: 'Missing or overdue {{total, number}}',
      emptyTitle: 'Nothing is missing or overdue',
      emptyMessage: 'Every active employee with a kit is fully equipped.',
    },
    no_kit: {
      label: 'No kit {{total, number}}',
      emptyTitle: 'Everyone has a kit',
      emptyMessage: 'The job title of every active employee belongs to a kit.',
    },
    missing_one: 'Missing:',
    missing_other: 'Missing:',
    overdue_one: 'Overdue:',
    overdue_other: 'Overdue:',
    deliver: 'Deliver PPE to {{name}}',
    noKitNotice: 'Their job titles have no kit, so they do not count as equipped.',
    openKits: 'Define kits',
  },
  file: {
    title: 'Missing from kit',
    missing: 'Missing',
  },
};
