from kinbell.errors import ApiError


class UnsupportedFileError(ApiError):
    def __init__(self, expected_content: str) -> None:
        message = f"The file does not contain {expected_content} in a supported format."
        super().__init__("unsupported_file", message, 415)


class FileTooLargeError(ApiError):
    def __init__(self, limit: str) -> None:
        super().__init__("file_too_large", f"The file exceeds the limit of {limit}.", 413)
