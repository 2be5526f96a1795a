from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from accounts.models import DeviceToken
from accounts.rate_limits import enforce_rate_limit
from accounts.serializers import (
    RequestCodeSerializer,
    SessionSerializer,
    SignOutSerializer,
    VerifyCodeSerializer,
)
from accounts.services import remove_push_token, sign_out_device
from accounts.sign_in import request_code, verify_code
from core.parsing import parse_body
from core.roles import ALL_ROLES
from core.tenancy import company_scope
from core.views import CompanyView, PublicView


class RequestCodeView(PublicView):
    @extend_schema(request=RequestCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        email = parse_body(RequestCodeSerializer, request)["email"]
        _enforce_rate_limits(request, "request_code", email)
        request_code(email)
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicView):
    @extend_schema(request=VerifyCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        values = parse_body(VerifyCodeSerializer, request)
        _enforce_rate_limits(request, "verify", values["email"])
        user, token = verify_code(**values)
        with company_scope(user.company_id):
            return Response(SessionSerializer({"token": token, "user": user}).data)


class SignOutView(CompanyView):
    roles = ALL_ROLES

    @extend_schema(request=SignOutSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        token = cast(DeviceToken, request.auth)
        if push_token := parse_body(SignOutSerializer, request).get("push_token"):
            remove_push_token(token.user, push_token)
        sign_out_device(token)
        return Response(status=status.HTTP_204_NO_CONTENT)


def _enforce_rate_limits(request: Request, operation: str, email: str) -> None:
    enforce_rate_limit(f"{operation}_ip", str(BaseThrottle().get_ident(request)))
    enforce_rate_limit(f"{operation}_address", email)
