from django.urls import URLPattern, URLResolver, include, path

from projects.views import (
    change_orders,
    documents,
    invites,
    measurement_links,
    members,
    messages,
    pages,
    projects,
)

project_urlpatterns = [
    path("archive", projects.ArchiveProjectView.as_view()),
    path("unarchive", projects.UnarchiveProjectView.as_view()),
    path("members", members.MemberListView.as_view()),
    path("members/<uuid:user_id>", members.MemberView.as_view()),
    path("membership", members.MembershipView.as_view()),
    path("invites", invites.InviteListView.as_view()),
    path("messages", messages.MessageListView.as_view()),
    path("messages/changes", messages.MessageChangesView.as_view()),
    path("documents", documents.DocumentListView.as_view()),
    path("change-orders", change_orders.ChangeOrderListView.as_view()),
    path("measurement-projects", measurement_links.MeasurementProjectListView.as_view()),
    path("measurement-links", measurement_links.MeasurementLinkListView.as_view()),
]

document_urlpatterns = [
    path("content", documents.DocumentContentView.as_view()),
    path("thumbnail", documents.DocumentThumbnailView.as_view()),
    path("pages/<int:page_number>", documents.DocumentPageImageView.as_view()),
    path("versions", documents.DocumentVersionsView.as_view()),
]

change_order_urlpatterns = [
    path("approve", change_orders.ApproveChangeOrderView.as_view()),
    path("reject", change_orders.RejectChangeOrderView.as_view()),
    path("withdraw", change_orders.WithdrawChangeOrderView.as_view()),
]

api_urlpatterns: list[URLPattern | URLResolver] = [
    path("projects", projects.ProjectListView.as_view()),
    path("projects/<uuid:project_id>", projects.ProjectView.as_view()),
    path("projects/<uuid:project_id>/", include(project_urlpatterns)),
    path("invites/accept", invites.AcceptInviteView.as_view()),
    path("invites/preview", invites.PreviewInviteView.as_view()),
    path("invites/<uuid:invite_id>", invites.InviteView.as_view()),
    path("messages/search", messages.MessageSearchView.as_view()),
    path("messages/<uuid:message_id>", messages.MessageView.as_view()),
    path("documents/<uuid:document_id>/", include(document_urlpatterns)),
    path("change-orders/<uuid:change_order_id>", change_orders.ChangeOrderView.as_view()),
    path("change-orders/<uuid:change_order_id>/", include(change_order_urlpatterns)),
]

page_urlpatterns = [
    path("invite/<slug:token>", pages.render_invite_page, name="invite"),
    path("projects/<uuid:project_id>", pages.render_project_page, name="project"),
]
