import numpy as np
import pytest

from mingbai.inference.ocr.graph import allow_any_input_height, quantize_dense_layers
from mingbai.inference.ocr.sessions import convert_to_tensor, create_session, load_model
from tests.support.rendering import render_texts

STRIP = convert_to_tensor(np.asarray(render_texts((240, 48), [(4, 23, "宫保鸡丁 28元")])))


@pytest.fixture
def model():
    return load_model("PP-OCRv6_rec_small.onnx")


def run_model(model):
    return create_session(model, thread_count=1).run(None, {"x": STRIP})[0][0]


def test_height_edit_keeps_the_output_at_the_original_height(model):
    expected = run_model(model)
    allow_any_input_height(model)
    np.testing.assert_allclose(run_model(model), expected, atol=1e-4)


def test_quantization_replaces_most_of_the_weights(model):
    original_size = model.ByteSize()
    quantize_dense_layers(model)
    assert model.ByteSize() < 0.4 * original_size


def test_quantization_keeps_the_certain_classes(model):
    expected = run_model(model)
    is_certain = expected.max(axis=1) > 0.95
    quantize_dense_layers(model)
    actual = run_model(model)
    assert (
        actual.argmax(axis=1)[is_certain].tolist() == expected.argmax(axis=1)[is_certain].tolist()
    )
