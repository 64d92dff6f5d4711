module.exports = {
  name: 'Fixed Assets',
  slug: 'fixed-assets',
  scheme: 'fixedassets',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  // Expo's static files go under assets/, which at the root would collide with the API's GET /assets.
  experiments: { baseUrl: '/app' },
};
