import os
import struct
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import pytest

from mingbai.inference.translation_model import (
    CHINESE_TO_ENGLISH,
    ENGLISH_TO_CHINESE,
    load_translation_model,
)
from mingbai.translation.service import load_translation_service

EMBEDDING_SIZE = 16
FLOAT32_TYPE = 0x404
INT8_TYPE = 0x101
QUANTIZED_TYPE = 0x4101
NORMAL_PIECE, UNKNOWN_PIECE, CONTROL_PIECE = 1, 2, 3
REAL_MODEL_DIRECTORY = os.environ.get("MINGBAI_TEST_MODEL_DIRECTORY")

# The engine reports being destroyed on the wrong thread as an unraisable exception.
pytestmark = pytest.mark.filterwarnings("error::pytest.PytestUnraisableExceptionWarning")


def encode_vocabulary(output):
    """Return a SentencePiece model whose pieces are </s>, <unk> and `output`."""
    pieces = [("</s>", CONTROL_PIECE), ("<unk>", UNKNOWN_PIECE), (output, NORMAL_PIECE)]
    pieces += [(f"unused{index}", NORMAL_PIECE) for index in range(5)]
    messages = [
        bytes([0x0A, len(text.encode())]) + text.encode() + bytes([0x18, piece_type])
        for text, piece_type in pieces
    ]
    return b"".join(bytes([0x0A, len(message)]) + message for message in messages)


def encode_model(embedding_names):
    """Return a Marian model with no layers that decodes piece 2 and then </s> for any input.

    The bias selects piece 2 at position 0. From position 1, the sine of the positional encoding
    matches the embedding of </s>.
    """
    embeddings = np.zeros((8, EMBEDDING_SIZE), np.int8)
    embeddings[0, 0] = 10
    bias = np.array([[0, 0, 1, 0, 0, 0, 0, 0]], np.float32)
    configuration = f"dim-emb: {EMBEDDING_SIZE}\nenc-depth: 0\ndec-depth: 0\n".encode()
    multiplier = struct.pack("<f", 1)
    quantized = embeddings.tobytes() + multiplier
    items = [(name, QUANTIZED_TYPE, embeddings.shape, quantized) for name in embedding_names]
    items += [
        ("none_QuantMultA", FLOAT32_TYPE, (1, 1), multiplier),
        ("decoder_ff_logit_out_b", FLOAT32_TYPE, bias.shape, bias.tobytes()),
        ("special:model.yml", INT8_TYPE, (len(configuration),), configuration),
    ]
    return b"".join(
        [
            struct.pack("<2Q", 1, len(items)),
            *(
                struct.pack("<4Q", len(name), item_type, len(shape), len(content))
                for name, item_type, shape, content in items
            ),
            *(name.encode() for name, *_ in items),
            *(struct.pack(f"<{len(shape)}i", *shape) for _, _, shape, _ in items),
            struct.pack("<Q", 0),
            *(content for *_, content in items),
        ]
    )


def write_model_files(directory, specification, contents):
    for name, content in zip(specification.file_names, contents, strict=True):
        (directory / name).write_bytes(content)


def write_chinese_model(directory, output="tea▁hospital"):
    vocabulary = encode_vocabulary(output)
    write_model_files(
        directory, CHINESE_TO_ENGLISH, [encode_model(["Wemb"]), vocabulary, vocabulary]
    )


def write_english_model(directory):
    model = encode_model(["encoder_Wemb", "decoder_Wemb"])
    shortlist = struct.pack("<7Q", 0, 0, 8, 0, 1, 0, 0)
    contents = [model, encode_vocabulary("tea"), encode_vocabulary("茶医院"), shortlist]
    write_model_files(directory, ENGLISH_TO_CHINESE, contents)


def test_model_with_one_vocabulary_translates(tmp_path):
    write_chinese_model(tmp_path)

    model = load_translation_model(tmp_path, CHINESE_TO_ENGLISH)

    assert model.translate_sentence("你好") == "tea hospital"


def test_model_with_two_vocabularies_and_a_shortlist_translates(tmp_path):
    write_english_model(tmp_path)

    model = load_translation_model(tmp_path, ENGLISH_TO_CHINESE)

    assert model.translate_sentence("Hello") == "茶医院"


def test_model_serves_concurrent_threads(tmp_path):
    write_chinese_model(tmp_path)
    model = load_translation_model(tmp_path, CHINESE_TO_ENGLISH)

    with ThreadPoolExecutor(4) as executor:
        targets = list(executor.map(model.translate_sentence, ["你好"] * 20))

    assert targets == ["tea hospital"] * 20


def test_model_that_fails_its_self_check_is_absent(tmp_path, caplog):
    write_chinese_model(tmp_path, output="coffee")

    assert load_translation_model(tmp_path, CHINESE_TO_ENGLISH) is None
    assert "zh-en failed its self-check" in caplog.text


@pytest.mark.parametrize("file_name", ENGLISH_TO_CHINESE.file_names)
def test_model_with_a_missing_file_is_absent(tmp_path, file_name):
    write_english_model(tmp_path)
    (tmp_path / file_name).unlink()

    assert load_translation_model(tmp_path, ENGLISH_TO_CHINESE) is None


@pytest.mark.parametrize("file_index", [0, 2, 3])
def test_model_with_a_truncated_file_is_absent(tmp_path, file_index):
    write_english_model(tmp_path)
    path = tmp_path / ENGLISH_TO_CHINESE.file_names[file_index]
    path.write_bytes(path.read_bytes()[:12])

    assert load_translation_model(tmp_path, ENGLISH_TO_CHINESE) is None


def test_service_uses_and_names_the_direction_that_loaded(tmp_path):
    write_chinese_model(tmp_path)

    service = load_translation_service(tmp_path)

    assert service.model_name == "Firefox Translations (zh-en)"
    assert service.translate_text("风吹草低见牛羊", "toUser").method == "model"


@pytest.mark.skipif(not REAL_MODEL_DIRECTORY, reason="MINGBAI_TEST_MODEL_DIRECTORY is not set")
@pytest.mark.parametrize(
    ("text", "direction", "expected_word"),
    [
        ("The old bridge was rebuilt after the flood destroyed it.", "toZh", "桥"),
        ("这座古桥被洪水冲毁以后又重建了。", "toUser", "bridge"),
    ],
)
def test_real_weights_translate(text, direction, expected_word):
    service = load_translation_service(Path(REAL_MODEL_DIRECTORY))

    translation = service.translate_text(text, direction)

    assert translation.method == "model"
    assert expected_word in translation.target
