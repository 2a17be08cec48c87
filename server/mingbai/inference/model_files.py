"""Names, sources and checksums of the files in the model directory."""

from dataclasses import dataclass
from typing import Literal

SENSE_VOICE_MODEL_FILE = "model.int8.onnx"
SENSE_VOICE_TOKENS_FILE = "tokens.txt"
VOICE_DETECTOR_FILE = "silero_vad.onnx"

ZH_EN_MODEL_FILE = "model.zhen.intgemm.alphas.bin"
ZH_EN_VOCABULARY_FILE = "vocab.zhen.spm"
EN_ZH_MODEL_FILE = "model.enzh.intgemm.alphas.bin"
EN_ZH_SOURCE_VOCABULARY_FILE = "srcvocab.enzh.spm"
EN_ZH_TARGET_VOCABULARY_FILE = "trgvocab.enzh.spm"
EN_ZH_SHORTLIST_FILE = "lex.50.50.enzh.s2t.bin"

# No checksum is published for these two files, so the operator installs them; see docs/models.md.
LANDMARK_MODEL_FILE = "landmarks_classifier_asia_V1.tflite"
LANDMARK_LABEL_MAP_FILE = "landmarks_classifier_asia_V1_label_map.csv"

_SPEECH_URL = "https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models/"
_TRANSLATION_URL = (
    "https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/models/"
)
_ZH_EN_URL = _TRANSLATION_URL + "zh-en/cjk_icu_base_LQeOIbF7Sbq3XA8lsRPotw/exported/"
_EN_ZH_URL = _TRANSLATION_URL + "en-zh/llmaat_finetune10M_qe8_f2_ByQcSxGXQRqGi-UTxYE43g/exported/"


@dataclass(frozen=True)
class ModelDownload:
    """One URL and the `file_names` that it adds to the model directory."""

    url: str
    # Of the decompressed file if `packaging` is "gzip", otherwise of the response body.
    sha256: str
    file_names: tuple[str, ...]
    packaging: Literal["none", "gzip", "tar"] = "none"


def _define_gzip_download(base_url: str, file_name: str, sha256: str) -> ModelDownload:
    return ModelDownload(f"{base_url}{file_name}.gz", sha256, (file_name,), "gzip")


MODEL_DOWNLOADS = (
    ModelDownload(
        _SPEECH_URL + VOICE_DETECTOR_FILE,
        "9e2449e1087496d8d4caba907f23e0bd3f78d91fa552479bb9c23ac09cbb1fd6",
        (VOICE_DETECTOR_FILE,),
    ),
    ModelDownload(
        _SPEECH_URL + "sherpa-onnx-sense-voice-zh-en-ja-ko-yue-int8-2024-07-17.tar.bz2",
        "7d1efa2138a65b0b488df37f8b89e3d91a60676e416f515b952358d83dfd347e",
        (SENSE_VOICE_MODEL_FILE, SENSE_VOICE_TOKENS_FILE),
        "tar",
    ),
    _define_gzip_download(
        _ZH_EN_URL,
        ZH_EN_MODEL_FILE,
        "3535442962ec8f4a553cc19b206befcac689ee9cddaea44fa91e21527fc30ac2",
    ),
    _define_gzip_download(
        _ZH_EN_URL,
        ZH_EN_VOCABULARY_FILE,
        "dff594318ab7d8b7b60b844ab98ebe6b932ae8045fab15235404c787715965b3",
    ),
    _define_gzip_download(
        _EN_ZH_URL,
        EN_ZH_MODEL_FILE,
        "4e5accc141373565ddc8fa1565bceaa8d0c3482a82cab8131c719ebcc6c2157c",
    ),
    _define_gzip_download(
        _EN_ZH_URL,
        EN_ZH_SOURCE_VOCABULARY_FILE,
        "bd9b65504acc6d9726dd281f7defc2adb7c2c22d0688fe2f84697de25197c8c5",
    ),
    _define_gzip_download(
        _EN_ZH_URL,
        EN_ZH_TARGET_VOCABULARY_FILE,
        "aded6993c36e440284d11cec3f6b8aef9c0e43188a772d80be342a713adf223d",
    ),
    _define_gzip_download(
        _EN_ZH_URL,
        EN_ZH_SHORTLIST_FILE,
        "8575d8daa10e2dbff316dcdf8e1ce475357bcc2c92bdc63b736a2d5add22f681",
    ),
)
