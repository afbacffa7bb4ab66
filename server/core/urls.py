from django.urls import path

from core.views import api, pages

api_urlpatterns = [path("health", api.HealthView.as_view())]

page_urlpatterns = [path("assets/<name>", pages.serve_asset, name="asset")]
