"""Sends a generated file from disk, so that a large export is never held in memory."""

from collections.abc import AsyncIterator, Callable
from contextlib import ExitStack
from tempfile import TemporaryFile
from typing import IO

from asgiref.sync import sync_to_async
from django.http import FileResponse

CONTENT_TYPES = {
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "csv": "text/csv",
    "zip": "application/zip",
}


class ChunkedFileResponse(FileResponse):
    """Under ASGI, FileResponse reads the whole file before it sends the first byte."""

    block_size = 256 * 1024

    async def __aiter__(self) -> AsyncIterator[bytes]:
        chunks = iter(self)

        def read_chunk() -> bytes | None:
            return next(chunks, None)

        while (chunk := await sync_to_async(read_chunk)()) is not None:
            yield chunk


def build_download(filename: str, write_content: Callable[[IO[bytes]], None]) -> FileResponse:
    with ExitStack() as stack:
        file = stack.enter_context(TemporaryFile())
        write_content(file)
        file.seek(0)
        # From here the response closes the file, which deletes it.
        stack.pop_all()
    content_type = CONTENT_TYPES[filename.rpartition(".")[2]]
    return ChunkedFileResponse(
        file, as_attachment=True, filename=filename, content_type=content_type
    )
