const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loads SQLite outside Jest's module system, which cannot import its ES module. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { default: initializeSqlite } =
      await import('@sqlite.org/sqlite-wasm');
    this.global.sqlite3 = await initializeSqlite();
  }
};
