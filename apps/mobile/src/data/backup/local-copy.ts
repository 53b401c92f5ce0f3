import { getTableName } from "drizzle-orm";

import { documents, memberships, notes } from "../database";
import type { Row, TripSnapshot } from "./format";

const UNSYNCED_FIELDS = { dirty: true, syncError: null };

/**
 * Converts another account's synced trip to a local trip that the traveller owns. The copy needs an id that the
 * server does not know and that is the same at every restore; the traveller's member id is both.
 */
export function createLocalCopy({ trip, tables }: TripSnapshot): TripSnapshot {
  function getLocalFields(tableName: string, row: Row): Row {
    if (tableName === getTableName(memberships))
      return row.memberId === trip.selfMemberId
        ? { userId: null, role: "owner", removedAt: null }
        : { userId: null, role: "member" };
    if (tableName === getTableName(documents)) return { ...UNSYNCED_FIELDS, uploadState: "local" };
    if (tableName === getTableName(notes)) return { ...UNSYNCED_FIELDS, baseUpdatedAt: null };
    return "dirty" in row ? UNSYNCED_FIELDS : {};
  }

  return {
    trip: {
      ...trip,
      ...UNSYNCED_FIELDS,
      id: trip.selfMemberId,
      accountId: null,
      cursor: null,
      readOnlyReason: null,
    },
    tables: Object.fromEntries(
      Object.entries(tables).map(([name, rows]) => [
        name,
        rows.map((row) => ({ ...row, ...getLocalFields(name, row) })),
      ]),
    ),
  };
}
