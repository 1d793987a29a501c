"""One-time codes that people read aloud and type on a TV."""

import secrets
import unicodedata

from kinbell.signing import compute_digest

# Excludes look-alikes such as 0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V.
CODE_ALPHABET = "ACDEFHJKMNPRTWXY3479"
BLOCK_COUNT = 3
BLOCK_LENGTH = 3


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(BLOCK_LENGTH))
        for _ in range(BLOCK_COUNT)
    )


def compute_code_digest(code: str) -> str:
    """Return a digest of `code` that ignores case, separators and full-width forms."""
    characters = unicodedata.normalize("NFKC", code).upper()
    return compute_digest("".join(c for c in characters if c.isascii() and c.isalnum()))
