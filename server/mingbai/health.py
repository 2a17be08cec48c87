"""GET /health."""

from typing import Literal

from fastapi import APIRouter

from mingbai.resources import ResourcesDependency
from mingbai.schemas import CamelModel

router = APIRouter(tags=["health"])


class ModelNames(CamelModel):
    """The name of each loaded model, or null if it is absent."""

    ocr: str | None
    speech_en: str | None
    speech_zh: str | None
    translation: str | None
    landmark: str | None


class Health(CamelModel):
    status: Literal["ok"] = "ok"
    models: ModelNames


@router.get("/health")
async def get_health(resources: ResourcesDependency) -> Health:
    """Answers once the models are loaded, whether or not PostgreSQL and Redis are reachable."""
    models = resources.models
    return Health(
        models=ModelNames(
            ocr=models.scan.ocr_model_name,
            speech_en=models.speech.english_model_name,
            speech_zh=models.speech.chinese_model_name,
            translation=models.translation.model_name,
            landmark=models.scan.landmark_model_name,
        )
    )
