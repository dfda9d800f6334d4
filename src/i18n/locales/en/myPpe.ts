export const myPpe = {
  tabs: { myPpe: 'My PPE', history: 'History', settings: 'Settings' },
  empty: {
    title: 'No PPE in use',
    message: 'When {{name}} gives you equipment, it shows here for you to confirm.',
  },
  loadError: {
    title: 'This could not be loaded',
    offline: 'Connect once to download it. After that it also opens offline.',
  },
  pending: {
    title: 'Did you receive these?',
    deliveredToday: 'Delivered today by {{name}}',
    deliveredOn: 'Delivered on {{date}} by {{name}}',
    revised: 'This delivery was changed. Check the items again.',
    quantity: '{{quantity, number}} ×',
    itemWithSize: '{{itemName}}, size {{size}}',
    confirm: 'Confirm receipt',
    confirmed: 'Receipt confirmed',
    offline: 'You need a connection to confirm or report a problem.',
    recordedBySelf:
      'You recorded this delivery, so you cannot confirm it here. Sign for it on a colleague’s phone.',
    archivedCompany: 'This company is archived, so its deliveries cannot be confirmed.',
  },
  dispute: {
    action: 'Report problem',
    explanation: 'Your safety technician will read this and correct the delivery.',
    note: 'What is wrong?',
    placeholder: 'For example: the boots are too small',
    noteRequired: 'Say what is wrong with this delivery',
    submit: 'Send report',
    sent: 'Problem reported',
  },
  disputed: { title: 'Problems you reported', waiting: 'Waiting for your technician' },
};
