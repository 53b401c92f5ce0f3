import { getTableName } from "drizzle-orm";

import { memoizePerServices, type ExecuteSql, type Services, type Unsubscribe } from "@/services";

import { createConnection, enableWriteAheadLog, runTransaction, type Connection } from "./connection";
import { applyMigrations } from "./migrate";
import * as schema from "./schema";

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

export interface WriteContext {
  db: Connection;
  /** The time of the transaction, in milliseconds. */
  now: number;
  createId(): string;
}

/**
 * Tasks start in call order. Consecutive reads run concurrently and a write runs alone, so awaiting `read` or
 * `write` inside another task can deadlock.
 */
export interface Database {
  read<Result>(task: (db: Connection) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (context: WriteContext) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit, with the SQL names of the tables that it wrote. */
  subscribe(listener: (tableNames: ReadonlySet<string>) => void): Unsubscribe;
}

function listWrittenTables(sql: string): string[] {
  // Deleting a trip cascades to the other tables.
  if (sql.startsWith('delete from "trips"')) return Object.values(schema).map(getTableName);
  return WRITTEN_TABLE_PATTERN.exec(sql)?.slice(1) ?? [];
}

function createDatabase({ executeSql, getCurrentTime, createId }: Services): Database {
  const listeners = new Set<(tableNames: ReadonlySet<string>) => void>();
  let writtenTableNames = new Set<string>();
  let isMigrated = false;
  let lastExclusiveTask: Promise<unknown> = Promise.resolve();
  let allTasks: Promise<unknown> = Promise.resolve();

  const executeAndTrackWrites: ExecuteSql = (sql, params) => {
    for (const tableName of listWrittenTables(sql)) writtenTableNames.add(tableName);
    return executeSql(sql, params);
  };
  const db = createConnection(executeAndTrackWrites);

  function runExclusiveTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = allTasks.then(async () => {
      if (!isMigrated) {
        await enableWriteAheadLog(executeSql);
        await applyMigrations(executeSql);
        isMigrated = true;
      }
      return task();
    });
    allTasks = lastExclusiveTask = result.catch(() => {});
    return result;
  }

  function runSharedTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (!isMigrated) return runExclusiveTask(task);
    const result = lastExclusiveTask.then(task);
    allTasks = allTasks.then(() => result).catch(() => {});
    return result;
  }

  return {
    read: (task) => runSharedTask(() => task(db)),
    write: (task) =>
      runExclusiveTask(async () => {
        writtenTableNames = new Set();
        const result = await runTransaction(executeSql, () =>
          task({ db, now: getCurrentTime().getTime(), createId }),
        );
        if (writtenTableNames.size > 0) listeners.forEach((listener) => listener(writtenTableNames));
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const getDatabase = memoizePerServices(createDatabase);
