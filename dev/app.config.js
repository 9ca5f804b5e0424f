const { require: requireTypeScript } = require('tsx/cjs/api');

const rootConfig = requireTypeScript('../app.config.ts', module.filename).default;

/** Makes each `./` path in `value` relative to this directory instead of the repository root. */
function rebasePaths(value) {
  return JSON.parse(JSON.stringify(value).replaceAll('"./', '"../'));
}

module.exports = {
  ...rebasePaths(rootConfig),
  platforms: [...rootConfig.platforms, 'web'],
  web: { output: 'single', favicon: rebasePaths(rootConfig.icon) },
};
