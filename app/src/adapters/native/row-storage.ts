import { openDatabaseAsync } from 'expo-sqlite';
import { createSqliteRowStorage } from '../../store/sqlite-row-storage.ts';

export const rowStorage = createSqliteRowStorage(() => openDatabaseAsync('patrol.db'));
