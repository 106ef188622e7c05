"""Gives every failure the shape of `ErrorResponseSerializer`, with a message fit for the app."""

from typing import Any

from django.http import HttpRequest, JsonResponse
from rest_framework import serializers
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

UNREADABLE_REQUEST_MESSAGE = "The server could not read the request. Update the app and try again."

DEFAULT_ERRORS = {
    400: ("bad_request", UNREADABLE_REQUEST_MESSAGE),
    404: ("not_found", "The server could not find what was asked for."),
    405: ("method_not_allowed", UNREADABLE_REQUEST_MESSAGE),
    415: ("unsupported_media_type", UNREADABLE_REQUEST_MESSAGE),
    500: ("server_error", "Something went wrong on the server. Try again in a few minutes."),
}


class ApiError(APIException):
    """Base of the errors whose `detail` is written for the app's users."""


class ErrorSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A declared field named `fields` would shadow `Serializer.fields`.
        return {
            "code": serializers.CharField(help_text="A stable identifier, such as `rate_limited`."),
            "message": serializers.CharField(help_text="Text that can be shown to the user."),
            "fields": serializers.DictField(
                child=serializers.ListField(child=serializers.CharField()),
                required=False,
                help_text="The messages for each invalid field.",
            ),
        }


class ErrorResponseSerializer(serializers.Serializer[Any]):
    error = ErrorSerializer()


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ValidationError):
        fields = response.data
        first_message = next(iter(fields.values()))[0]
        response.data = {"error": {"code": "invalid", "message": first_message, "fields": fields}}
    elif isinstance(exception, ApiError):
        response.data = {"error": {"code": exception.get_codes(), "message": exception.detail}}
    else:
        response.data = build_default_body(response.status_code)
    return response


def build_default_body(status_code: int) -> dict[str, dict[str, str]]:
    code, message = DEFAULT_ERRORS.get(status_code, DEFAULT_ERRORS[400])
    return {"error": {"code": code, "message": message}}


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_default_body(400), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_default_body(404), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_default_body(500), status=500)
