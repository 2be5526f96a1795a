"""Validates the flights that the office enters."""

import re
from datetime import UTC, datetime, timedelta
from typing import Any

from rest_framework import serializers

from core.fields import SUPPORTED_YEARS, YEAR_ERROR_MESSAGES, RelatedIdField, TimestampField
from core.serializers import ClientIdSerializer
from files.serializers import UploadField
from planning.models import Assignment
from tickets.airports import to_airport_time
from tickets.reader.airports import find_airport

MAX_LEG_COUNT = 20
# Allows a journey with stops as one leg, and catches an arrival in the wrong week or month.
MAX_FLIGHT_DURATION = timedelta(hours=48)
FLIGHT_NUMBER_PATTERN = re.compile(r"[A-Z0-9]{2,10}")
AIRPORT_FIELD_BY_TIME_FIELD = {"depart_at": "from_airport", "arrive_at": "to_airport"}


class AirportCodeField(serializers.CharField):
    default_error_messages = {"airport_unknown": "The value is not an IATA airport code."}

    def to_internal_value(self, data: Any) -> str:
        airport = find_airport(super().to_internal_value(data))
        if airport is None:
            self.fail("airport_unknown")
        return airport.code


class FlightNumberField(serializers.CharField):
    """Reads "kl 1372" and "KL-1372" as KL1372."""

    default_error_messages = {"flight_no_invalid": "The value must be 2 to 10 letters and digits."}

    def to_internal_value(self, data: Any) -> str:
        flight_no = re.sub(r"[\s-]", "", super().to_internal_value(data)).upper()
        if not FLIGHT_NUMBER_PATTERN.fullmatch(flight_no):
            self.fail("flight_no_invalid")
        return flight_no


class AirportTimeField(serializers.DateTimeField):
    """Leaves a time without an offset naive, for `LegSerializer` to read at its airport."""

    default_error_messages = {**YEAR_ERROR_MESSAGES}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(help_text="Without an offset, it is local to the airport.", **kwargs)

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.year not in SUPPORTED_YEARS:
            self.fail("date_out_of_range")
        return value


class LegSerializer(serializers.Serializer[Any]):
    airline = serializers.CharField(max_length=100, required=False, allow_blank=True)
    flight_no = FlightNumberField()
    from_airport = AirportCodeField()
    to_airport = AirportCodeField()
    depart_at = AirportTimeField()
    arrive_at = AirportTimeField()
    booking_ref = serializers.CharField(max_length=30, required=False, allow_blank=True)
    passenger_name = serializers.CharField(max_length=200, required=False, allow_blank=True)

    def validate_booking_ref(self, booking_ref: str) -> str:
        # Some capitals, such as that of "ß", are longer than their small letter.
        return booking_ref.upper() if booking_ref.isascii() else booking_ref

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        def get_value(name: str) -> Any:
            return attrs[name] if name in attrs else getattr(self.instance, name)

        for time_name, airport_name in AIRPORT_FIELD_BY_TIME_FIELD.items():
            if time_name in attrs:
                local_time = to_airport_time(attrs[time_name], get_value(airport_name))
                attrs[time_name] = local_time.astimezone(UTC)

        if get_value("from_airport") == get_value("to_airport"):
            raise _build_error("to_airport", "same_airport", "toAirport equals fromAirport.")
        duration = get_value("arrive_at") - get_value("depart_at")
        if duration <= timedelta(0):
            raise _build_error(
                "arrive_at", "arrival_before_departure", "arriveAt must be after departAt."
            )
        if duration > MAX_FLIGHT_DURATION:
            raise _build_error(
                "arrive_at", "flight_too_long", "arriveAt is over 48 hours after departAt."
            )
        return attrs


def _build_error(field_name: str, code: str, message: str) -> serializers.ValidationError:
    return serializers.ValidationError({field_name: message}, code=code)


class TicketEditSerializer(LegSerializer):
    updated_at = TimestampField(required=False)


class TicketCreationSerializer(ClientIdSerializer, LegSerializer):
    """Without flight values it creates a draft. With them it saves a confirmed ticket."""

    assignment_id = RelatedIdField[Assignment](source="assignment", queryset=Assignment.objects)
    file = UploadField(allow_pdf=True, required=False)

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for name in LegSerializer().get_fields():
            fields[name].required = False
        return fields

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        leg_serializer = LegSerializer(data=self.initial_data)
        flight_names = attrs.keys() & leg_serializer.fields.keys()
        if flight_names:
            leg_serializer.is_valid(raise_exception=True)
            attrs["leg"] = leg_serializer.validated_data
        return attrs


class ConfirmationSerializer(serializers.Serializer[Any]):
    legs = serializers.ListField(child=LegSerializer(), min_length=1, max_length=MAX_LEG_COUNT)


class FlightCheckSerializer(serializers.Serializer[Any]):
    assignment_id = RelatedIdField[Assignment](source="assignment", queryset=Assignment.objects)
    passenger_name = serializers.CharField(max_length=200, allow_blank=True)
    depart_at = TimestampField()
    arrive_at = TimestampField()


class AirportQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=100, help_text="A code, a city or an airport name.")
