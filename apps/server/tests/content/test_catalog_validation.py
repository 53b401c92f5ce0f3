import pytest

from slowboat.content.catalog import CatalogError, load_catalog

PLACES = "vn/places/hanoi.yaml"
ROUTES = "vn/routes.yaml"
CROSSINGS = "international/border-crossings.yaml"
CLASSIC_ROUTE = "classic-routes/to-the-border.yaml"

# Case name: ((file, old text, new text), (expected entry, expected field)).
FAULT_CASES = {
    "unknown stop": ((ROUTES, "sa-pa-station", "nowhere"), ("hanoi-sa-pa", "toStopId")),
    "currency without a rate": ((ROUTES, "VND", "XXX"), ("hanoi-sa-pa", "currency")),
    "impossible speed": ((ROUTES, "360", "60"), ("hanoi-sa-pa", "durationMin")),
    "inverted fares": ((ROUTES, "500000", "1"), ("hanoi-sa-pa", "fareMin")),
    "undated source": ((ROUTES, ", date: 2026-10", ""), ("hanoi-sa-pa", "source")),
    "invalid time": ((ROUTES, "22:00", "25:00"), ("hanoi-sa-pa", "departures.0")),
    "misspelt key": ((ROUTES, "departures", "departs"), ("hanoi-sa-pa", "departs")),
    "entry without an id": (("vn/stories.yaml", "id: hanoi-beds", ""), ("entry 1", "id")),
    "duplicate id": ((PLACES, "hanoi-museum", "hanoi-lake"), ("hanoi-lake", "id")),
    "duplicate source id": ((PLACES, "osm:n4", "osm:n1"), ("hanoi-museum", "sourceId")),
    "distant place": ((PLACES, "21.038", "12.038"), ("hanoi-museum", "lat, lon")),
    "missing photo": ((PLACES, "lake.png", "pond.png"), ("hanoi-lake", "photos.0.file")),
    "unknown cover": (("vn/country.yaml", "karst-bay", "glacier"), ("", "cover")),
    "foreign main destination": (("vn/country.yaml", "hanoi", "hekou"), ("", "mainDestinationId")),
    "unmatched holiday": (("vn/country.yaml", "lunar", "solar"), ("", "holidayNotes.0.match")),
    "passport in two rules": (("vn/entry-rules.yaml", "US", "GB"), ("", "rules.1.passports")),
    "unsourced entry rule": (("vn/entry-rules.yaml", "true", "false"), ("", "rules.1.source")),
    "unsourced crossing": ((CROSSINGS, "true", "false"), ("lao-cai-hekou", "source")),
    "unknown time zone": (
        ("vn/destinations.yaml", "lat: 10.77", "lat: 10.77\n  timeZone: Asia/Hue"),
        ("ho-chi-minh-city", "timeZone"),
    ),
    "international route without a crossing": (
        ("international/routes.yaml", "lao-cai-hekou", ""),
        ("sa-pa-hekou", "borderCrossingId"),
    ),
    "broken article link": (
        ("vn/articles/hanoi-walk.md", "hanoi-lake", "nowhere"),
        ("hanoi-walk", "body"),
    ),
    "broken story link": (
        ("vn/stories.yaml", "lantern-house", "nowhere"),
        ("hanoi-beds", "frames.0.placeId"),
    ),
    "unlisted departure": (
        (CLASSIC_ROUTE, "22:00", "21:00"),
        ("to-the-border", "days.1.items.0.departure"),
    ),
    "departure before the previous arrival": (
        (CLASSIC_ROUTE, 'departure: "09:00"', 'departure: "03:00"'),
        ("to-the-border", "days.2.items.0.departure"),
    ),
    "leg from another destination": (
        (CLASSIC_ROUTE, "fromDestinationId: hekou", "fromDestinationId: hanoi"),
        ("to-the-border", "days.3.items.0"),
    ),
    "move without a leg": (
        (CLASSIC_ROUTE, "- destinationId: kunming", "- destinationId: hanoi"),
        ("to-the-border", "days.3.destinationId"),
    ),
    "invalid YAML": (("vn/stories.yaml", "Hanoi beds", "[Hanoi"), ("", "")),
    "missing front matter": (("vn/articles/scheduled.md", "---", ""), ("", "")),
}


def collect_faults(directory):
    with pytest.raises(CatalogError) as error:
        load_catalog(directory)
    return error.value.faults


@pytest.mark.parametrize(("edit", "expected"), FAULT_CASES.values(), ids=FAULT_CASES)
def test_fault_names_its_file_entry_and_field(catalog_directory, edit_catalog, edit, expected):
    edit_catalog(*edit)

    [fault] = collect_faults(catalog_directory)

    assert (fault.file_path, fault.entry, fault.field) == (edit[0], *expected)


def test_missing_guide_section_is_a_fault(catalog_directory):
    (catalog_directory / "vn/guide/sim.md").unlink()

    [fault] = collect_faults(catalog_directory)

    assert str(fault) == "vn/guide/sim.md: required file is missing"


def test_schema_fault_does_not_hide_a_fault_in_another_file(catalog_directory, edit_catalog):
    edit_catalog(PLACES, "category: food", "category: drinks")
    edit_catalog(ROUTES, "VND", "XXX")

    assert [fault.field for fault in collect_faults(catalog_directory)] == ["category", "currency"]


def test_unquoted_time_stays_a_time(catalog_directory):
    assert load_catalog(catalog_directory).routes["hanoi-sa-pa"].departures == ["07:00", "22:00"]


def test_unquoted_norway_code_stays_a_code(catalog_directory):
    requirements = load_catalog(catalog_directory).entry_requirements["VN"]

    assert requirements.rules[0].passports == ["GB", "NO"]
