"""Index the curated vocabulary"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_search_token_curated", "search_token", ["token"], postgresql_where=sa.text("is_curated")
    )


def downgrade() -> None:
    op.drop_index("ix_search_token_curated")
