from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import DeviceToken, User
from accounts.tokens import find_valid_token


class DeviceTokenAuthentication(TokenAuthentication):
    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        token = find_valid_token(key)
        if token is None:
            raise AuthenticationFailed("The token is unknown or its access has ended.")
        return token.user, token
