from typing import TypedDict

from django.core.signing import BadSignature
from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from core.negotiation import AnyMediaTypeNegotiation
from core.payload_schema import describe_payload
from core.roles import ALL_ROLES
from core.tenancy import company_scope
from core.views import CompanyView, PublicView
from planning.calendar_feed import build_feed_url, parse_feed_token, render_calendar
from planning.models import CalendarFeed


class CalendarFeedPayload(TypedDict):
    url: str | None


class CalendarFeedView(CompanyView):
    roles = ALL_ROLES

    @extend_schema(responses=describe_payload(CalendarFeedPayload))
    def get(self, request: Request) -> Response:
        """The signed-in user's secret iCalendar URL, or null while the feed is off."""
        feed = CalendarFeed.objects.filter(user=self.user).first()
        return Response(CalendarFeedPayload(url=build_feed_url(feed) if feed else None))

    @extend_schema(request=None, responses=describe_payload(CalendarFeedPayload))
    def post(self, request: Request) -> Response:
        """Enable the feed at a new URL. An earlier URL stops working."""
        CalendarFeed.objects.filter(user=self.user).delete()
        feed, _ = CalendarFeed.objects.get_or_create(user=self.user)
        return Response(CalendarFeedPayload(url=build_feed_url(feed)))

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        CalendarFeed.objects.filter(user=self.user).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class CalendarView(PublicView):
    content_negotiation_class = AnyMediaTypeNegotiation

    @extend_schema(responses={(200, "text/calendar"): OpenApiTypes.STR})
    def get(self, request: Request, token: str) -> HttpResponse:
        """Serve a feed to a calendar app, which can send no token but the one in the URL."""
        try:
            company_id, feed_id = parse_feed_token(token)
        except BadSignature as error:
            raise Http404 from error
        with company_scope(company_id):
            feed = get_object_or_404(
                CalendarFeed.objects.select_related("user__company"),
                id=feed_id,
                user__active=True,
                company__subscription_active=True,
            )
            content = render_calendar(feed.user)
        return HttpResponse(
            content, "text/calendar; charset=utf-8", headers={"Cache-Control": "private, no-store"}
        )
