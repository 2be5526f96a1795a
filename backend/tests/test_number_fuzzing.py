"""Whatever text arrives as an amount or a level is stored exactly or refused by name."""

import re
from decimal import Decimal

import pytest
from hypothesis import example, given
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from bunker.serializers import BunkerReadingSerializer
from expenses.serializers import ExpenseSerializer

number_texts = st.one_of(
    st.text("0123456789.,-+eE_ ٣", max_size=12),
    st.decimals().map(str),
    st.integers().map(str),
    st.text(max_size=8),
)


def read_typed_number(text):
    """A separator before exactly three digits groups thousands; any other starts the fraction."""
    return Decimal(re.sub(r"(?<=\d)[.,\s](?=\d{3}(?:[.,\s]|$))", "", text).replace(",", "."))


@pytest.mark.parametrize(
    ("serializer_class", "field_name", "minimum", "maximum"),
    [
        (ExpenseSerializer, "amount", Decimal("0.01"), 100_000),
        (BunkerReadingSerializer, "level_litres", 0, 2_000_000),
    ],
)
@given(text=number_texts)
@example(text="1e999999999")
@example(text="sNaN")
@example(text="15.000")
@example(text="1 234,5")
def test_number_is_exact_and_in_range_or_refused(
    serializer_class, field_name, minimum, maximum, text
):
    try:
        value = serializer_class().fields[field_name].run_validation(text)
    except ValidationError:
        return

    assert minimum <= value <= maximum
    assert value == read_typed_number(text)


@given(cents=st.integers(1, 10_000_000))
def test_every_valid_amount_survives_a_round_trip(cents):
    field = ExpenseSerializer().fields["amount"]
    text = f"{cents // 100}.{cents % 100:02}"

    assert field.to_representation(field.run_validation(text)) == text
