from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from core.errors import ErrorResponseSerializer
from email_delivery.errors import LengthRequiredError, PdfTooLargeError
from email_delivery.fields import MAX_PDF_BYTES
from email_delivery.models import EmailSend
from email_delivery.parsers import StrictMultiPartParser
from email_delivery.serializers import SendAcceptedSerializer, SendSerializer, SendStatusSerializer
from email_delivery.submission import submit_send

MAX_REQUEST_BYTES = MAX_PDF_BYTES + 64 * 1024

RETRY_AFTER_HEADER = OpenApiParameter(
    "Retry-After",
    int,
    OpenApiParameter.HEADER,
    description="Seconds until the request would be accepted.",
    response=[429],
)


def check_content_length(content_length: str) -> None:
    """Refuses an upload by its header, before any of its body is read."""
    # Django reads a chunked body, which has no Content-Length, as empty.
    if not content_length.isdecimal():
        raise LengthRequiredError
    if int(content_length) > MAX_REQUEST_BYTES:
        raise PdfTooLargeError


class SendView(APIView):
    parser_classes = [StrictMultiPartParser]

    @extend_schema(
        operation_id="submitSend",
        request=SendSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={
            202: SendAcceptedSerializer,
            **dict.fromkeys([400, 411, 413, 415, 429], ErrorResponseSerializer),
        },
    )
    def post(self, request: Request) -> Response:
        """Stores an email with its PDF for delivery. Poll `GET /send/{id}` for the result."""
        check_content_length(request.META.get("CONTENT_LENGTH", ""))
        serializer = SendSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = dict(serializer.validated_data)
        pdf = fields.pop("pdf")
        email_send = EmailSend(**fields)
        # get_ident trusts X-Forwarded-For only as far as NUM_PROXIES says.
        submit_send(email_send, pdf, client_address=BaseThrottle().get_ident(request) or "")
        return Response(SendAcceptedSerializer(email_send).data, status=202)


class SendStatusView(APIView):
    @extend_schema(
        operation_id="getSendStatus",
        responses={200: SendStatusSerializer, 404: ErrorResponseSerializer},
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Returns the status of a send."""
        email_send = get_object_or_404(EmailSend, id=id)
        data = SendStatusSerializer(email_send).data
        return Response(data, headers={"Cache-Control": "no-store"})
