from django.db import models

from accounts.models import User
from core.models import BaseModel


class ExternalConnection(BaseModel):
    """A user's tokens for the measurement provider. Reconnecting replaces the row."""

    user = models.OneToOneField(User, models.CASCADE)
    encrypted_access_token = models.TextField()
    encrypted_refresh_token = models.TextField()
    expires_at = models.DateTimeField(null=True)
    refresh_count = models.IntegerField(default=0)
    # Set while one request refreshes the tokens; other requests wait for its result.
    refresh_started_at = models.DateTimeField(null=True)


class PendingAuthorization(BaseModel):
    """A sign-in at the provider that `user` has started and not yet completed."""

    user = models.ForeignKey(User, models.CASCADE)
    state = models.CharField(unique=True)
    encrypted_code_verifier = models.TextField()
