class InvalidValueError(ValueError):
    """One cell or image is invalid. The caller adds the file, row and column to the message."""


class CollectionError(Exception):
    """A publish or an export was refused. Each message names a location and a cause."""

    def __init__(self, *messages: str) -> None:
        super().__init__("\n".join(messages))
        self.messages = list(messages)
