from functools import cache
from zoneinfo import available_timezones

from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator

validate_phone_number = RegexValidator(
    r"^[+(]*[0-9][0-9 ()./-]{3,}[0-9]\Z", "Enter a phone number.", code="invalid_phone"
)

# Each call of available_timezones() opens every zone file.
_get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in _get_time_zone_names():
        raise ValidationError("Enter an IANA time zone name.", code="invalid_time_zone")
