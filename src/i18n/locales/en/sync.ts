export const sync = {
  banner: { offline: 'Offline', dataFrom: 'showing data from {{time}}' },
  firstLoad: {
    title: 'This unit could not be loaded',
    offline: 'Connect once to download it. After that it also works offline.',
  },
};
