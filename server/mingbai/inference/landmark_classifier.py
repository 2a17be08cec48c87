"""Image classification with Google's landmarks_classifier_asia_V1."""

# LiteRT is marked as typed, but its interpreter has no annotations.
# mypy: allow-untyped-calls

import csv
import logging
import threading
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from ai_edge_litert.interpreter import Interpreter
from numpy.typing import NDArray
from PIL import Image

from mingbai.inference.model_files import LANDMARK_LABEL_MAP_FILE, LANDMARK_MODEL_FILE

logger = logging.getLogger(__name__)

MAX_LABEL_COUNT = 5


@dataclass(frozen=True)
class ImageLabel:
    name: str
    score: float


class LandmarkClassifier:
    model_name = "landmarks-classifier-asia-v1"

    def __init__(self, model_directory: Path) -> None:
        self._interpreter = Interpreter(model_path=str(model_directory / LANDMARK_MODEL_FILE))
        self._interpreter.allocate_tensors()
        self._input = self._interpreter.get_input_details()[0]
        self._output = self._interpreter.get_output_details()[0]
        self._lock = threading.Lock()

        with (model_directory / LANDMARK_LABEL_MAP_FILE).open(encoding="utf-8", newline="") as file:
            names_by_index = {int(row["id"]): row["name"] for row in csv.DictReader(file)}
        # Several output indexes share one name.
        self._names, self._name_indexes = np.unique(
            np.array([names_by_index[index] for index in range(self._output["shape"][-1])], object),
            return_inverse=True,
        )

    def classify_image(self, image: NDArray[np.uint8]) -> list[ImageLabel]:
        """Return the best labels of an RGB `image`, by descending score. Thread-safe."""
        scores = np.full(len(self._names), -np.inf, dtype=np.float32)
        np.maximum.at(scores, self._name_indexes, self._compute_scores(image))
        best_indexes = np.argsort(-scores)[:MAX_LABEL_COUNT]
        return [ImageLabel(self._names[index], float(scores[index])) for index in best_indexes]

    def _compute_scores(self, image: NDArray[np.uint8]) -> NDArray[np.float32]:
        _, height, width, _ = self._input["shape"]
        resized_image = Image.fromarray(image).resize((width, height), Image.Resampling.BILINEAR)
        with self._lock:
            self._interpreter.set_tensor(self._input["index"], np.asarray(resized_image)[None])
            self._interpreter.invoke()
            output = self._interpreter.get_tensor(self._output["index"])[0]
        # A scale of 0 marks a tensor that is not quantized.
        scale, zero_point = self._output["quantization"]
        return np.asarray((output.astype(np.float32) - zero_point) * (scale or 1), np.float32)


def load_landmark_classifier(model_directory: Path) -> LandmarkClassifier | None:
    """Return the classifier, or None if its files are absent or do not run."""
    if not (model_directory / LANDMARK_MODEL_FILE).is_file():
        return None
    try:
        classifier = LandmarkClassifier(model_directory)
        classifier.classify_image(np.zeros((1, 1, 3), dtype=np.uint8))
    except (KeyError, OSError, RuntimeError, ValueError) as error:
        logger.error("The landmark classifier in %s failed to load: %r", model_directory, error)
        return None
    return classifier
