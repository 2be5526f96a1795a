from datetime import UTC, date, datetime
from uuid import UUID

from django.utils.translation import gettext_lazy

from core.rendering import CamelCaseRenderer, RowPayload


def test_keys_are_camel_case_at_every_depth_and_values_are_not():
    data = {"crew_changes": [{"role_on_board": "no_captain", "day_rows": ({"line_1": None},)}]}

    assert CamelCaseRenderer().render(data) == (
        b'{"crewChanges":[{"roleOnBoard":"no_captain","dayRows":[{"line1":null}]}]}'
    )


def test_values_have_the_formats_of_serializer_fields():
    data = [
        datetime(2027, 5, 1, 10, tzinfo=UTC),
        date(2027, 5, 1),
        UUID(int=1),
        gettext_lazy("Łódź"),
    ]

    assert CamelCaseRenderer().render(data).decode() == (
        '["2027-05-01T10:00:00Z","2027-05-01","00000000-0000-0000-0000-000000000001","Łódź"]'
    )


def test_row_payload_has_camel_case_keys():
    class CrewMember(RowPayload):
        user_name: str

    assert CamelCaseRenderer().render({"on_board": [CrewMember("Ana")]}) == (
        b'{"onBoard":[{"userName":"Ana"}]}'
    )
