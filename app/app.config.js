module.exports = {
  name: 'Hereabouts',
  slug: 'hereabouts',
  scheme: 'hereabouts',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL ?? 'http://localhost:4000' },
};
