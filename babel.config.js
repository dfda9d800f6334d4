module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.GEARPROOF_API_URL);
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// URL in GEARPROOF_API_URL, got "${apiUrl ?? ''}"`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['GEARPROOF_API_URL'] }],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // Must be the last plugin.
      'react-native-worklets/plugin',
    ],
  };
};
