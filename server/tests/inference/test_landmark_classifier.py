import flatbuffers
import numpy as np
import pytest
from ai_edge_litert import schema_py_generated as schema

from mingbai.inference.landmark_classifier import load_landmark_classifier
from mingbai.inference.model_files import LANDMARK_LABEL_MAP_FILE, LANDMARK_MODEL_FILE

LABEL_MAP = 'id,name\n2,Summer Palace\n0,Summer Palace\n1,"Bell Tower, Xi\'an"\n'


def create_object(object_type, **attributes):
    instance = object_type()
    vars(instance).update(attributes)
    return instance


def build_model(is_output_quantized):
    """Return a TFLite model whose three scores are the means of the R, G and B channels."""
    quantization = create_object(schema.QuantizationParametersT, scale=[1 / 255], zeroPoint=[0])
    quantized = {"type": schema.TensorType.UINT8, "quantization": quantization}
    tensors = [
        create_object(schema.TensorT, shape=[1, 321, 321, 3], **quantized),
        create_object(schema.TensorT, shape=[2], type=schema.TensorType.INT32, buffer=1),
        create_object(schema.TensorT, shape=[1, 3], **quantized),
        create_object(schema.TensorT, shape=[1, 3], type=schema.TensorType.FLOAT32),
    ]
    operators = [
        create_object(schema.OperatorT, opcodeIndex=0, inputs=[0, 1], outputs=[2]),
        create_object(schema.OperatorT, opcodeIndex=1, inputs=[2], outputs=[3]),
    ]
    outputs = [2] if is_output_quantized else [3]
    axes = np.array([1, 2], dtype=np.int32).view(np.uint8)
    model = create_object(
        schema.ModelT,
        version=3,
        buffers=[schema.BufferT(), create_object(schema.BufferT, data=axes)],
        operatorCodes=[
            create_object(schema.OperatorCodeT, builtinCode=code, deprecatedBuiltinCode=code)
            for code in (schema.BuiltinOperator.MEAN, schema.BuiltinOperator.DEQUANTIZE)
        ],
        subgraphs=[
            create_object(
                schema.SubGraphT, tensors=tensors, operators=operators, inputs=[0], outputs=outputs
            )
        ],
    )
    builder = flatbuffers.Builder()
    builder.Finish(model.Pack(builder), file_identifier=b"TFL3")
    return bytes(builder.Output())


def write_classifier(model_directory, is_output_quantized=False):
    (model_directory / LANDMARK_MODEL_FILE).write_bytes(build_model(is_output_quantized))
    (model_directory / LANDMARK_LABEL_MAP_FILE).write_text(LABEL_MAP, encoding="utf-8")


@pytest.mark.parametrize("is_output_quantized", [False, True])
def test_each_name_gets_the_maximum_of_its_scores(tmp_path, is_output_quantized):
    write_classifier(tmp_path, is_output_quantized)
    image = np.full((600, 900, 3), (51, 102, 204), dtype=np.uint8)

    labels = load_landmark_classifier(tmp_path).classify_image(image)

    assert [label.name for label in labels] == ["Summer Palace", "Bell Tower, Xi'an"]
    assert [label.score for label in labels] == pytest.approx([0.8, 0.4], abs=0.01)


def test_absent_model_gives_no_classifier(tmp_path):
    assert load_landmark_classifier(tmp_path) is None


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        (LANDMARK_MODEL_FILE, "<html>Sign in</html>"),
        (LANDMARK_LABEL_MAP_FILE, "<html>\nSign in</html>"),
        (LANDMARK_LABEL_MAP_FILE, "id,name\n0,Summer Palace\n"),
    ],
    ids=["corrupt_model", "corrupt_label_map", "truncated_label_map"],
)
def test_invalid_file_is_logged_and_gives_no_classifier(tmp_path, caplog, file_name, content):
    write_classifier(tmp_path)
    (tmp_path / file_name).write_text(content, encoding="utf-8")

    assert load_landmark_classifier(tmp_path) is None
    assert "landmark classifier" in caplog.text
