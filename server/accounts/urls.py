from django.urls import path
from django.views.generic import TemplateView

from accounts.views import auth, pages

api_urlpatterns = [
    path("auth/sign-up", auth.SignUpView.as_view()),
    path("auth/sign-in", auth.SignInView.as_view()),
    path("auth/platform-sign-in", auth.PlatformSignInView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("auth/password-reset", auth.PasswordResetView.as_view()),
]

page_urlpatterns = [
    path(
        "reset-password/<uidb64>/<token>", pages.ResetPasswordPage.as_view(), name="reset-password"
    ),
    path(
        "password-changed",
        TemplateView.as_view(template_name="accounts/password_changed.html"),
        name="password-changed",
    ),
]
