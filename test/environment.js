const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

let sqlitePromise;

/** Loads sqlite-wasm, which is ESM-only, outside Jest's CommonJS sandbox, and closes each test file's databases. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  connections = [];

  async setup() {
    await super.setup();
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then(({ default: initializeSqlite }) => initializeSqlite());
    const sqlite = await sqlitePromise;
    this.global.openSqliteConnection = () => {
      const connection = new sqlite.oo1.DB(':memory:');
      this.connections.push(connection);
      return { sqlite, connection };
    };
  }

  async teardown() {
    this.connections.forEach(connection => connection.close());
    await super.teardown();
  }
};
