import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from mingbai.settings import DEVELOPMENT_SIGNING_SECRET, SERVER_DIRECTORY, Settings

# Prints the value of ORT_DISABLE_TELEMETRY at the moment that ONNX Runtime is imported.
TELEMETRY_SCRIPT = """
import os, sys

class ImportObserver:
    def find_spec(self, name, path, target=None):
        if name == "onnxruntime":
            print(os.environ.get("ORT_DISABLE_TELEMETRY"))
            sys.exit()

sys.meta_path.insert(0, ImportObserver())
import mingbai.scan.service
"""
RUNTIME_MODULES = {"onnxruntime", "sherpa_onnx", "moonshine_voice", "fxtranslate", "ai_edge_litert"}


def run_python(script, **variables):
    return subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, env=os.environ | variables, text=True
    )


def test_telemetry_is_disabled_before_the_runtime_is_imported():
    assert run_python(TELEMETRY_SCRIPT, ORT_DISABLE_TELEMETRY="0").strip() == "1"


def test_openapi_command_imports_no_model_runtime():
    modules = run_python("import sys, mingbai.openapi; print(*sys.modules)").split()

    assert "mingbai.main" in modules
    assert RUNTIME_MODULES.isdisjoint(modules)


@pytest.fixture
def empty_environment(monkeypatch):
    for name in [name for name in os.environ if name.startswith("MINGBAI_")]:
        monkeypatch.delenv(name)
    return monkeypatch


@pytest.mark.parametrize("secret", ["", "changeme", DEVELOPMENT_SIGNING_SECRET])
def test_default_environment_refuses_a_weak_secret(empty_environment, secret):
    empty_environment.setenv("MINGBAI_SIGNING_SECRET", secret)

    with pytest.raises(ValidationError, match="MINGBAI_SIGNING_SECRET"):
        Settings(_env_file=None)


def test_development_needs_no_secret(empty_environment):
    empty_environment.setenv("MINGBAI_ENVIRONMENT", "development")

    assert Settings(_env_file=None).is_development


def test_example_file_states_every_default(empty_environment, tmp_path):
    lines = (SERVER_DIRECTORY / ".env.example").read_text(encoding="utf-8").splitlines()
    assignments = [line.removeprefix("# ") for line in lines if line.split("=")[0].isupper()]
    (tmp_path / ".env").write_text("\n".join(assignments), encoding="utf-8")
    for name in ("DATABASE_URL", "REDIS_URL"):
        empty_environment.delenv(name, raising=False)
    secret = "s" * 32

    example = Settings(_env_file=tmp_path / ".env", signing_secret=secret)

    assert len(assignments) == len(Settings.model_fields)
    assert example == Settings(_env_file=None, signing_secret=secret, smtp_tls=True)


@pytest.mark.parametrize(
    ("environment", "expected_origin"), [("development", "*"), ("production", None)]
)
def test_only_development_allows_cross_origin_requests(start_api, environment, expected_origin):
    headers = {"Origin": "http://localhost:8081", "Access-Control-Request-Method": "PUT"}

    response = start_api(environment=environment).client.options("/sync/cards", headers=headers)

    assert response.headers.get("Access-Control-Allow-Origin") == expected_origin


def test_health_names_the_loaded_models(api):
    assert api.client.get("/health").json() == {
        "status": "ok",
        "models": {
            "ocr": "stub-ocr",
            "speechEn": "stub-speech",
            "speechZh": None,
            "translation": None,
            "landmark": None,
        },
    }
