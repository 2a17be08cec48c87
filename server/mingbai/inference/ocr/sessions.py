"""ONNX Runtime sessions over the weights that the rapidocr wheel ships."""

import os
from importlib.resources import files

import numpy as np
import onnx
import onnxruntime
from numpy.typing import NDArray

MODEL_NAME = "PP-OCRv6 small"

# Height x width x 3, in RGB order.
RgbImage = NDArray[np.uint8]


def count_usable_processors() -> int:
    """Return the processors that this process may run on. Only Linux can restrict them."""
    if hasattr(os, "sched_getaffinity"):
        return len(os.sched_getaffinity(0))
    return os.cpu_count() or 1


def load_model(file_name: str) -> onnx.ModelProto:
    return onnx.load_from_string((files("rapidocr") / "models" / file_name).read_bytes())


def create_session(model: onnx.ModelProto, thread_count: int) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    # Idle threads otherwise spin and take processor time from the next step.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    # A memory pattern is cached per input shape, and nearly every input has a new shape.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(
        model.SerializeToString(), options, providers=["CPUExecutionProvider"]
    )


def convert_to_tensor(image: RgbImage) -> NDArray[np.float32]:
    """Return `image` as a batch of one, with planar BGR channels from -1 to 1."""
    tensor = image.transpose(2, 0, 1)[np.newaxis, ::-1].astype(np.float32, order="C")
    tensor *= 2 / 255
    tensor -= 1
    return tensor
