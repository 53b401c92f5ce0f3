"""Reads places from a CSV file as a spreadsheet saves it."""

import csv
import io
import unicodedata
from collections.abc import Iterator
from contextlib import suppress
from itertools import islice
from pathlib import Path

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from slowboat.content.schemas.places import PlaceFields
from slowboat.content.search.normalization import normalize_text
from slowboat.content.search.place_columns import CATEGORY_LABELS

DELIMITERS = ",;\t"
MAX_HEADER_ROW_NUMBER = 20
MAX_REPORTED_ERRORS = 20
REQUIRED_FIELDS = ("source_id", "name", "category", "lat", "lon")
OSM_ID_HEADER = "osmid"
FIELDS_BY_HEADER = {
    **{normalize_text(field): field for field in PlaceFields.model_fields},
    OSM_ID_HEADER: "source_id",
    "latitude": "lat",
    "longitude": "lon",
    "lng": "lon",
    "price": "price_hint",
}
CATEGORIES_BY_LABEL = {
    **{normalize_text(category): category for category in CATEGORY_LABELS},
    **{normalize_text(label): category for category, label in CATEGORY_LABELS.items()},
    "rental": "thingsToDo",
}


class PlaceFileError(Exception):
    """Each line of the message names one cause and its row."""


def parse_places(path: Path) -> list[PlaceFields]:
    """Returns one place per source id, or raises `PlaceFileError` if any row is invalid."""
    text = _read_text(path)
    delimiter, header_number, headers = _find_header(text)
    places: dict[str, PlaceFields] = {}
    errors = []
    for row_number, cells in islice(_iterate_rows(text, delimiter), header_number, None):
        if not any(cells):
            continue
        try:
            place = _parse_row(headers, cells)
            first_place = places.setdefault(place.source_id, place)
            if first_place is not place and first_place != place:
                raise PlaceFileError(
                    f"source_id: {place.source_id!r} has other values in an earlier row"
                )
        except PlaceFileError as error:
            errors.append(f"row {row_number}: {error}")
            if len(errors) == MAX_REPORTED_ERRORS:
                break
    if errors:
        raise PlaceFileError("\n".join(errors))
    return list(places.values())


def _read_text(path: Path) -> str:
    try:
        return unicodedata.normalize("NFC", path.read_text(encoding="utf-8-sig"))
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise PlaceFileError(
            f'line {line_number}: not UTF-8; save the file as "CSV UTF-8"'
        ) from error


def _iterate_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, [" ".join(cell.split()) for cell in cells]
    except csv.Error as error:
        raise PlaceFileError(f"row {row_number + 1}: malformed quoting ({error})") from error


def _find_header(text: str) -> tuple[str, int, list[str]]:
    """Returns the delimiter, number and normalized cells of the row that names the most fields."""
    candidates = [
        (delimiter, row_number, [normalize_text(cell) for cell in cells])
        for delimiter in DELIMITERS
        for row_number, cells in _read_leading_rows(text, delimiter)
    ]
    delimiter, row_number, headers = max(
        candidates, key=lambda candidate: len(_list_fields(candidate[2])), default=(",", 1, [])
    )
    fields = _list_fields(headers)
    if missing_fields := [field for field in REQUIRED_FIELDS if field not in fields]:
        raise PlaceFileError(
            f"row {row_number}: the header lacks the columns {', '.join(missing_fields)}"
        )
    if repeated_fields := sorted({field for field in fields if fields.count(field) > 1}):
        raise PlaceFileError(
            f"row {row_number}: the header repeats the columns {', '.join(repeated_fields)}"
        )
    return delimiter, row_number, headers


def _read_leading_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    # Quoting that is malformed under a candidate delimiter only rules out that candidate.
    with suppress(PlaceFileError):
        yield from islice(_iterate_rows(text, delimiter), MAX_HEADER_ROW_NUMBER)


def _list_fields(headers: list[str]) -> list[str]:
    return [FIELDS_BY_HEADER[header] for header in headers if header in FIELDS_BY_HEADER]


def _parse_row(headers: list[str], cells: list[str]) -> PlaceFields:
    if any(cells[len(headers) :]):
        raise PlaceFileError(
            f"{len(cells)} cells under {len(headers)} columns; quote a cell that has the delimiter"
        )
    values = {
        FIELDS_BY_HEADER[header]: _parse_cell(header, cell)
        for header, cell in zip(headers, cells, strict=False)
        if cell and header in FIELDS_BY_HEADER
    }
    try:
        return PlaceFields.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        field = to_snake(str(detail["loc"][0]))
        cause = (
            f"{detail['msg']} (got {values[field]!r})" if field in values else "the cell is empty"
        )
        raise PlaceFileError(f"{field}: {cause}") from error


def _parse_cell(header: str, cell: str) -> str:
    field = FIELDS_BY_HEADER[header]
    if "\0" in cell:
        raise PlaceFileError(f"{field}: the cell contains a NUL character")
    if header == OSM_ID_HEADER:
        return f"osm:{cell.lower()}"
    if field in ("lat", "lon"):
        # No coordinate reaches 1,000, so a comma can only be a decimal separator.
        return cell.replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if field == "category":
        return CATEGORIES_BY_LABEL.get(normalize_text(cell), cell)
    if field == "kind":
        return cell[0].upper() + cell[1:]
    return cell
