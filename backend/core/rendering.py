"""Renders responses as camelCase JSON.

The renderer of djangorestframework-camel-case runs a regular expression for every key of every
row, which took a third of the time of a large read.
"""

from collections.abc import Mapping
from typing import Any

import orjson
from rest_framework.renderers import BaseRenderer
from rest_framework.utils.encoders import JSONEncoder

from core.naming import convert_to_camel_case

CONTAINER_TYPES = (dict, list, tuple)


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
        return orjson.dumps(_camelize_keys(data), JSONEncoder().default, orjson.OPT_UTC_Z)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            convert_to_camel_case(key): (
                _camelize_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            )
            for key, value in data.items()
        }
    if isinstance(data, CONTAINER_TYPES):
        return [_camelize_keys(item) for item in data]
    return data
