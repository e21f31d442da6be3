/** Restoring every table after each request would take longer than the requests, so a trigger names the changed ones. */
const CHANGE_TRACKING_SQL = `
  create schema snapshot;
  create table snapshot.changed_tables (name text);
  create function snapshot.record_change() returns trigger language plpgsql as $$
  begin
    insert into snapshot.changed_tables values (quote_ident(tg_table_name));
    return null;
  end $$`;

/** Copies every table, and returns a function that restores the rows of this moment. */
export async function saveSnapshot(database) {
  const tables = await database('information_schema.columns')
    .whereIn('table_name', database('pg_tables').where({ schemaname: 'public' }).select('tablename'))
    .where({ table_schema: 'public', is_generated: 'NEVER' })
    .groupBy('table_name')
    .select(database.raw("quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns"));
  const copyStatements = tables.map(
    ({ name, columns }) => `
      create table snapshot.${name} as select ${columns} from ${name};
      create trigger record_change after insert or update or delete on ${name} execute function snapshot.record_change()`,
  );
  await database.raw([CHANGE_TRACKING_SQL, ...copyStatements].join(';'));

  return async function restoreSnapshot() {
    const changedTables = await database('snapshot.changed_tables').delete().returning('name');
    const restoreStatements = tables
      .filter(({ name }) => changedTables.some((changedTable) => changedTable.name === name))
      .map(
        ({ name, columns }) =>
          `delete from ${name}; insert into ${name} (${columns}) overriding system value table snapshot.${name}`,
      );
    // The replica role skips foreign keys and triggers.
    await database.raw(['set local session_replication_role = replica', ...restoreStatements].join(';'));
  };
}
