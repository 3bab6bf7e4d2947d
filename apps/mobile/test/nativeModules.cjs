// Replaces the native modules that jest-expo omits or leaves without state. Their JavaScript APIs stay real.
const { DatabaseSync } = require('node:sqlite');
const { Linking, NativeModules } = require('react-native');

// MMKV imports Nitro, and uses its own in-memory store under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

// In a development build, expo-sqlite connects to Metro's inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

globalThis.WebSocket = globalThis.nodeGlobals.WebSocket;

// jest-expo makes each module an event emitter.
globalThis.expo.modules.ExpoNetwork = {};

const keychain = new Map();
globalThis.expo.modules.ExpoSecureStore = {
  getValueWithKeySync: (key) => keychain.get(key) ?? null,
  setValueWithKeySync: (value, key) => keychain.set(key, value),
};

globalThis.expo.modules.ExpoSQLite = {
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsSync: jest.fn(),
  NativeDatabase: class {
    initSync() {
      this.database = new DatabaseSync(':memory:', { returnArrays: true });
    }
    execSync(sql) {
      this.database.exec(sql);
    }
    prepareSync(nativeStatement, sql) {
      nativeStatement.statement = this.database.prepare(sql);
    }
  },
  NativeStatement: class {
    runSync(_database, parameters) {
      this.rows = this.statement.all(...Object.values(parameters));
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    stepSync() {
      return this.rows.shift();
    }
    getAllSync() {
      return this.rows;
    }
    getColumnNamesSync() {
      return this.statement.columns().map(({ name }) => name);
    }
    finalizeSync() {}
  },
};

const MAP_MODULE_NAMES = [
  'Camera',
  'GeoJSONSource',
  'Images',
  'Location',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];
for (const name of MAP_MODULE_NAMES) NativeModules[`MLRN${name}Module`] = {};
NativeModules.MLRNLogModule = { onLog: () => ({ remove: jest.fn() }) };

/** Android's date and time dialogs, which stay open. */
const pickerDialog = { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn() };
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${name}Picker`] = pickerDialog;

/** Sets the URL that launched the app. Expo Router asks expo-linking on iOS, and React Native on Android. */
function setInitialUrl(url) {
  jest.spyOn(require('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
}

/** As on iOS, the keychain stays. */
function uninstallApp() {
  require('expo-sqlite/kv-store').default.clearSync();
}

function clearDeviceStorage() {
  keychain.clear();
  uninstallApp();
}

module.exports = { clearDeviceStorage, pickerDialog, setInitialUrl, uninstallApp };
