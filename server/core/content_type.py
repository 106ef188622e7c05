import re
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

BOUNDARY_PARAMETER = re.compile(r';\s*boundary=("[^"]*"|[^;]*)', re.IGNORECASE)


def strip_content_type_parameters(application: WSGIApplication) -> WSGIApplication:
    """Keeps only the `boundary` parameter of Content-Type, so that every request is read as UTF-8.

    Django raises on some `charset` values while it builds the request, before any middleware or
    error handler runs.
    """

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        content_type = environ.get("CONTENT_TYPE", "")
        if ";" in content_type:
            boundary = BOUNDARY_PARAMETER.search(content_type)
            media_type = content_type.partition(";")[0]
            environ["CONTENT_TYPE"] = media_type + (boundary.group() if boundary else "")
        return application(environ, start_response)

    return handle_request
