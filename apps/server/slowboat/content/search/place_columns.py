from slowboat.content.schemas.common import PlaceCategory
from slowboat.content.schemas.destinations import DestinationFields
from slowboat.content.schemas.places import PlaceFields
from slowboat.content.search.normalization import SearchColumns, build_search_columns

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
    return build_search_columns(
        names=[place.name, place.local_name],
        context=[
            place.kind,
            CATEGORY_LABELS[place.category],
            *(destination.names if destination else []),
        ],
    )
