export interface ExportSection {
  /** The key in the exported file. */
  name: string;
  /** The table whose rows it exports. schema.test.ts checks that every table with a user reference has a section. */
  tableName: string;
  /** Selects the rows of `:userId`. Columns are named one by one, so that no secret is exported by accident. */
  sql: string;
}

export const EXPORT_SECTIONS: ExportSection[] = [
  {
    name: 'sessions',
    tableName: 'sessions',
    sql: 'select kind, expires_at from sessions where user_id = :userId order by expires_at',
  },
  {
    name: 'savedPlaces',
    tableName: 'saved_places',
    sql: `select business_id, name as business_name, favorite, favorite_updated_at, reacted, reacted_updated_at,
            visited_at, visit_count
          from saved_places join businesses on businesses.id = business_id
          where user_id = :userId order by saved_places.created_at`,
  },
  {
    name: 'visits',
    tableName: 'visits',
    sql: `select business_id, name as business_name, visited_at
          from visits join businesses on businesses.id = business_id
          where user_id = :userId order by visited_at`,
  },
  {
    name: 'trendingActivity',
    tableName: 'trend_events',
    sql: 'select kind, business_id, occurred_at, is_withdrawn from trend_events where user_id = :userId order by occurred_at',
  },
  {
    name: 'points',
    tableName: 'points_entries',
    sql: 'select delta, reason, description, created_at from points_entries where user_id = :userId order by created_at',
  },
  {
    name: 'badgeProgress',
    tableName: 'badge_events',
    sql: 'select badge_key, reference_id from badge_events where user_id = :userId order by badge_key',
  },
  {
    name: 'badges',
    tableName: 'earned_badges',
    sql: 'select badge_key, earned_at from earned_badges where user_id = :userId order by earned_at',
  },
  {
    name: 'transactions',
    tableName: 'transactions',
    sql: `select transactions.id, type, businesses.name as business_name, causes.title as cause_title, amount_minor,
            currency, transactions.status, confirmation_code, points_awarded, transactions.created_at, refunded_at
          from transactions
          left join businesses on businesses.id = business_id
          left join causes on causes.id = cause_id
          where user_id = :userId order by transactions.created_at`,
  },
  {
    name: 'notifications',
    tableName: 'notifications',
    sql: 'select type, title, body, is_read, created_at from notifications where user_id = :userId order by created_at',
  },
  {
    name: 'recommendations',
    tableName: 'recommendations',
    sql: `select name, category, halal_claim, address, lat, lng, note, photo, status, decision_note, created_at
          from recommendations where user_id = :userId order by created_at`,
  },
  {
    name: 'feedback',
    tableName: 'feedback',
    sql: 'select topic, message, business_id, problem, created_at from feedback where user_id = :userId order by created_at',
  },
  {
    name: 'uploads',
    tableName: 'uploads',
    sql: 'select path, purpose, created_at from uploads where user_id = :userId order by created_at',
  },
  {
    name: 'applications',
    tableName: 'applications',
    sql: `select business_id, is_claim, status, is_withdrawn, details, ownership_evidence, halal_evidence, reviewer_note,
            created_at
          from applications where user_id = :userId order by created_at`,
  },
  {
    name: 'businesses',
    tableName: 'businesses',
    sql: `select id, name, status, category, cuisines, halal_status, is_muslim_owned, address, lat, lng, phone, website,
            hours, photos, accepts_payments, created_at
          from businesses where owner_id = :userId order by created_at`,
  },
  {
    name: 'listingChanges',
    tableName: 'listing_changes',
    sql: `select business_id, kind, status, old_values, new_values, evidence, reviewer_note, created_at
          from listing_changes where user_id = :userId order by created_at`,
  },
  {
    name: 'deals',
    tableName: 'deals',
    sql: `select business_id, title, description, starts_on, ends_on, code, photo, is_published
          from deals join businesses on businesses.id = business_id
          where owner_id = :userId order by deals.created_at`,
  },
  {
    name: 'settlements',
    tableName: 'payees',
    sql: `select business_id, status, period_start, period_end, gross_minor, fee_minor, net_minor, paid_at, bank_reference
          from payees join settlements on payee_id = payees.id
          where owner_id = :userId order by period_start`,
  },
];
