"""Renders responses as camelCase JSON.

The renderer of djangorestframework-camel-case runs a regular expression for every key of every
row, which took a third of the time of a large read.
"""

from collections.abc import Mapping
from typing import Any

import msgspec
from django.utils.functional import Promise
from rest_framework.renderers import BaseRenderer

from core.naming import convert_to_camel_case

CONTAINER_TYPES = (dict, list, tuple)


class RowPayload(msgspec.Struct, rename="camel", gc=False):
    """The type of every item of a long list. It names its own keys and holds no dictionary.

    The garbage collector does not track it, so it must not be part of a reference cycle.
    """


class CamelCaseRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        if data is None:
            return b""
        return msgspec.json.encode(_camelize_keys(data), enc_hook=_encode_text)


def _encode_text(value: Any) -> str:
    """Convert the string types that msgspec does not know: error details and lazy translations."""
    if not isinstance(value, str | Promise):
        raise NotImplementedError(f"A response cannot contain {type(value).__name__}.")
    return str(value)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            convert_to_camel_case(key): (
                _camelize_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            )
            for key, value in data.items()
        }
    if isinstance(data, CONTAINER_TYPES) and data and not isinstance(data[0], RowPayload):
        return [_camelize_keys(item) for item in data]
    return data
