"""Text recognition of one horizontal strip, with the position of every character."""

import numpy as np

from mingbai.inference.ocr.ctc import Character, CtcDecoder
from mingbai.inference.ocr.graph import allow_any_input_height, quantize_dense_layers
from mingbai.inference.ocr.sessions import (
    RgbImage,
    convert_to_tensor,
    create_session,
    load_model,
)

# Pixels of the strip per output time step.
TIME_STEP_WIDTH = 8
MIN_INPUT_WIDTH = 32


class TextRecognizer:
    """Each call runs on the calling thread alone, so strips can be read in parallel."""

    def __init__(self) -> None:
        model = load_model("PP-OCRv6_rec_small.onnx")
        allow_any_input_height(model)
        quantize_dense_layers(model)
        self._session = create_session(model, thread_count=1)
        characters = self._session.get_modelmeta().custom_metadata_map["character"]
        self._decoder = CtcDecoder(["", *characters.splitlines(), " "])

    def recognize_strip(self, strip: RgbImage) -> list[Character]:
        """Return the characters of `strip`, an image of 32 to 64 rows, from left to right."""
        width = strip.shape[1]
        padding = max(MIN_INPUT_WIDTH - width, -width % TIME_STEP_WIDTH)
        tensor = np.pad(convert_to_tensor(strip), ((0, 0), (0, 0), (0, 0), (0, padding)))
        probabilities = self._session.run(None, {"x": tensor})[0][0]
        return self._decoder.decode_steps(probabilities, TIME_STEP_WIDTH / width)
