"""Upload, processing and download of files."""
