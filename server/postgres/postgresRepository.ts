import type { EscalationStatus } from '@emberwatch/contracts';

import type { MemberRecord, PushRecord, Repository } from '../repository/repository';
import type { Database } from './database';
import { joinHousehold, removeMember } from './membershipTransactions';

type MemberRow = Omit<MemberRecord, 'lastSeenAt'> & { lastSeenAt: Date };
type PushRow = Omit<PushRecord, 'sentAt'> & { sentAt: Date };

/** The three queries that phones poll have a `name`, so each connection prepares them once. */
export function createPostgresRepository({ runQuery, runTransaction }: Database): Repository {
  return {
    async createHousehold({ id, code }, expiresAt) {
      const insertedRows = await runQuery({
        text: `INSERT INTO households (id, code, expires_at) VALUES ($1, $2, $3)
               ON CONFLICT (code) DO NOTHING RETURNING id`,
        values: [id, code, new Date(expiresAt)],
      });
      return insertedRows.length > 0;
    },

    joinHousehold: (code, member) =>
      runTransaction((runInTransaction) => joinHousehold(runInTransaction, code, member)),

    removeMember: (householdId, memberId) =>
      runTransaction((runInTransaction) => removeMember(runInTransaction, householdId, memberId)),

    async updateMember(deviceIdHash, { label, battery, charging, monitoringState, lastSeenAt }) {
      const updatedRows = await runQuery({
        name: 'updateMember',
        text: `UPDATE members
               SET label = coalesce($2, label), battery = $3, charging = $4,
                   monitoring_state = coalesce($5, monitoring_state), last_seen_at = $6
               WHERE device_id_hash = $1 RETURNING id`,
        values: [deviceIdHash, label, battery, charging, monitoringState, new Date(lastSeenAt)],
      });
      return updatedRows.length > 0;
    },

    async listHouseholdMembers(deviceIdHash) {
      const rows = await runQuery<MemberRow>({
        name: 'listHouseholdMembers',
        text: `SELECT id, household_id AS "householdId", device_id_hash AS "deviceIdHash",
                      push_target AS "pushTarget", label, battery, charging,
                      monitoring_state AS "monitoringState", last_seen_at AS "lastSeenAt"
               FROM members
               WHERE household_id = (SELECT household_id FROM members WHERE device_id_hash = $1)
               ORDER BY join_order`,
        values: [deviceIdHash],
      });
      return rows.map((row) => ({ ...row, lastSeenAt: row.lastSeenAt.getTime() }));
    },

    async addPushes(pushes) {
      const rows = pushes.map((push) => ({ ...push, sentAt: new Date(push.sentAt) }));
      await runQuery({
        text: `INSERT INTO pushes (id, push_target, title, body, sent_at)
               SELECT push.id, push."pushTarget", push.title, push.body, push."sentAt"
               FROM json_to_recordset($1)
                 AS push (id uuid, "pushTarget" uuid, title text, body text, "sentAt" timestamptz)
               JOIN members ON members.push_target = push."pushTarget"
               ON CONFLICT (push_target, id) DO UPDATE
               SET title = excluded.title, body = excluded.body, sent_at = excluded.sent_at`,
        values: [JSON.stringify(rows)],
      });
    },

    async listPushes(deviceIdHash, sentAfter) {
      // The outer join returns one row of NULLs for a member whose inbox is empty.
      const rows = await runQuery<PushRow | { id: null }>({
        name: 'listPushes',
        text: `SELECT pushes.id, pushes.push_target AS "pushTarget", title, body, sent_at AS "sentAt"
               FROM members
               LEFT JOIN pushes ON pushes.push_target = members.push_target AND sent_at > $2
               WHERE device_id_hash = $1
               ORDER BY sent_at DESC`,
        values: [deviceIdHash, new Date(sentAfter)],
      });
      if (rows.length === 0) return null;
      return rows
        .filter((row) => row.id !== null)
        .map((row) => ({ ...row, sentAt: row.sentAt.getTime() }));
    },

    async deletePush(pushTarget, pushId) {
      await runQuery({
        text: 'DELETE FROM pushes WHERE push_target = $1 AND id = $2',
        values: [pushTarget, pushId],
      });
    },

    async getEscalationStatus({ householdId, escalationId }) {
      const [row] = await runQuery<{ status: EscalationStatus }>({
        text: 'SELECT status FROM escalations WHERE household_id = $1 AND id = $2',
        values: [householdId, escalationId],
      });
      return row?.status ?? null;
    },

    async saveEscalationStatus({ householdId, escalationId }, status, now) {
      await runQuery({
        text: `INSERT INTO escalations (household_id, id, status, attempted_at)
               VALUES ($1, $2, $3, $4)
               ON CONFLICT (household_id, id) DO UPDATE SET status = $3, attempted_at = $4`,
        values: [householdId, escalationId, status, new Date(now)],
      });
    },

    async deleteExpired({ expiresAt, sentAt, attemptedAt }) {
      await runQuery({
        text: `WITH deleted_households AS (DELETE FROM households WHERE expires_at <= $1),
                    deleted_pushes AS (DELETE FROM pushes WHERE sent_at <= $2)
               DELETE FROM escalations WHERE attempted_at <= $3`,
        values: [new Date(expiresAt), new Date(sentAt), new Date(attemptedAt)],
      });
    },

    async checkConnection() {
      await runQuery({ text: 'SELECT 1' });
    },
  };
}
