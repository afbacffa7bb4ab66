from django.urls import path

from profiles import views

api_urlpatterns = [
    path("me", views.ProfileView.as_view()),
    path("me/deletion-preview", views.DeletionPreviewView.as_view()),
    path("me/avatar", views.OwnAvatarView.as_view()),
    path("me/device-token", views.DeviceTokenView.as_view()),
    path("users/<uuid:user_id>/avatar", views.AvatarView.as_view()),
]
