"""Turns a message and its stored parameters into text in the reader's language."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date, datetime, tzinfo
from decimal import Decimal
from typing import Any

from django.utils import dateformat, translation
from django.utils.formats import number_format
from django.utils.translation import gettext, gettext_lazy

from notifications.messages import TEMPLATES, Message

CERTIFICATE_NAMES = {
    "qualification": gettext_lazy("Qualification certificate"),
    "medical": gettext_lazy("Medical certificate"),
    "adn": gettext_lazy("ADN certificate"),
    "radar": gettext_lazy("Radar certificate"),
    "other": gettext_lazy("Certificate"),
}


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


def render_message(
    message: Message, params: Mapping[str, Any], language: str, time_zone: tzinfo
) -> NotificationText:
    """`params` holds JSON values. A parameter's name selects its format."""

    def format_company_time(value: str) -> str:
        return _format_time(datetime.fromisoformat(value).astimezone(time_zone))

    formatters: dict[str, Callable[[Any], object]] = {
        "start": format_company_time,
        "end": format_company_time,
        # A flight time keeps the airport's UTC offset that it was stored with.
        "departure": lambda value: _format_time(datetime.fromisoformat(value)),
        "day": _format_day,
        "first_day": _format_day,
        "last_day": _format_day,
        "amounts": _format_amounts,
        "vessels": ", ".join,
        # The value is a certificate kind, or the name of a certificate of the kind "other".
        "certificate": lambda value: CERTIFICATE_NAMES.get(value, value),
    }
    template = TEMPLATES[message]
    with translation.override(language):
        values = {
            name: formatters[name](value) if name in formatters else value
            for name, value in params.items()
        }
        return NotificationText(template.title % values, template.body % values)


def _format_time(moment: datetime) -> str:
    # Translators: a Django date format.
    return dateformat.format(moment, gettext("D j M, H:i"))


def _format_day(value: str) -> str:
    # Translators: a Django date format.
    return dateformat.format(date.fromisoformat(value), gettext("D j M"))


def _format_amounts(amounts_by_currency: Mapping[str, str]) -> str:
    return " + ".join(
        _format_money(amount, currency) for currency, amount in sorted(amounts_by_currency.items())
    )


def _format_money(amount: str, currency: str) -> str:
    """Match the app's notation: a symbol for the euro and the ISO code for other currencies."""
    pattern = gettext("€%(amount)s") if currency == "EUR" else gettext("%(currency)s %(amount)s")
    number = number_format(Decimal(amount), 2, force_grouping=True)
    return pattern % {"amount": number, "currency": currency}
