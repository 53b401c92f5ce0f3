import hashlib

from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import PhotoReference
from slowboat.content.models import Photo
from slowboat.content.schemas.common import PhotoResponse

MIME_TYPES = {
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
    ".png": "image/png",
    ".webp": "image/webp",
}


def read_photo(catalog: Catalog, reference: PhotoReference) -> Photo:
    path = catalog.get_photo_path(reference)
    content = path.read_bytes()
    photo_id = hashlib.sha256(content).hexdigest() + path.suffix
    return Photo(id=photo_id, mime_type=MIME_TYPES[path.suffix], content=content)


def resolve_photos(catalog: Catalog, references: list[PhotoReference]) -> list[PhotoResponse]:
    return [
        PhotoResponse(
            url=f"/content/photos/{read_photo(catalog, reference).id}", credit=reference.credit
        )
        for reference in references
    ]
