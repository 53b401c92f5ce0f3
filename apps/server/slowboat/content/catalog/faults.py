from collections.abc import Container, Iterator
from dataclasses import dataclass

from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import Entry


@dataclass(frozen=True)
class Fault:
    file_path: str
    entry: str
    field: str
    message: str

    def __str__(self) -> str:
        return ": ".join(filter(None, (self.file_path, self.entry, self.field, self.message)))


class CatalogError(Exception):
    def __init__(self, faults: list[Fault]) -> None:
        self.faults = sorted(faults, key=lambda fault: fault.file_path)
        super().__init__("\n".join(map(str, self.faults)))


def create_fault(entry: Entry, field: str, message: str) -> Fault:
    return Fault(entry.file_path, entry.label, field, message)


def check_reference(
    catalog: Catalog, entry: Entry, field: str, value: str | None, known_ids: Container[str]
) -> Iterator[Fault]:
    if value is not None and value not in known_ids and value not in catalog.rejected_ids:
        yield create_fault(entry, field, f"unknown reference {value!r}")
