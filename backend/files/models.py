import mimetypes
import uuid

from django.db import models

from core.models import CompanyOwnedModel


def build_storage_name(stored_file: "StoredFile", filename: str) -> str:
    """Return a random name in the company's directory. `filename` is ignored."""
    random_name = uuid.uuid4().hex
    return f"{stored_file.company_id}/{random_name[:2]}/{random_name}"


def get_extension(content_type: str) -> str:
    return mimetypes.guess_extension(content_type) or ""


class StoredFile(CompanyOwnedModel):
    """An upload with its previews. Refer to it with a `ForeignKey(on_delete=PROTECT)`.

    It is deleted, with its content, when the last record that refers to it is deleted.
    """

    # The uploaded file's name without its extension.
    name = models.CharField(max_length=100)
    content_type = models.CharField(max_length=20)
    # The same file as `preview` when the upload itself was not kept.
    original = models.FileField(upload_to=build_storage_name)
    preview = models.FileField(upload_to=build_storage_name)
    thumbnail = models.FileField(upload_to=build_storage_name)

    @property
    def is_pdf(self) -> bool:
        return self.content_type == "application/pdf"

    @property
    def extension(self) -> str:
        return get_extension(self.content_type)

    def get_storage_names(self) -> set[str]:
        return {file.name for file in (self.original, self.preview, self.thumbnail) if file.name}
