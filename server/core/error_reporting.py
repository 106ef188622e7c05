def configure_sentry(dsn: str) -> None: ...


import logging


class RedactingFormatter(logging.Formatter): ...
