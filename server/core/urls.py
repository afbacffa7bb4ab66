from django.urls import path

from core import views

api_urlpatterns = [path("health", views.HealthView.as_view())]

page_urlpatterns = [path("assets/<name>", views.serve_asset, name="asset")]
