from django.urls import path
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.generic import TemplateView

from measurements import views

api_urlpatterns = [
    path("measurement/authorization", views.AuthorizationView.as_view()),
    path("measurement/connection", views.ConnectionView.as_view()),
]

page_urlpatterns = [
    # The app intercepts this redirect. The page is static, so it may be shown in a frame.
    path(
        "measurement/callback",
        xframe_options_exempt(TemplateView.as_view(template_name="measurements/callback.html")),
        name="measurement-callback",
    )
]
