"""Keeps storage in step with the database: no content outlives its last record."""

import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import DatabaseError, models, transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.db.models.signals import post_delete

from core.tenancy import company_scope
from files.models import StoredFile

logger = logging.getLogger(__name__)

_written_files: ContextVar[list[StoredFile]] = ContextVar("written_files")


def delete_file_if_unused(file_id: UUID | None) -> None:
    """Call this after pointing a record at another file. Deleting a record needs no call."""
    if file_id is None:
        return
    files = StoredFile._base_manager.filter(pk=file_id)
    # The lock serialises concurrent deletions of the last two records that share the file. The
    # check is a second statement, so that it sees what was committed while it waited.
    if files.select_for_update().exists():
        filter_unused_files(files).delete()


def filter_unused_files(files: QuerySet[StoredFile]) -> QuerySet[StoredFile]:
    for field in _get_referring_fields():
        referrers = field.model._base_manager.filter(**{field.name: OuterRef("pk")})
        files = files.filter(~Exists(referrers))
    return files


@contextmanager
def discard_uncommitted_files() -> Iterator[None]:
    """Wrap a transaction; on exit, delete the content of each file whose row was rolled back."""
    written_files: list[StoredFile] = []
    context_token = _written_files.set(written_files)
    try:
        yield
    finally:
        _written_files.reset(context_token)
        for stored_file in written_files:
            if _is_rolled_back(stored_file):
                _delete_content(stored_file.get_storage_names())


def track_written_file(stored_file: StoredFile) -> None:
    _written_files.get([]).append(stored_file)


def connect_deletion_signals() -> None:
    post_delete.connect(_handle_file_deletion, sender=StoredFile)
    for field in _get_referring_fields():
        post_delete.connect(_handle_referrer_deletion, sender=field.model)


def _get_referring_fields() -> list["models.ForeignKey[Any, Any]"]:
    relations = StoredFile._meta.get_fields(include_hidden=True)
    return [relation.field for relation in relations if isinstance(relation, models.ManyToOneRel)]


def _handle_referrer_deletion(instance: models.Model, **kwargs: Any) -> None:
    for field in _get_referring_fields():
        if isinstance(instance, field.model):
            delete_file_if_unused(getattr(instance, field.attname))


def _handle_file_deletion(instance: StoredFile, **kwargs: Any) -> None:
    storage_names = instance.get_storage_names()
    transaction.on_commit(lambda: _delete_content(storage_names))


def _is_rolled_back(stored_file: StoredFile) -> bool:
    try:
        with company_scope(stored_file.company_id):
            return not StoredFile.objects.filter(pk=stored_file.pk).exists()
    except DatabaseError:
        # The commit may have succeeded, so the content must stay.
        logger.warning("Could not check whether file %s was committed.", stored_file.pk)
        return False


def _delete_content(storage_names: Iterable[str]) -> None:
    for storage_name in storage_names:
        try:
            default_storage.delete(storage_name)
        except OSError:
            logger.exception("Could not delete %s from storage.", storage_name)
