import { createAppContext } from '../../src/usecases/appContext';

const WRITE_STATEMENT = /^(insert|replace|update|delete|commit)/;

function rollBackTransactions({ databasesByName }, sqlite3) {
  for (const { database } of databasesByName.values()) {
    if (!sqlite3.capi.sqlite3_get_autocommit(database)) {
      database.exec('rollback');
    }
  }
}

/**
 * One run of the app on a phone. It can die before or after any call to the database, the file store,
 * the keychain or the network. From then on none of its calls returns, as in a killed process.
 */
export function createAppProcess({ services, sqlite3, isWriteFailing }) {
  const unsubscribeFunctions = new Set();
  let resolveExit;
  const appProcess = {
    isAlive: true,
    remainingStepCount: Infinity,
    exit: new Promise(resolve => (resolveExit = resolve)),
    kill() {
      appProcess.isAlive = false;
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      rollBackTransactions(services.databases, sqlite3);
      resolveExit();
    },
  };

  function isStepSurvived() {
    if (appProcess.isAlive && appProcess.remainingStepCount-- === 0) {
      appProcess.kill();
    }
    return appProcess.isAlive;
  }

  const guardCall =
    call =>
    (...parameters) =>
      isStepSurvived()
        ? Promise.resolve(call(...parameters)).finally(() =>
            isStepSurvived() ? undefined : new Promise(() => {}),
          )
        : new Promise(() => {});

  const guardSubscription =
    subscribe =>
    (...parameters) => {
      const unsubscribe = appProcess.isAlive
        ? subscribe(...parameters)
        : () => {};
      unsubscribeFunctions.add(unsubscribe);
      return unsubscribe;
    };

  function guardMethods(service, guard, methodNames = Object.keys(service)) {
    return {
      ...service,
      ...Object.fromEntries(
        methodNames.map(name => [name, guard(service[name])]),
      ),
    };
  }

  async function openDatabase(name, encryptionKey) {
    const connection = await services.databases.openDatabase(
      name,
      encryptionKey,
    );
    const executeSql = (sql, parameters) =>
      WRITE_STATEMENT.test(sql) && isWriteFailing()
        ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
        : connection.executeSql(sql, parameters);
    return guardMethods({ ...connection, executeSql }, guardCall);
  }

  appProcess.app = createAppContext({
    ...services,
    fetch: guardCall(services.fetch),
    fileTransfer: guardMethods(services.fileTransfer, guardCall),
    files: guardMethods(services.files, guardCall, [
      'importFile',
      'getFileSize',
      'calculateSha256',
      'listFiles',
      'deletePath',
    ]),
    secureStore: guardMethods(services.secureStore, guardCall, [
      'getValue',
      'setValue',
      'deleteValue',
    ]),
    databases: guardMethods(
      { openDatabase, deleteDatabase: services.databases.deleteDatabase },
      guardCall,
    ),
    clock: guardMethods(services.clock, guardSubscription, ['schedule']),
    network: guardMethods(services.network, guardSubscription, ['subscribe']),
    lifecycle: guardMethods(services.lifecycle, guardSubscription, [
      'onForegroundChange',
      'onBackgroundFetch',
    ]),
    createPushService: connection =>
      guardMethods(services.createPushService(connection), guardSubscription, [
        'onMessage',
      ]),
  });
  return appProcess;
}
