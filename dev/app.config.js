const { name, slug, scheme, version, userInterfaceStyle, web, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web,
  experiments: { reactCompiler: experiments.reactCompiler },
};
