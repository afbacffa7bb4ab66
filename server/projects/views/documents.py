from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.downloads import DOWNLOAD_RESPONSES, build_download_response, build_jpeg_response
from projects.models import PreviewState
from projects.selectors.documents import get_document, list_document_versions, list_documents
from projects.serializers.documents import (
    DocumentListItemSerializer,
    DocumentListQuerySerializer,
    DocumentPageSerializer,
    UploadDocumentSerializer,
)
from projects.services.documents import UNKNOWN_MIME_TYPE, upload_document
from projects.views.posts import POST_RESPONSES, handle_post


class DocumentListView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="listDocuments",
        parameters=[DocumentListQuerySerializer],
        responses=DocumentPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        query = DocumentListQuerySerializer.parse_input(request.query_params)
        page = list_documents(project_id=project_id, user=request.user, **query)
        return Response(DocumentPageSerializer(page).data)

    @extend_schema(
        operation_id="uploadDocument", request=UploadDocumentSerializer, responses=POST_RESPONSES
    )
    def post(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        return handle_post(request, project_id, UploadDocumentSerializer, upload_document)


class DocumentVersionsView(APIView):
    @extend_schema(
        operation_id="listDocumentVersions", responses=DocumentListItemSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest, document_id: UUID) -> Response:
        versions = list_document_versions(document_id=document_id, user=request.user)
        return Response(DocumentListItemSerializer(versions, many=True).data)


class DocumentContentView(APIView):
    @extend_schema(operation_id="getDocumentContent", responses=DOWNLOAD_RESPONSES)
    def get(self, request: AuthenticatedRequest, document_id: UUID) -> HttpResponseBase:
        document = get_document(document_id=document_id, user=request.user)
        # Only PDFs and raster images are served with their type; HTML or SVG could run as a page.
        is_type_verified = document.preview_state == PreviewState.READY
        return build_download_response(
            request,
            storage_key=document.content_key,
            file_name=document.file_name,
            content_type=document.mime_type if is_type_verified else UNKNOWN_MIME_TYPE,
        )


class DocumentThumbnailView(APIView):
    @extend_schema(operation_id="getDocumentThumbnail", responses=DOWNLOAD_RESPONSES)
    def get(self, request: AuthenticatedRequest, document_id: UUID) -> HttpResponseBase:
        document = get_document(document_id=document_id, user=request.user)
        if document.preview_state != PreviewState.READY:
            raise NotFound(f"previewState must be 'ready', got '{document.preview_state}'")
        return build_jpeg_response(request, storage_key=document.thumbnail_key)


class DocumentPageImageView(APIView):
    @extend_schema(operation_id="getDocumentPageImage", responses=DOWNLOAD_RESPONSES)
    def get(
        self, request: AuthenticatedRequest, document_id: UUID, page_number: int
    ) -> HttpResponseBase:
        document = get_document(document_id=document_id, user=request.user)
        if not 1 <= page_number <= (document.page_count or 0):
            raise NotFound(f"pageNumber must be between 1 and pageCount, got {page_number}")
        return build_jpeg_response(request, storage_key=document.get_page_key(page_number))
