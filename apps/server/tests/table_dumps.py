"""Saves and restores rows, which is much faster than creating them again for each test."""

from sqlmodel import SQLModel


def dump_tables(connection):
    """Return the rows of each non-empty table, with referenced tables first."""
    dumps = {}
    for table in SQLModel.metadata.sorted_tables:
        with connection.cursor().copy(f'COPY "{table.name}" TO STDOUT') as copy:
            dumps[table.name] = b"".join(copy)
    return {table_name: dump for table_name, dump in dumps.items() if dump}


def restore_tables(connection, dumps):
    for table_name, dump in dumps.items():
        with connection.cursor().copy(f'COPY "{table_name}" FROM STDIN') as copy:
            copy.write(dump)


def clear_tables(connection):
    tables = reversed(SQLModel.metadata.sorted_tables)
    connection.execute(";".join(f'DELETE FROM "{table.name}"' for table in tables))
