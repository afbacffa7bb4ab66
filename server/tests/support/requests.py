"""Requests that many tests send. Keyword arguments override the fields of a valid request."""

from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile

from tests.support.api import ApiClient, get_json
from tests.support.factories import PASSWORD
from tests.support.files import build_image, build_pdf


def sign_in(email, password=PASSWORD, **options):
    return ApiClient().post("/auth/sign-in", {"email": email, "password": password}, **options)


def send_message(api, project, body="Tile arrives Tuesday", **fields):
    return _send_post(api, project, "messages", {"body": body, **fields})


def upload_file(api, project, content=b"Delivery notes", **fields):
    file = SimpleUploadedFile("upload", content)
    return _send_post(
        api, project, "documents", {"kind": "file", "file": file, "fileName": "notes.txt", **fields}
    )


def upload_photo(api, project, content=None, **fields):
    return upload_file(
        api,
        project,
        content or build_image(),
        **{"kind": "photo", "fileName": "photo.jpg", **fields},
    )


def upload_plan(api, project, content=None, **fields):
    defaults = {"kind": "plan", "planName": "Level 1", "fileName": "plan.pdf"}
    return upload_file(api, project, content or build_pdf(), **defaults | fields)


def download_document(api, document, resource="content", **options):
    return api.get(f"/documents/{document['id']}/{resource}", **options)


def post_change_order(api, project, attachment=None, **fields):
    defaults = {"title": "Extra underlayment", "amount": "240.00", "currency": "USD"}
    if attachment:
        defaults |= {"file": SimpleUploadedFile("upload", attachment), "fileName": "attachment"}
    return _send_post(api, project, "change-orders", defaults | fields)


def open_picker(api, project, **query):
    return api.get(f"/projects/{project.id}/measurement-projects", query)


def share_measurement(api, project, **fields):
    return _send_post(api, project, "measurement-links", {"externalProjectId": "m1", **fields})


def create_invite(api, project, **fields):
    return api.post(f"/projects/{project.id}/invites", {"role": "client", **fields})


def get_invite_token(invite):
    return invite["url"].rpartition("/")[-1]


def set_avatar(api, content=None):
    file = SimpleUploadedFile("upload", content or build_image())
    return api.put("/me/avatar", {"file": file}, format="multipart")


def update_membership(api, project, **fields):
    return get_json(api.patch(f"/projects/{project.id}/membership", fields))


def get_project(api, project):
    return get_json(api.get(f"/projects/{project.id}"))


def list_messages(api, project):
    return get_json(api.get(f"/projects/{project.id}/messages"))["messages"]


def list_documents(api, project, **query):
    return get_json(api.get(f"/projects/{project.id}/documents", query))["results"]


def list_all_results(api, path, **query):
    """Follow `nextCursor` to the last page."""
    page = get_json(api.get(path, query))
    if page["nextCursor"] is None:
        return page["results"]
    return page["results"] + list_all_results(api, path, **query | {"cursor": page["nextCursor"]})


def get_members_by_name(api, project):
    members = get_json(api.get(f"/projects/{project.id}/members"))
    return {member["displayName"]: member for member in members}


def _send_post(api, project, resource, fields):
    return api.post(
        f"/projects/{project.id}/{resource}",
        {"clientTempId": str(uuid4()), **fields},
        format="multipart" if "file" in fields else "json",
    )
