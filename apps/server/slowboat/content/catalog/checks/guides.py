from collections.abc import Iterator

import holidays

from slowboat.content.catalog.checks.common import check_source
from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import CountryEntry, RequirementsEntry
from slowboat.content.catalog.faults import Fault, check_reference, create_fault
from slowboat.content.catalog.holiday_calendar import list_holidays


def check_guides(catalog: Catalog) -> Iterator[Fault]:
    for country in catalog.countries.values():
        yield from _check_country(catalog, country)
    for requirements in catalog.entry_requirements.values():
        yield from _check_entry_rules(requirements)


def _check_country(catalog: Catalog, country: CountryEntry) -> Iterator[Fault]:
    own_ids = {entry.id for entry in catalog.destinations.values() if entry.country == country.code}
    yield from check_reference(
        catalog, country, "mainDestinationId", country.main_destination_id, own_ids
    )
    yield from check_reference(catalog, country, "cover", country.cover, catalog.covers)
    if catalog.rates:
        currencies = catalog.rates.per_usd
        yield from check_reference(catalog, country, "currency", country.currency, currencies)
        # The rate table dates the catalog, which keeps validation independent of the clock.
        yield from _check_holiday_notes(country, catalog.rates.date.year)


def _check_holiday_notes(country: CountryEntry, first_year: int) -> Iterator[Fault]:
    if not hasattr(holidays, country.code):
        yield create_fault(country, "code", f"the holidays package lacks {country.code!r}")
        return
    festivals = {holiday.festival for holiday in list_holidays(country, first_year)}
    for index, note in enumerate(country.holiday_notes):
        if note.name not in festivals:
            message = f"{note.match} matches no holiday name"
            yield create_fault(country, f"holidayNotes.{index}.match", message)


def _check_entry_rules(requirements: RequirementsEntry) -> Iterator[Fault]:
    seen_passports: set[str] = set()
    for index, rule in enumerate(requirements.rules):
        yield from check_source(requirements, f"rules.{index}.source", rule)
        for passport in sorted(seen_passports.intersection(rule.passports)):
            message = f"passport {passport!r} already has a rule"
            yield create_fault(requirements, f"rules.{index}.passports", message)
        seen_passports.update(rule.passports)
