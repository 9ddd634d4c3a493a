// How Gradle compiles the Android release's JavaScript.
const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle's own two, and one that saves a seventh of the bytecode: a function with a name of its own
// needs a header four times as long. The source map gives the names back.
const HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];

const SETTING = /(\/\/ )?hermesFlags = .*/;

const withHermesFlags = (config) =>
  withAppBuildGradle(config, ({ modResults: file, ...gradle }) => {
    if (!SETTING.test(file.contents)) throw new Error(`${file.path} has no line for hermesFlags.`);
    const contents = file.contents.replace(
      SETTING,
      `hermesFlags = ${JSON.stringify(HERMES_FLAGS)}`,
    );
    return { ...gradle, modResults: { ...file, contents } };
  });

module.exports = { HERMES_FLAGS, withHermesFlags };
