"""Index search tokens"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

revision = "0003"
down_revision = "0002"

SEARCHABLE_TABLES = ("classic_route", "country", "destination", "feed_item", "place")
PREVIOUS_PLACE_INDEXES = {
    "ix_place_search_names": "USING gin (search_names gin_trgm_ops) WHERE NOT is_curated",
    "ix_place_search_text": "USING gin (search_text gin_trgm_ops) WHERE NOT is_curated",
    "ix_place_lat_lon": "(lat, lon)",
    "ix_place_destination_id": "(destination_id, category)",
}
PLACE_INDEXES = {
    "ix_place_search": (
        "USING gin (search_names, search_prefixes, search_text gin_trgm_ops, category)"
        " WHERE NOT is_curated"
    ),
    "ix_place_lat_lon": "(lat, lon, category) WHERE NOT is_curated",
    "ix_place_destination_id": "(destination_id, category) WHERE NOT is_curated",
}
# Truncates each token to 500 characters. A bound in a regular expression is at most 255.
TRUNCATION_ARGUMENTS = r"'(\S{250}\S{250})\S+', '\1', 'g'"
BACKFILL_ASSIGNMENTS = rf"""
    search_names = regexp_replace(search_names, {TRUNCATION_ARGUMENTS}),
    search_tokens = regexp_replace(search_text, {TRUNCATION_ARGUMENTS})::tsvector,
    search_prefixes = regexp_replace(search_text, '(\S{{4}})\S+', '\1', 'g')::tsvector
"""


def drop_place_indexes(indexes: dict[str, str]) -> None:
    op.execute(f"DROP INDEX {', '.join(indexes)}")


def create_place_indexes(indexes: dict[str, str]) -> None:
    for name, definition in indexes.items():
        op.execute(f"CREATE INDEX {name} ON place {definition}")


def replace_token_key(column_names: list[str], collation: str | None) -> None:
    op.drop_constraint("search_token_pkey", "search_token")
    op.alter_column("search_token", "token", type_=sa.String(collation=collation))
    op.create_primary_key("search_token_pkey", "search_token", column_names)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    drop_place_indexes(PREVIOUS_PLACE_INDEXES)
    for table_name in SEARCHABLE_TABLES:
        op.add_column(table_name, sa.Column("search_tokens", TSVECTOR()))
        op.add_column(table_name, sa.Column("search_prefixes", TSVECTOR()))
        op.execute(f"UPDATE {table_name} SET {BACKFILL_ASSIGNMENTS}")
        op.alter_column(table_name, "search_tokens", nullable=False)
        op.alter_column(table_name, "search_prefixes", nullable=False)
        op.alter_column(
            table_name, "search_names", type_=TSVECTOR(), postgresql_using="search_names::tsvector"
        )
    create_place_indexes(PLACE_INDEXES)
    replace_token_key(["token", "is_curated"], collation="C")


def downgrade() -> None:
    replace_token_key(["is_curated", "token"], collation=None)
    drop_place_indexes(PLACE_INDEXES)
    for table_name in SEARCHABLE_TABLES:
        for target, source in (("search_names", "search_names"), ("search_text", "search_tokens")):
            op.alter_column(
                table_name,
                target,
                type_=sa.String(),
                postgresql_using=f"' ' || array_to_string(tsvector_to_array({source}), ' ') || ' '",
            )
        op.drop_column(table_name, "search_tokens")
        op.drop_column(table_name, "search_prefixes")
    create_place_indexes(PREVIOUS_PLACE_INDEXES)
