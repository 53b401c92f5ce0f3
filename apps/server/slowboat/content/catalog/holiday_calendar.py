"""Dates a country's public holidays and attaches the editor's travel notes."""

import holidays

from slowboat.content.catalog.entries import CountryEntry
from slowboat.content.schemas.guides import Holiday

HOLIDAY_YEAR_COUNT = 3


def list_holidays(country: CountryEntry, first_year: int) -> list[Holiday]:
    years = range(first_year, first_year + HOLIDAY_YEAR_COUNT)
    calendar = holidays.country_holidays(country.code, years=years, language="en_US")
    dated_holidays = []
    for date in sorted(calendar):
        for name in calendar.get_list(date):
            note = next((note for note in country.holiday_notes if note.matches_name(name)), None)
            dated_holidays.append(
                Holiday(
                    date=date,
                    # The package has only American English for these countries.
                    name=name.replace("Labor ", "Labour "),
                    is_major=note is not None,
                    festival=note.name if note else None,
                    note=note.note if note else None,
                )
            )
    return dated_holidays
