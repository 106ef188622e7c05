from typing import Any

from django.conf import settings
from django.core.exceptions import SuspiciousFileOperation
from django.http import Http404, HttpResponseBase
from django.views.static import serve
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from collection.serializers import RECORD_FILE_SCHEMA
from core.errors import ApiError, ErrorResponseSerializer
from core.health import is_broker_reachable, is_database_reachable


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"


class HealthSerializer(serializers.Serializer[Any]):
    database = serializers.BooleanField()
    broker = serializers.BooleanField()


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: ErrorResponseSerializer}
    )
    def get(self, request: Request) -> Response:
        """Reports whether the database and the broker are reachable."""
        reachability = {"database": is_database_reachable(), "broker": is_broker_reachable()}
        unreachable = [name for name, is_reachable in reachability.items() if not is_reachable]
        if unreachable:
            raise ServiceUnavailableError(
                f"The server cannot reach its {' or '.join(unreachable)}."
            )
        return Response(reachability)


class MediaView(APIView):
    @extend_schema(
        operation_id="getMediaFile",
        responses={
            (200, "application/json"): RECORD_FILE_SCHEMA,
            (200, "image/*"): OpenApiTypes.BINARY,
            404: ErrorResponseSerializer,
        },
    )
    def get(self, request: Request, path: str) -> HttpResponseBase:
        """Returns a published record file or image. The content at a path never changes."""
        try:
            response = serve(request._request, path, document_root=str(settings.MEDIA_ROOT))
        except (SuspiciousFileOperation, OSError, ValueError) as error:
            # The path leaves MEDIA_ROOT, is too long for the file system or holds a NUL.
            raise Http404 from error
        response["Cache-Control"] = "public, max-age=31536000, immutable"
        return response
