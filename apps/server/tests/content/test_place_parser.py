import pytest

from slowboat.content.place_import.parser import PlaceFileError, parse_places

HEADER = "source_id,name,category,lat,lon\n"
ROW = "osm:n9,Phở Hà,thingsToDo,21.5,105.25\n"

ACCEPTED_FILES = {
    "plain": HEADER + ROW,
    "byte order mark and CRLF": "\ufeff" + (HEADER + ROW).replace("\n", "\r\n"),
    "semicolons and decimal commas": (HEADER + ROW).replace(",", ";").replace(".", ","),
    "tabs": (HEADER + ROW).replace(",", "\t"),
    "title and empty rows": f"Places, March\n\n{HEADER},,,,\n{ROW}\n",
    "typed headers": "Source ID, Name ,CATEGORY,Latitude,Longitude\n" + ROW,
    "typed cells": HEADER + 'osm:n9, " Phở  Hà ",Things to do, 21.5 ,105.25,\n',
    "OpenStreetMap export": "osm_id,name,category,lat,lon,wifi\nn9,Phở Hà,rental,21.5,105.25,yes",
    "repeated row": HEADER + ROW + ROW,
}

REFUSED_FILES = {
    "row 1: the header lacks the columns source_id, name, category, lat, lon": "",
    "row 1: the header lacks the columns lon": "source_id,name,category,lat\n",
    "row 1: the header repeats the columns lat": HEADER.replace("\n", ",latitude\n"),
    "row 2: name: the cell is empty": HEADER + ROW.replace("Phở Hà", ""),
    "row 2: name: the cell contains a NUL": HEADER + ROW.replace(" ", "\0"),
    "row 2: lat: Input should be less than or equal to 90": HEADER + ROW.replace("21.5", "215"),
    "row 2: category: Input should be 'food'": HEADER + ROW.replace("thingsToDo", "bank"),
    "row 2: 7 cells under 5 columns": HEADER + ROW.replace(".", ","),
    "row 2: malformed quoting": HEADER + ROW.replace("Phở", '"Phở') + ROW,
    "row 3: source_id: 'osm:n9' has other values": HEADER + ROW + ROW.replace("21.5", "22"),
}


def parse_text(tmp_path, text, encoding="utf-8"):
    path = tmp_path / "places.csv"
    path.write_bytes(text.encode(encoding))
    return parse_places(path)


@pytest.mark.parametrize("text", ACCEPTED_FILES.values(), ids=ACCEPTED_FILES)
def test_spreadsheet_variant_gives_the_same_place(tmp_path, text):
    [place] = parse_text(tmp_path, text)

    assert place.model_dump(exclude_none=True) == {
        "sourceId": "osm:n9",
        "name": "Phở Hà",
        "category": "thingsToDo",
        "lat": 21.5,
        "lon": 105.25,
    }


@pytest.mark.parametrize(("expected", "text"), REFUSED_FILES.items(), ids=REFUSED_FILES)
def test_refusal_names_the_row_and_cause(tmp_path, expected, text):
    with pytest.raises(PlaceFileError, match=expected):
        parse_text(tmp_path, text)


def test_other_encoding_is_refused_with_the_fix(tmp_path):
    with pytest.raises(PlaceFileError, match='line 1: not UTF-8; save the file as "CSV UTF-8"'):
        parse_text(tmp_path, HEADER + ROW, encoding="utf-16")
