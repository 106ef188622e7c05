"""Sliding-window limits, counted from the stored sends so that they hold while Redis is down."""

import ipaddress
import math
from datetime import datetime, timedelta

from django.conf import settings
from django.db.models import Q
from django.utils import timezone
from django.utils.crypto import salted_hmac

from email_delivery.errors import RateLimitError
from email_delivery.models import EmailSend

WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

CLIENT_REASON = "Too many emails have been sent from your network in the last hour."
RECIPIENT_REASON = "Too many emails have been sent to this address in the last hour."
TOTAL_REASON = "The email service is very busy."


def build_client_key(client_address: str) -> str:
    """Gives all addresses of an IPv6 /64 one key, since one subscriber holds them all."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return hash_identifier(client_address)
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return hash_identifier(str(address.ipv4_mapped or network))


def build_recipient_key(recipient: str) -> str:
    """Ignores case, dots and a `+tag` in the local part, which often reach the same mailbox."""
    local_part, domain = recipient.lower().split("@")
    return hash_identifier(f"{local_part.partition('+')[0].replace('.', '')}@{domain}")


def hash_identifier(identifier: str) -> str:
    return salted_hmac(__name__, identifier, algorithm="sha256").hexdigest()


def check_rate_limits(client_key: str, recipient_key: str) -> None:
    """Raises `RateLimitError` for the limit that lasts longest, if any has been reached."""
    now = timezone.now()
    limits = [
        (Q(client_key=client_key), settings.SEND_LIMIT_PER_CLIENT, CLIENT_REASON),
        (Q(recipient_key=recipient_key), settings.SEND_LIMIT_PER_RECIPIENT, RECIPIENT_REASON),
        (Q(), settings.SEND_LIMIT_TOTAL, TOTAL_REASON),
    ]
    wait_seconds, reason = max(
        (calculate_wait_seconds(scope, limit, now), reason) for scope, limit, reason in limits
    )
    if wait_seconds > 0:
        raise RateLimitError(reason, wait_seconds)


def calculate_wait_seconds(scope: Q, limit: int, now: datetime) -> int:
    """Returns the time until fewer than `limit` sends in `scope` lie within the window."""
    if limit == 0:
        return int(WINDOW.total_seconds())
    recent_sends = EmailSend.objects.filter(scope, created_at__gt=now - WINDOW)
    newest_first = recent_sends.order_by("-created_at").values_list("created_at", flat=True)
    blocking_time = newest_first[limit - 1 :].first()
    if blocking_time is None:
        return 0
    return math.ceil((blocking_time + WINDOW - now).total_seconds())
