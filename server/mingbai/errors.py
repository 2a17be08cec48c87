"""The one exception type that becomes an HTTP error response."""


class ApiError(Exception):
    """A refused request. `error` is a stable code; `detail` never contains user content."""

    def __init__(
        self, status_code: int, error: str, detail: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.error = error
        self.detail = detail
        self.retry_after_seconds = retry_after_seconds
