from django.http import HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.views import APIView

from collection.manifest import get_current_manifest
from collection.serializers import ManifestSerializer
from core.errors import ApiError, ErrorResponseSerializer


class CollectionNotPublishedError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "not_found"
    default_detail = "The maker has not published a collection yet."


class PreconditionFailedError(ApiError):
    status_code = status.HTTP_412_PRECONDITION_FAILED
    default_code = "precondition_failed"
    default_detail = "The collection has changed. Check for an update again."


class ManifestView(APIView):
    @extend_schema(
        operation_id="getManifest",
        summary="Get the latest collection version and the URLs of its record files",
        responses={
            200: ManifestSerializer,
            304: OpenApiResponse(description="If-None-Match has the current ETag."),
            404: OpenApiResponse(ErrorResponseSerializer, "No version is published."),
        },
    )
    def get(self, request: Request) -> HttpResponseBase:
        manifest = get_current_manifest()
        if manifest is None:
            raise CollectionNotPublishedError
        response = HttpResponse(
            manifest.content,
            content_type="application/json",
            headers={"ETag": manifest.etag, "Cache-Control": "no-cache"},
        )
        result = get_conditional_response(request, manifest.etag, response=response) or response
        # Django's own answer to a failed If-Match has no body.
        if result.status_code == PreconditionFailedError.status_code:
            raise PreconditionFailedError
        return result
