import uuid

import factory

from accounts.tests.factories import SAME_COMPANY, CompanyOwnedFactory, UserFactory
from notifications.messages import Message, NotificationType
from notifications.models import Notification


class NotificationFactory(CompanyOwnedFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory, company=SAME_COMPANY)
    type = NotificationType.BUNKER_REMINDER
    message = Message.BUNKER_REMINDER
    params = {"vessels": ["Rijnstroom"]}
    ref_id = factory.LazyFunction(uuid.uuid4)
