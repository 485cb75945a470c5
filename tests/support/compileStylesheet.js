const { execFileSync } = require('node:child_process');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Jest's global setup: compiles the app's classes as Metro does for a phone, for nativeStyles.ts. */
module.exports = function compileStylesheet() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css'],
    { env: { ...process.env, NATIVEWIND_OS: 'android' }, stdio: 'pipe' },
  );
  const stylesheet = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
  process.env.COMPILED_STYLESHEET = JSON.stringify(stylesheet);
};
