import math

from django.template.defaultfilters import pluralize

from core.errors import ApiError


class LengthRequiredError(ApiError):
    status_code = 411
    default_code = "length_required"
    default_detail = "The upload did not state its size. Update the app and try again."


class PdfTooLargeError(ApiError):
    status_code = 413
    default_code = "pdf_too_large"
    default_detail = "The PDF is larger than 5 MB, so it cannot be emailed. Export it instead."


class RateLimitError(ApiError):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, reason: str, retry_after_seconds: int) -> None:
        minutes = math.ceil(retry_after_seconds / 60)
        super().__init__(f"{reason} Try again in {minutes} minute{pluralize(minutes)}.")
        # DRF's exception handler sends `wait` as the Retry-After header.
        self.wait = retry_after_seconds
