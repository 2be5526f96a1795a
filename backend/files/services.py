from dataclasses import dataclass
from pathlib import PurePath

from django.core.files.base import ContentFile

from files.cleanup import track_written_file
from files.inspection import ContentType, inspect_file
from files.models import StoredFile
from files.previews import encode_preview, encode_thumbnail
from files.storage_errors import convert_storage_errors

MAX_NAME_LENGTH = 100


@dataclass(frozen=True)
class Upload:
    """A file that passed inspection and is ready to store."""

    name: str
    content_type: ContentType
    content: bytes
    preview: bytes
    thumbnail: bytes


def prepare_upload(filename: str, content: bytes) -> Upload:
    """Raises InvalidFileError."""
    inspected_file = inspect_file(content)
    return Upload(
        name=PurePath(filename).stem[:MAX_NAME_LENGTH],
        content_type=inspected_file.content_type,
        content=content,
        preview=encode_preview(inspected_file.first_page),
        thumbnail=encode_thumbnail(inspected_file.first_page),
    )


def store_file(upload: Upload, *, keep_original: bool = False) -> StoredFile:
    """Write `upload` to storage for the active company.

    A photo is replaced by its preview, which has no location data, unless `keep_original` is set.
    A PDF is always kept.
    """
    stored_file = StoredFile(name=upload.name, content_type=upload.content_type)
    track_written_file(stored_file)
    with convert_storage_errors():
        stored_file.thumbnail.save("thumbnail", ContentFile(upload.thumbnail), save=False)
        stored_file.preview.save("preview", ContentFile(upload.preview), save=False)
        if keep_original or stored_file.is_pdf:
            stored_file.original.save("original", ContentFile(upload.content), save=False)
        else:
            stored_file.original = stored_file.preview.name
            stored_file.content_type = ContentType.JPEG
    stored_file.save()
    return stored_file
