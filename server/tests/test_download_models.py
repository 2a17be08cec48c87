import gzip
import hashlib
import io
import tarfile
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest

from mingbai.download_models import main
from mingbai.inference.model_files import MODEL_DOWNLOADS, ModelDownload
from mingbai.inference.sense_voice import REQUIRED_FILES

WEIGHTS = b"weights" * 1000


def create_archive(contents_by_name):
    output = io.BytesIO()
    with tarfile.open(fileobj=output, mode="w:bz2") as archive:
        for name, content in contents_by_name.items():
            member = tarfile.TarInfo(name)
            member.size = len(content)
            archive.addfile(member, io.BytesIO(content))
    return output.getvalue()


ARCHIVE = create_archive({"v1/model.bin": WEIGHTS, "v1/tokens.txt": b"a 0", "v1/README": b"text"})
BODIES_BY_PATH = {
    "/plain": WEIGHTS,
    "/gzip": gzip.compress(WEIGHTS),
    "/tar": ARCHIVE,
    "/interrupted": WEIGHTS,
    "/truncated_gzip": gzip.compress(WEIGHTS)[:-10],
}


class FileHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        body = BODIES_BY_PATH.get(self.path, b"")
        self.send_response(200 if body else 404)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body[:100] if self.path == "/interrupted" else body)

    def log_message(self, *arguments):
        """Keep the request log out of the captured stderr."""


@pytest.fixture
def server():
    with HTTPServer(("127.0.0.1", 0), FileHandler) as http_server:
        http_server.requested_paths = []
        threading.Thread(target=http_server.serve_forever, args=(0.01,)).start()
        yield http_server
        http_server.shutdown()


@pytest.fixture
def define_download(server):
    def define(path, packaging="none", hashed_content=WEIGHTS, file_names=("model.bin",)):
        url = f"http://127.0.0.1:{server.server_port}{path}"
        return ModelDownload(url, hashlib.sha256(hashed_content).hexdigest(), file_names, packaging)

    return define


@pytest.fixture(autouse=True)
def model_directory(tmp_path, monkeypatch):
    """The directory of a production environment that has no signing secret."""
    directory = tmp_path / "models"
    monkeypatch.setenv("MINGBAI_MODEL_DIRECTORY", str(directory))
    monkeypatch.setenv("MINGBAI_DOWNLOAD_MODELS", "true")
    monkeypatch.setenv("MINGBAI_ENVIRONMENT", "production")
    monkeypatch.delenv("MINGBAI_SIGNING_SECRET", raising=False)
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    return directory


def read_files(directory):
    return {path.name: path.read_bytes() for path in directory.iterdir()}


@pytest.mark.parametrize(("path", "packaging"), [("/plain", "none"), ("/gzip", "gzip")])
def test_file_is_installed_with_progress(define_download, model_directory, capsys, path, packaging):
    assert main([define_download(path, packaging)]) == 0
    assert read_files(model_directory) == {"model.bin": WEIGHTS}
    assert "100%" in capsys.readouterr().err


def test_only_the_listed_members_of_an_archive_are_installed(define_download, model_directory):
    assert main([define_download("/tar", "tar", ARCHIVE, ("model.bin", "tokens.txt"))]) == 0
    assert read_files(model_directory) == {"model.bin": WEIGHTS, "tokens.txt": b"a 0"}


def test_only_missing_files_are_requested(define_download, model_directory, server):
    downloads = [define_download("/plain"), define_download("/gzip", "gzip", file_names=("b.bin",))]
    main(downloads)
    (model_directory / "b.bin").unlink()

    main(downloads)

    assert server.requested_paths == ["/plain", "/gzip", "/gzip"]


def test_disabled_download_does_nothing(define_download, model_directory, server, monkeypatch):
    monkeypatch.setenv("MINGBAI_DOWNLOAD_MODELS", "false")

    assert main([define_download("/plain")]) == 0
    assert server.requested_paths == []
    assert not model_directory.exists()


@pytest.mark.parametrize(
    "arguments",
    [
        ("/plain", "none", b"other weights"),
        ("/gzip", "gzip", b"other weights"),
        ("/tar", "tar", b"other archive"),
        ("/tar", "tar", ARCHIVE, ("absent.bin",)),
        ("/interrupted",),
        ("/truncated_gzip", "gzip"),
        ("/absent",),
    ],
)
def test_failed_download_leaves_no_file(define_download, model_directory, arguments):
    assert main([define_download(*arguments)]) == 1
    assert read_files(model_directory) == {}


def test_failures_share_one_line(define_download, capsys):
    main([define_download("/absent"), define_download("/absent", file_names=("b.bin",))])

    expected_line = "Model download failed: model.bin (HTTPError), b.bin (HTTPError).\n"
    assert capsys.readouterr().err == expected_line


def test_failure_does_not_stop_the_next_download(define_download, model_directory):
    main([define_download("/absent", file_names=("b.bin",)), define_download("/plain")])

    assert read_files(model_directory) == {"model.bin": WEIGHTS}


def test_downloads_provide_each_file_once_including_those_of_sense_voice():
    file_names = [file_name for download in MODEL_DOWNLOADS for file_name in download.file_names]

    assert len(file_names) == len(set(file_names))
    assert set(REQUIRED_FILES) <= set(file_names)
