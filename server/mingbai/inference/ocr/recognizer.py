"""Text recognition of one horizontal strip, with the position of every character."""

import numpy as np
import onnx

from mingbai.inference.ocr.ctc import Character, CtcDecoder
from mingbai.inference.ocr.sessions import (
    RgbImage,
    convert_to_tensor,
    create_session,
    read_model_file,
)

# Pixels of the strip per output time step.
TIME_STEP_WIDTH = 8
MIN_INPUT_WIDTH = 32


class TextRecognizer:
    """Each call runs on the calling thread alone, so strips can be read in parallel."""

    def __init__(self) -> None:
        model = onnx.load_from_string(read_model_file("PP-OCRv6_rec_small.onnx"))
        _allow_any_input_height(model.graph)
        self._session = create_session(model.SerializeToString(), thread_count=1)
        characters = self._session.get_modelmeta().custom_metadata_map["character"]
        self._decoder = CtcDecoder(["", *characters.splitlines(), " "])

    def recognize_strip(self, strip: RgbImage) -> list[Character]:
        """Return the characters of `strip`, an image of 32 to 64 rows, from left to right."""
        width = strip.shape[1]
        padding = max(MIN_INPUT_WIDTH - width, -width % TIME_STEP_WIDTH)
        tensor = np.pad(convert_to_tensor(strip), ((0, 0), (0, 0), (0, 0), (0, padding)))
        probabilities = self._session.run(None, {"x": tensor})[0][0]
        return self._decoder.decode_steps(probabilities, TIME_STEP_WIDTH / width)


def _allow_any_input_height(graph: onnx.GraphProto) -> None:
    """Average over all feature rows, not the three that an input of 48 rows gives.

    That pooling is the only layer that depends on the height. A strip of 32 rows is read as
    accurately as one of 48, with 4/9 of the pixels.
    """
    graph.input[0].type.tensor_type.shape.dim[2].dim_param = "height"
    del graph.value_info[:]
    index, pool = next(item for item in enumerate(graph.node) if item[1].op_type == "AveragePool")
    row_mean = onnx.helper.make_node("ReduceMean", [pool.input[0]], ["row_mean"], axes=[2])
    pool.input[0] = "row_mean"
    for attribute in pool.attribute:
        if attribute.name in ("kernel_shape", "strides"):
            attribute.ints[0] = 1
    graph.node.insert(index, row_mean)
