"""Checks of the real catalog."""

import json
from collections import Counter

import pytest
from typer.testing import CliRunner

from slowboat import cli
from slowboat.content.catalog import CATALOG_DIRECTORY, load_catalog
from slowboat.content.catalog.entries import ArticleEntry, StoryEntry
from slowboat.content.catalog.holiday_calendar import list_holidays
from slowboat.content.geo import compute_distance_km
from slowboat.content.publishing.catalog import publish_catalog

COUNTRIES = {"VN", "TH", "LA", "KH", "MY", "SG", "ID", "PH", "MM", "BN", "TL"}
CATEGORIES = {"food", "thingsToDo", "attraction", "stay", "tour"}
BUNDLED_RATES_PATH = CATALOG_DIRECTORY.parents[1] / "mobile/src/domain/money/bundled-rates.json"


@pytest.fixture(scope="module")
def catalog():
    return load_catalog(CATALOG_DIRECTORY)


def filter_feed_items(catalog, entry_type):
    return [item for item in catalog.feed_items.values() if isinstance(item, entry_type)]


def list_open_connections(catalog):
    closed_ids = {
        entry.id for entry in catalog.border_crossings.values() if entry.status == "closed"
    }
    return [
        tuple(destination.id for destination in catalog.get_endpoints(route))
        for route in catalog.routes.values()
        if route.border_crossing_id not in closed_ids
    ]


def find_reachable_ids(catalog, origin_id):
    connections = list_open_connections(catalog)
    reached_ids = {origin_id}
    while new_ids := {end for start, end in connections if start in reached_ids} - reached_ids:
        reached_ids |= new_ids
    return reached_ids


def list_entry_countries(catalog, entry_kind):
    """Returns the set of countries of each entry of `entry_kind`."""
    destinations = catalog.destinations
    return {
        "destination": [{entry.country} for entry in destinations.values()],
        "place": [
            {destinations[entry.destination_id].country} for entry in catalog.places.values()
        ],
        "route": [
            {end.country for end in catalog.get_endpoints(route)}
            for route in catalog.routes.values()
        ],
        "crossing": [entry.countries for entry in catalog.border_crossings.values()],
        "article": [{entry.country} for entry in filter_feed_items(catalog, ArticleEntry)],
        "story": [{entry.country} for entry in filter_feed_items(catalog, StoryEntry)],
    }[entry_kind]


def test_validate_catalog_passes():
    result = CliRunner().invoke(cli.app, ["validate-catalog"])

    assert (result.exit_code, result.stderr) == (0, "")


async def test_every_country_is_published(catalog, session, clock):
    assert set(await publish_catalog(session, catalog, now=clock())) >= COUNTRIES


@pytest.mark.parametrize(
    ("entry_kind", "min_total", "min_in_vietnam"),
    [
        ("destination", 120, 35),
        ("place", 900, 400),
        ("route", 400, 160),
        ("crossing", 30, 12),
        ("article", 30, 15),
        ("story", 12, 6),
    ],
)
def test_entry_count_meets_its_minimum(catalog, entry_kind, min_total, min_in_vietnam):
    entry_countries = list_entry_countries(catalog, entry_kind)

    assert len(entry_countries) >= min_total
    assert sum("VN" in countries for countries in entry_countries) >= min_in_vietnam


def test_places_cover_every_category(catalog):
    assert {place.category for place in catalog.places.values()} == CATEGORIES


def test_articles_cover_every_category(catalog):
    assert {article.category for article in filter_feed_items(catalog, ArticleEntry)} == CATEGORIES


def test_routes_cover_every_mode(catalog):
    modes = {route.mode for route in catalog.routes.values()}

    assert modes == {"bus", "sleeperBus", "train", "van", "ferry"}


def test_every_article_has_400_words(catalog):
    articles = filter_feed_items(catalog, ArticleEntry)

    assert [article.id for article in articles if len(article.body.split()) < 400] == []


def test_every_country_has_20_phrases(catalog):
    assert [code for code, entry in catalog.countries.items() if len(entry.phrases) < 20] == []


def test_every_country_has_entry_rules_for_20_passports(catalog):
    passport_counts = {
        code: sum(len(rule.passports) for rule in requirements.rules)
        for code, requirements in catalog.entry_requirements.items()
    }

    assert [code for code, count in passport_counts.items() if count < 20] == []


@pytest.mark.parametrize(
    ("country", "festival"),
    [
        ("VN", "Tet"),
        ("TH", "Songkran"),
        ("LA", "Pi Mai"),
        ("KH", "Khmer New Year"),
        ("ID", "Nyepi"),
        ("ID", "Lebaran"),
    ],
)
def test_major_holiday_is_dated_in_every_year(catalog, country, festival):
    holidays = list_holidays(catalog.countries[country], 2027)

    years = {holiday.date.year for holiday in holidays if festival in (holiday.festival or "")}

    assert years == {2027, 2028, 2029}


def test_catalog_has_20_main_destinations(catalog):
    assert sum(destination.is_main for destination in catalog.destinations.values()) >= 20


def test_every_main_destination_has_4_stays_with_5_places_nearby(catalog):
    places = catalog.places.values()
    stay_counts = Counter(
        stay.destination_id
        for stay in places
        if stay.category == "stay"
        and sum(place is not stay and compute_distance_km(stay, place) <= 1 for place in places)
        >= 5
    )
    main_ids = [entry.id for entry in catalog.destinations.values() if entry.is_main]

    assert [main_id for main_id in main_ids if stay_counts[main_id] < 4] == []


def test_every_destination_has_a_place(catalog):
    assert {place.destination_id for place in catalog.places.values()} == set(catalog.destinations)


def test_every_destination_in_a_routed_country_has_a_route_in_and_out(catalog):
    origin_ids, target_ids = map(set, zip(*list_open_connections(catalog), strict=True))
    expected_ids = {
        entry.id
        for entry in catalog.destinations.values()
        if entry.country not in ("MM", "BN", "TL")
    }

    assert expected_ids - (origin_ids & target_ids) == set()


@pytest.mark.parametrize(
    ("origin_id", "target_id"), [("hanoi", "singapore"), ("singapore", "hanoi")]
)
def test_mainland_network_is_connected(catalog, origin_id, target_id):
    mainland_ids = {
        entry.id
        for entry in catalog.destinations.values()
        if entry.country in ("VN", "TH", "LA", "KH")
    }

    assert {target_id, *mainland_ids} - find_reachable_ids(catalog, origin_id) == set()


def test_catalog_has_8_classic_routes(catalog):
    assert len(catalog.classic_routes) >= 8


def test_rates_cover_every_currency_that_the_app_bundles(catalog):
    assert set(catalog.rates.per_usd) >= set(json.loads(BUNDLED_RATES_PATH.read_bytes())["perUsd"])
