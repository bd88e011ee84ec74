import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
} from "expo-sqlite";
import type { ExecuteSql } from "../services";

export const createExpoSqlExecutor = (): ExecuteSql => {
  let database: Promise<SQLiteDatabase> | undefined;
  return async (sql, params) => {
    database ??= openDatabaseAsync("chalkline.db");
    const statement = await (await database).prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<
        Record<string, unknown>
      >(params as SQLiteBindValue[]);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
};
