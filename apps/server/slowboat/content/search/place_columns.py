from slowboat.content.schemas.common import PlaceCategory
from slowboat.content.schemas.destinations import DestinationFields
from slowboat.content.schemas.places import PlaceFields
from slowboat.content.search.normalization import (
    SearchColumns,
    build_search_columns,
    normalize_text,
)

CATEGORY_LABELS: dict[PlaceCategory, str] = {
    "food": "Food",
    "thingsToDo": "Things to do",
    "attraction": "Attractions",
    "stay": "Stays",
    "tour": "Tours",
}


def build_place_search_columns(
    place: PlaceFields, destination: DestinationFields | None
) -> SearchColumns:
    context = [place.kind, CATEGORY_LABELS[place.category]]
    if destination:
        # An alias is one token, or the alias `Old Quarter` would make `old` match all of Hanoi.
        context += [destination.name, *map(normalize_text, destination.names)]
    return build_search_columns([place.name, place.local_name], context)
