from datetime import tzinfo

from django.db import models
from django.db.models import Q

from accounts.models import User
from core.models import CompanyOwnedModel
from notifications.messages import Message
from notifications.rendering import NotificationText, render_message


class Notification(CompanyOwnedModel):
    """Stores a message and its parameters, so that the text follows the reader's language."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    type = models.CharField(max_length=40)
    message = models.CharField(max_length=40)
    params = models.JSONField(default=dict)
    ref_id = models.UUIDField()
    read = models.BooleanField(default=False)
    once_key = models.CharField(max_length=200, blank=True)
    push_pending = models.BooleanField(default=False)
    email_due_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "once_key"],
                condition=~Q(once_key=""),
                name="notification_once_per_key",
            )
        ]
        indexes = [
            models.Index(
                fields=["user", "company", "-created_at"], name="notification_user_created"
            ),
            models.Index(fields=["user"], condition=Q(read=False), name="notification_unread"),
            models.Index(
                fields=["created_at"], condition=Q(push_pending=True), name="notification_push_due"
            ),
            models.Index(
                fields=["email_due_at"],
                condition=Q(email_due_at__isnull=False),
                name="notification_email_due",
            ),
        ]

    def render_text(self, language: str, time_zone: tzinfo) -> NotificationText:
        return render_message(Message(self.message), self.params, language, time_zone)
