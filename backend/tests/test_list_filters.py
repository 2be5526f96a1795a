"""Every paginated list accepts each of `vesselId`, `userId` and `status` that its records have."""

import pytest

from core.schema import UnscopedSchemaGenerator

SHARED_FILTER_NAMES = {"vesselId", "userId", "status"}


@pytest.fixture
def schema(db):
    return UnscopedSchemaGenerator().get_schema(public=True)


def list_missing_filters(schema, operation):
    response = operation["responses"].get("200", {}).get("content", {}).get("application/json", {})
    name = response.get("schema", {}).get("$ref", "").split("/")[-1]
    if not name.startswith("Paginated"):
        return set()
    record = schema["components"]["schemas"][name.removeprefix("Paginated").removesuffix("List")]
    parameter_names = {parameter["name"] for parameter in operation["parameters"]}
    return SHARED_FILTER_NAMES.intersection(record["properties"]) - parameter_names


def test_every_list_accepts_the_shared_filters_that_apply(schema):
    missing_filters = {
        path: list_missing_filters(schema, operations["get"])
        for path, operations in schema["paths"].items()
        if "get" in operations
    }

    assert {path: names for path, names in missing_filters.items() if names} == {}
