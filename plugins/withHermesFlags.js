const { withAppBuildGradle } = require('expo/config-plugins');

const HERMES_FLAGS = require('./hermesFlags.json');

// The template has this setting as a comment.
const SETTING_PATTERN = /(?:\/\/ )?hermesFlags = .*/;

/** Compiles Android's release bytecode without function names, which the source map still has. */
module.exports = function withHermesFlags(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!SETTING_PATTERN.test(modResults.contents))
      throw new Error('app/build.gradle has no hermesFlags line to replace');

    const setting = `hermesFlags = ${JSON.stringify(HERMES_FLAGS)}`;
    modResults.contents = modResults.contents.replace(SETTING_PATTERN, setting);
    return gradleConfig;
  });
};
