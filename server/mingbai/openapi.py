"""Write server/openapi.json: `python -m mingbai.openapi [--check]`. No model is loaded."""

import argparse
import json
import sys

from mingbai.main import create_app
from mingbai.settings import SERVER_DIRECTORY, Settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    document = create_app(Settings(environment="development")).openapi()
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is out of date")
    arguments = parser.parse_args()
    document = render_openapi_document()
    if not arguments.check:
        OPENAPI_PATH.write_text(document, encoding="utf-8", newline="\n")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        sys.exit("openapi.json is out of date; run `python -m mingbai.openapi`.")


if __name__ == "__main__":
    main()
