"""JSON log lines without codes, tokens or personal data.

Libraries put such values in log arguments and exception messages: PostgreSQL quotes the row, SMTP
the address, and Django the path, which may be a secret calendar URL. So only values of a known
harmless form are written, and an exception is its type and stack.
"""

import json
import logging
import re
import traceback
from collections.abc import Mapping
from datetime import UTC, datetime
from uuid import UUID

from django.http import HttpRequest

REDACTED = "[redacted]"
# A UUID, a dotted Python path, or the name of an exception class.
HARMLESS_TEXT = re.compile(r"[0-9a-f-]{36}|[a-z_]+(\.[a-z_]+)+|[A-Za-z]+(Error|Exception)")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": format_redacted_message(record),
            **getattr(record, "fields", {}),
        }
        if isinstance(request := getattr(record, "request", None), HttpRequest):
            entry["route"] = get_route(request)
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = _describe_exception_chain(record.exc_info[1])
        return json.dumps(entry, default=str)


def get_route(request: HttpRequest) -> str | None:
    """Return the URL pattern that matched, which holds none of the path's values."""
    return request.resolver_match.route if request.resolver_match else None


def format_redacted_message(record: logging.LogRecord) -> str:
    template = record.msg if isinstance(record.msg, str) else str(_redact_value(record.msg))
    if not record.args:
        return template
    if isinstance(record.args, Mapping):
        return template % {name: _redact_value(value) for name, value in record.args.items()}
    return template % tuple(_redact_value(value) for value in record.args)


def _redact_value(value: object) -> object:
    if isinstance(value, BaseException):
        return type(value).__name__
    if isinstance(value, str) and HARMLESS_TEXT.fullmatch(value):
        return value
    return value if value is None or isinstance(value, int | float | UUID) else REDACTED


def _describe_exception_chain(error: BaseException) -> list[dict[str, object]]:
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return [
        {
            "type": f"{type(link).__module__}.{type(link).__name__}",
            "stack": [
                f"{frame.filename}:{frame.lineno} {frame.name}"
                for frame in traceback.extract_tb(link.__traceback__)
            ],
        }
        for link in chain
    ]
