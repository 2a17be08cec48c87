"""The Mingbai API."""

import os

# ONNX Runtime reads this variable on import and otherwise sends telemetry to Microsoft.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
