import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { axiosHttp } from './api/http';
import { configureCoverageProbe, watchCoverage } from './device/coverage';
import type { Runtime } from './runtime';

export function expoRuntime(apiUrl: string): Runtime {
  configureCoverageProbe(apiUrl);
  return {
    http: axiosHttp(apiUrl),

    async openDatabase(name) {
      const database = await openDatabaseAsync(name);
      return {
        exec: (script) => database.execAsync(script),
        query: (statement, ...values) => database.getAllAsync(statement, values),
        close: () => database.closeAsync(),
      };
    },
    deleteDatabase: (name) => deleteDatabaseAsync(name),

    newId: randomUUID,
    sha256: async (bytes) =>
      hex.encode(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)))),

    now: () => new Date(),
    after(milliseconds, callback) {
      const timer = setTimeout(callback, milliseconds);
      return () => clearTimeout(timer);
    },

    isForeground: () => AppState.currentState !== 'background',
    onChanceToSync(callback) {
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') callback();
      });
      const stopWatching = watchCoverage((reachable) => {
        if (reachable) callback();
      });
      return () => {
        appState.remove();
        stopWatching();
      };
    },
  };
}
