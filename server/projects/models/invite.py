from typing import Self

from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import BaseModel
from core.public_urls import build_public_url
from projects.models.project import Project, Role

INVITE_CODE_LENGTH = 6


class InviteState(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"
    EXPIRED = "expired"


class IssuedInviteCode(models.Model):
    """A code outlives its invite in this table, so that it never opens another project."""

    code = models.CharField(primary_key=True, max_length=INVITE_CODE_LENGTH)


class InviteQuerySet(models.QuerySet["Invite"]):
    def pending(self) -> Self:
        return self.filter(accepted_at=None, revoked_at=None, expires_at__gt=timezone.now())


class Invite(BaseModel):
    """A single-use invite to `email` or, when that is null, a share code for any number of uses."""

    project = models.ForeignKey(Project, models.CASCADE, related_name="invites")
    created_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    email = models.EmailField(null=True)
    role = models.CharField(choices=Role)
    code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)
    token = models.CharField(unique=True)
    expires_at = models.DateTimeField()
    accepted_at = models.DateTimeField(null=True)
    revoked_at = models.DateTimeField(null=True)

    objects = InviteQuerySet.as_manager()

    @property
    def state(self) -> InviteState:
        if self.accepted_at:
            return InviteState.ACCEPTED
        if self.revoked_at:
            return InviteState.REVOKED
        if self.expires_at <= timezone.now():
            return InviteState.EXPIRED
        return InviteState.PENDING

    @property
    def url(self) -> str:
        return build_public_url("invite", self.token)
