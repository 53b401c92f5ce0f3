"""Loads and validates the editorial catalog."""

from pathlib import Path

from slowboat.content.catalog.checks.classic_routes import check_classic_routes
from slowboat.content.catalog.checks.explore import (
    check_destinations,
    check_feed_items,
    check_places,
)
from slowboat.content.catalog.checks.guides import check_guides
from slowboat.content.catalog.checks.network import check_network
from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.faults import CatalogError
from slowboat.content.catalog.loader import read_catalog

__all__ = ["CATALOG_DIRECTORY", "Catalog", "CatalogError", "load_catalog"]

CATALOG_DIRECTORY = Path(__file__).parents[3] / "catalog"


def load_catalog(directory: Path) -> Catalog:
    """Returns the catalog in `directory`, or raises `CatalogError` with all of its faults."""
    catalog, faults = read_catalog(directory)
    faults += [
        *check_guides(catalog),
        *check_destinations(catalog),
        *check_places(catalog),
        *check_feed_items(catalog),
        *check_network(catalog),
        *check_classic_routes(catalog),
    ]
    if faults:
        raise CatalogError(faults)
    return catalog
