"""Composes search statements, and caches one per query shape.

A search runs up to eight, and building one takes longer than executing it. The cache compares
expressions by identity, so each is built once and receives its values through `bindparam`.
"""

from dataclasses import dataclass, field
from functools import cache, lru_cache
from typing import Any

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import Mapped, class_mapper
from sqlmodel import SQLModel, bindparam

# The size of SQLAlchemy's cache of compiled statements.
STATEMENT_CACHE_SIZE = 500

Condition = ColumnElement[bool]
Order = tuple[ColumnElement[Any] | Mapped[Any], ...]


@dataclass
class Filters:
    """Conditions that all apply, and the values of their bound parameters."""

    conditions: list[Condition] = field(default_factory=list)
    parameters: dict[str, object] = field(default_factory=dict)

    def add_condition(self, condition: Condition, **parameters: object) -> None:
        self.conditions.append(condition)
        self.parameters.update(parameters)


def build_equality_filters(model: type[SQLModel], **values_by_column: str | None) -> Filters:
    """Returns `column = value` for each value that is not None."""
    values = {name: value for name, value in values_by_column.items() if value is not None}
    return Filters([_build_equality(model, name) for name in values], dict(values))


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_page_statement(
    base_statement: Select[Any], conditions: tuple[Condition, ...], order: Order
) -> Select[Any]:
    """The statement takes the parameters `limit` and `offset`, besides those of its parts."""
    statement = base_statement.where(*conditions).order_by(*order)
    return statement.limit(bindparam("limit")).offset(bindparam("offset"))


@cache
def _build_equality(model: type[SQLModel], column_name: str) -> Condition:
    return class_mapper(model).columns[column_name] == bindparam(column_name)
