"""Tiny ONNX graphs with the inputs and metadata of SenseVoice and the Silero VAD."""

import numpy as np
import onnx
import onnx.parser

from mingbai.inference.model_files import (
    SENSE_VOICE_MODEL_FILE,
    SENSE_VOICE_TOKENS_FILE,
    VOICE_DETECTOR_FILE,
)

# The decoder drops the first four tokens of a result, which are tags.
TAGS = ["<|zh|>", "<|NEUTRAL|>", "<|Speech|>", "<|withitn|>"]
LANGUAGES = ["auto", "zh", "en", "ja", "ko", "yue"]
# More than the 504 frames of a 30 s segment.
FRAME_COUNT = 512
FEATURE_SIZE = 560

RECOGNIZER_GRAPH = """
<ir_version: 8, opset_import: ["" : 13]>
recognizer (float[N, T, 560] x, int32[N] x_length, int32[N] language, int32[N] text_norm)
    => (float[N, F, V] logits) {
    logits = Gather(logits_by_language, language)
}
"""
# Any window with a mean amplitude above 0.01 is speech.
DETECTOR_GRAPH = """
<ir_version: 8, opset_import: ["" : 13]>
detector (float[1, S] input, float[2, 1, 128] state, int64[1] sr)
    => (float[1, 1] output, float[2, 1, 128] stateN) <float gain = {50.0}> {
    amplitudes = Abs(input)
    mean_amplitude = ReduceMean(amplitudes)
    output = Mul(mean_amplitude, gain)
    stateN = Identity(state)
}
"""


def write_speech_models(model_directory, chinese_text="你好。", english_text="Hello."):
    """Write models that return the text of the requested language for every segment."""
    tokens = ["<blank>", *TAGS, chinese_text, english_text]
    logits = np.zeros((len(LANGUAGES), FRAME_COUNT, len(tokens)), dtype=np.float32)
    for language, text in (("zh", chinese_text), ("en", english_text)):
        for frame_index, token in enumerate([*TAGS, text]):
            logits[LANGUAGES.index(language), frame_index, tokens.index(token)] = 1

    recognizer = onnx.parser.parse_model(RECOGNIZER_GRAPH)
    recognizer.graph.initializer.append(onnx.numpy_helper.from_array(logits, "logits_by_language"))
    metadata = {
        "vocab_size": len(tokens),
        "lfr_window_size": 7,
        "lfr_window_shift": 6,
        "normalize_samples": 0,
        "with_itn": 14,
        "without_itn": 15,
        "neg_mean": ",".join(["0"] * FEATURE_SIZE),
        "inv_stddev": ",".join(["1"] * FEATURE_SIZE),
        **{f"lang_{language}": index for index, language in enumerate(LANGUAGES)},
    }
    onnx.helper.set_model_props(recognizer, {key: str(value) for key, value in metadata.items()})

    onnx.save(recognizer, model_directory / SENSE_VOICE_MODEL_FILE)
    onnx.save(onnx.parser.parse_model(DETECTOR_GRAPH), model_directory / VOICE_DETECTOR_FILE)
    (model_directory / SENSE_VOICE_TOKENS_FILE).write_text(
        "".join(f"{token} {index}\n" for index, token in enumerate(tokens)), encoding="utf-8"
    )
