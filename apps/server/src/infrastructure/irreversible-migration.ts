/** Knex requires a `down` export of every migration. A rollback would drop users' data, so it is refused. */
export function down(): Promise<void> {
  return Promise.reject(new Error('Migrations are forward-only; restore a backup instead'));
}
