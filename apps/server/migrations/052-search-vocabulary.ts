import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- The word without each one of its letters, and each of its suffixes. A misspelling shares a deletion with the
    -- word, and a part of the word is the prefix of a suffix.
    create function get_word_variants(word text) returns tsvector
    language sql immutable parallel safe
    return array_to_tsvector(array(
      select variant
      from generate_series(1, length(word)) as letter_index,
        unnest(array[overlay(word placing '' from letter_index for 1), substr(word, letter_index)]) as variant
    ));

    -- The words of business names. There is no unique constraint: it would make an edit wait for an import that
    -- inserts the same word. Duplicate and obsolete words do not change search results.
    create table search_vocabulary (
      word text collate "C" not null,
      variants tsvector not null generated always as (get_word_variants(word)) stored
    );
    create index on search_vocabulary (word);
    create index on search_vocabulary using gin (variants) with (fastupdate = off);

    create function extend_search_vocabulary() returns trigger
    language plpgsql as $$
    begin
      -- EXECUTE plans for the current row counts; a cached plan would keep those of an import's first batch.
      execute $statement$
        insert into search_vocabulary (word)
        select word
        from (select distinct unnest(tsvector_to_array(search_words)) collate "C" as word from new_rows) as new_words
        where length(word) between 2 and 30 and word !~ '^[0-9]+$'
          and not exists (select from search_vocabulary where search_vocabulary.word = new_words.word)
      $statement$;
      return null;
    end $$;

    create trigger extend_search_vocabulary_on_insert after insert on businesses
      referencing new table as new_rows for each statement execute function extend_search_vocabulary();
    create trigger extend_search_vocabulary_on_update after update on businesses
      referencing new table as new_rows for each statement execute function extend_search_vocabulary();

    -- Whether scanning businesses by distance should find page_size matches after reading fewer rows
    -- (page_size * business_count / match_count) than sorting all matches does (match_count).
    -- Both counts are the planner's estimates, which autovacuum keeps current.
    create function is_common_search(name_query tsquery, page_size integer) returns boolean
    language plpgsql as $$
    declare
      business_count real := (select reltuples from pg_class where oid = 'businesses'::regclass);
      plan json;
    begin
      execute 'explain (format json) select from businesses where search_words @@ $1' into plan using name_query;
      return (plan -> 0 -> 'Plan' ->> 'Plan Rows')::real ^ 2 > page_size * business_count;
    end $$;
  `);
}
