import pytest
from sqlalchemy import Engine, event

from tests.records import build_item


@pytest.fixture
def compiled_statements():
    """The compiled form of each statement that any engine executes."""
    statements = []

    def record_statement(context, **_):
        statements.append(context.compiled)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


async def test_second_push_compiles_no_statement(owner, compiled_statements):
    await owner.sync(build_item(updated_at=10))
    first_statements = compiled_statements.copy()
    compiled_statements.clear()

    await owner.sync(build_item(updated_at=11))

    assert first_statements
    assert compiled_statements == first_statements
