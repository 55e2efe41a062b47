const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class JotbackEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // sqlite-wasm is ESM-only, so it is loaded outside Jest's CommonJS module registry.
    const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
    this.global.sqlite3 = await initializeSqlite();
    // Failed statements also throw, so the library's own log of them is only noise.
    this.global.sqlite3.config.warn = () => {};
    // A test's `process.env` is a copy; only the real one changes the time zone.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
