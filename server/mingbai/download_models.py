"""Downloads the missing model files: python -m mingbai.download_models."""

import gzip
import shutil
import sys
import tarfile
import tempfile
import zlib
from collections.abc import Iterable
from pathlib import Path

import pooch

from mingbai.inference.model_files import MODEL_DOWNLOADS, ModelDownload
from mingbai.settings import Settings

CHUNK_BYTES = 64 * 1024
# The requests library raises subclasses of OSError, and pooch raises ValueError for a checksum.
DOWNLOAD_ERRORS = (OSError, ValueError, EOFError, tarfile.TarError, zlib.error)


class DownloadSettings(Settings):
    download_models: bool = True


def download_missing_models(downloads: Iterable[ModelDownload], model_directory: Path) -> list[str]:
    """Try every download that has a missing file, and return a description of each failure."""
    failures = []
    for download in downloads:
        if all((model_directory / file_name).is_file() for file_name in download.file_names):
            continue
        try:
            _install_download(download, model_directory)
        except DOWNLOAD_ERRORS as error:
            # The message of a connection error is a long trace of nested exceptions.
            reason = str(error) if type(error) is ValueError else type(error).__name__
            failures.append(f"{download.file_names[0]} ({reason})")
    return failures


def _install_download(download: ModelDownload, model_directory: Path) -> None:
    """Rename the files into `model_directory` only once they are complete and verified."""
    model_directory.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(prefix=".download-", dir=model_directory) as directory_name:
        staging_directory = Path(directory_name)
        response_path = staging_directory / "response"
        fetch_url = pooch.HTTPDownloader(progressbar=True, chunk_size=CHUNK_BYTES)
        fetch_url(download.url, str(response_path), None)
        _unpack_response(download, response_path, staging_directory)
        for file_name in download.file_names:
            (staging_directory / file_name).replace(model_directory / file_name)


def _unpack_response(download: ModelDownload, response_path: Path, output_directory: Path) -> None:
    output_path = output_directory / download.file_names[0]
    match download.packaging:
        case "none":
            _verify_checksum(response_path, download.sha256)
            response_path.replace(output_path)
        case "gzip":
            with gzip.open(response_path) as source, output_path.open("wb") as output:
                shutil.copyfileobj(source, output)
            _verify_checksum(output_path, download.sha256)
        case "tar":
            _verify_checksum(response_path, download.sha256)
            _extract_files(response_path, download.file_names, output_directory)


def _extract_files(archive_path: Path, file_names: Iterable[str], output_directory: Path) -> None:
    """Extract the members whose base name is in `file_names`, without their directories."""
    with tarfile.open(archive_path) as archive:
        for member in archive:
            base_name = Path(member.name).name
            if base_name in file_names and (source := archive.extractfile(member)):
                with (output_directory / base_name).open("wb") as output:
                    shutil.copyfileobj(source, output)


def _verify_checksum(path: Path, expected_sha256: str) -> None:
    if pooch.file_hash(str(path)) != expected_sha256:
        raise ValueError("SHA-256 mismatch")


def main(downloads: Iterable[ModelDownload] = MODEL_DOWNLOADS) -> int:
    # Nothing is signed here, and only the development environment loads without a signing secret.
    settings = DownloadSettings(environment="development")
    if not settings.download_models:
        return 0
    failures = download_missing_models(downloads, settings.model_directory)
    if failures:
        print(f"Model download failed: {', '.join(failures)}.", file=sys.stderr)
    return 1 if failures else 0


if __name__ == "__main__":
    sys.exit(main())
