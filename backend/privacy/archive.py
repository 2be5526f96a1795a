"""Writes a ZIP archive with one JSON file for each kind of record, and the uploaded files."""

from collections.abc import Iterable, Iterator
from itertools import islice
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

import msgspec
from django.db.models import DateTimeField, Field, Func, QuerySet, TextField, UUIDField

from core.sql_functions import Text
from files.models import StoredFile

SECRET_FIELD_NAMES = {"key_hash"}
CHUNK_ROW_COUNT = 2000
# The default level takes three times as long on these files, for a fifth less size.
COMPRESSION_LEVEL = 1


class IsoTime(Func):
    """A UTC time to the millisecond, as in "2027-01-09T10:00:00.250Z" or "…T10:00:00Z"."""

    template = (
        """replace(to_char(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),"""
        " '.000Z', 'Z')"
    )
    output_field = TextField()


def write_archive(output: IO[bytes], querysets: Iterable[QuerySet[Any]]) -> None:
    """Hold at most CHUNK_ROW_COUNT records or one uploaded file in memory."""
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=COMPRESSION_LEVEL) as archive:
        for records in querysets:
            _write_records(archive, records)
            if records.model is StoredFile:
                _write_files(archive, records)


def _write_records(archive: ZipFile, records: QuerySet[Any]) -> None:
    chunks = _encode_chunks(records)
    if first_chunk := next(chunks, None):
        name = f"{records.model._meta.label_lower}.json"
        with archive.open(name, "w", force_zip64=True) as entry:
            entry.write(b"[" + first_chunk)
            for chunk in chunks:
                entry.write(b"," + chunk)
            entry.write(b"\n]")


def _encode_chunks(records: QuerySet[Any]) -> Iterator[bytes]:
    """Yield the items of an indented JSON array, without its brackets."""
    fields = [field for field in records.model._meta.fields if field.name not in SECRET_FIELD_NAMES]
    names = [field.attname for field in fields]
    columns = map(_select_column, fields)
    rows = records.order_by("created_at").values_list(*columns).iterator(CHUNK_ROW_COUNT)
    while chunk := [dict(zip(names, row, strict=True)) for row in islice(rows, CHUNK_ROW_COUNT)]:
        array = msgspec.json.format(msgspec.json.encode(chunk), indent=2)
        yield array.removeprefix(b"[").removesuffix(b"\n]")


def _select_column(field: "Field[Any, Any]") -> Func | str:
    """PostgreSQL formats ids and times much faster than Python loads and formats them."""
    if field.is_relation or isinstance(field, UUIDField):
        return Text(field.attname)
    return IsoTime(field.attname) if isinstance(field, DateTimeField) else field.attname


def _write_files(archive: ZipFile, stored_files: QuerySet[StoredFile]) -> None:
    for stored_file in stored_files.iterator():
        with stored_file.original.open("rb") as original:
            name = f"files/{stored_file.id}{stored_file.extension}"
            archive.writestr(name, original.read(), compress_type=ZIP_STORED)
