from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.db import models
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.errors import InvalidInputError, TooLargeError
from files.inspection import ContentType, InvalidFileError, validate_file_size
from files.services import Upload, prepare_upload


class FileVariant(models.TextChoices):
    ORIGINAL = "original"
    PREVIEW = "preview"
    THUMBNAIL = "thumbnail"


class FileVariantSerializer(serializers.Serializer[Any]):
    variant = serializers.ChoiceField(FileVariant.choices, default=FileVariant.ORIGINAL)


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.Field[Upload, Any, Any, Any]):
    """A multipart part, validated into an `Upload` for `store_file`."""

    default_error_messages = {"invalid": "The value is not a multipart file."}

    def __init__(self, *, allow_pdf: bool = False, **kwargs: Any) -> None:
        self.allow_pdf = allow_pdf
        super().__init__(write_only=True, **kwargs)

    def to_internal_value(self, data: Any) -> Upload:
        if not isinstance(data, UploadedFile):
            self.fail("invalid")
        # The child of a ListField has no name of its own.
        attr = self.field_name or self.parent.field_name
        try:
            validate_file_size(data.size or 0)
            upload = prepare_upload(data.name or "", data.read())
        except InvalidFileError as error:
            error_class = TooLargeError if error.code == "file_too_large" else InvalidInputError
            raise error_class(error.code, str(error), attr=attr) from error
        if upload.content_type is ContentType.PDF and not self.allow_pdf:
            raise InvalidInputError("file_not_a_photo", "The file must be a photo.", attr=attr)
        return upload
