"""Adjusts drf-spectacular's output to what the API sends."""

from typing import Any

from django_scopes import scopes_disabled
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema

ERROR_ITEM_SCHEMA = {
    "type": "object",
    "required": ["code", "detail", "attr"],
    "properties": {
        "code": {"type": "string"},
        "detail": {"type": "string"},
        "attr": {"type": "string", "nullable": True},
        "meta": {"type": "object", "additionalProperties": {}},
    },
}
ERROR_RESPONSE_SCHEMA = {
    "type": "object",
    "required": ["type", "errors"],
    "properties": {
        "type": {"type": "string", "enum": ["validation_error", "client_error", "server_error"]},
        "errors": {"type": "array", "items": {"$ref": "#/components/schemas/ErrorItem"}},
    },
}


class UnscopedSchemaGenerator(SchemaGenerator):
    """Introspects querysets without an active company; none of them is evaluated."""

    def get_schema(self, request: Any = None, public: bool = False) -> Any:
        with scopes_disabled():
            return super().get_schema(request, public)  # type: ignore[no-untyped-call]


class ResponseSchema(AutoSchema):
    """Marks every property of a response as required, since a serializer writes all of them."""

    def _map_basic_serializer(self, serializer: Any, direction: Any) -> Any:
        schema = super()._map_basic_serializer(serializer, direction)  # type: ignore[no-untyped-call]
        if direction == "response" and schema.get("properties"):
            schema["required"] = sorted(schema["properties"])
        return schema

    def get_description(self) -> str:  # type: ignore[override]
        """Use only the handler's docstring: those of the base classes describe no endpoint."""
        handler = getattr(self.view, getattr(self.view, "action", self.method.lower()), None)
        return super().get_description() if handler and handler.__doc__ else ""


def add_shared_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Add the error response to every operation, and the 200 of a repeated create."""
    components = result.setdefault("components", {})
    components.setdefault("schemas", {}).update(
        ErrorItem=ERROR_ITEM_SCHEMA, ErrorResponse=ERROR_RESPONSE_SCHEMA
    )
    components["responses"] = {
        "Error": {
            "description": "The request failed.",
            "content": {
                "application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}
            },
        }
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            responses = operation["responses"]
            if "201" in responses:
                responses.setdefault("200", responses["201"])
            responses["default"] = {"$ref": "#/components/responses/Error"}
    return result
