const { name, slug, scheme, version, userInterfaceStyle, android, web, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  // The Health Connect adapter recognizes the app's own records by this name.
  android: { package: android.package },
  web,
  experiments: { reactCompiler: experiments.reactCompiler },
};
