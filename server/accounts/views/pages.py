from typing import Any

from django import forms
from django.contrib.auth.password_validation import validate_password
from django.contrib.auth.views import PasswordResetConfirmView
from django.contrib.sessions.middleware import SessionMiddleware
from django.urls import reverse_lazy
from django.utils.decorators import decorator_from_middleware, method_decorator

from accounts.models import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, User
from accounts.services.password_reset import reset_password


class NewPasswordForm(forms.Form):
    password = forms.CharField(
        label="New password",
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
        strip=False,
        error_messages={"min_length": "Use at least %(limit_value)d characters."},
        help_text=f"At least {MIN_PASSWORD_LENGTH} characters.",
        widget=forms.PasswordInput({"autocomplete": "new-password", "autofocus": True}),
    )
    confirmation = forms.CharField(
        label="Repeat password",
        strip=False,
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )

    def __init__(self, user: User, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.user = user

    def clean_password(self) -> str:
        password: str = self.cleaned_data["password"]
        validate_password(password, self.user)
        return password

    def clean_confirmation(self) -> str:
        confirmation: str = self.cleaned_data["confirmation"]
        if confirmation != self.data.get("password"):
            raise forms.ValidationError("The two passwords don't match.")
        return confirmation

    def save(self) -> User:
        reset_password(user=self.user, password=self.cleaned_data["password"])
        return self.user


# Django's view moves the token from the URL into a session, which no other route needs.
@method_decorator(decorator_from_middleware(SessionMiddleware), name="dispatch")
class ResetPasswordPage(PasswordResetConfirmView):
    form_class = NewPasswordForm  # type: ignore[assignment]  # The view only calls `save`.
    template_name = "accounts/reset_password.html"
    success_url = reverse_lazy("password-changed")
