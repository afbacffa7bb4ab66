from django.urls import include, path

from accounts import urls as accounts
from core import urls as core
from measurements import urls as measurements
from profiles import urls as profiles
from projects import urls as projects

api_urlpatterns = [
    *core.api_urlpatterns,
    *accounts.api_urlpatterns,
    *measurements.api_urlpatterns,
    *projects.api_urlpatterns,
    *profiles.api_urlpatterns,
]

urlpatterns = [
    path("api/v1/", include(api_urlpatterns)),
    *core.page_urlpatterns,
    *accounts.page_urlpatterns,
    *measurements.page_urlpatterns,
    *projects.page_urlpatterns,
]

handler404 = "core.views.pages.render_not_found"
