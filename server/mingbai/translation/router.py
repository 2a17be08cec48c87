"""POST /translate/text and /translate/voice."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, File, Request, UploadFile
from pydantic import BaseModel, Field

from mingbai.auth.dependencies import AnyToken
from mingbai.error_responses import BODY_ERROR_STATUSES, describe_errors
from mingbai.errors import ApiError
from mingbai.model_services import ModelServices
from mingbai.resources import ResourcesDependency
from mingbai.translation.schemas import Direction, TextTranslationRequest, Translation
from mingbai.validation import check_text

router = APIRouter(
    prefix="/translate",
    tags=["translation"],
    responses=describe_errors(*BODY_ERROR_STATUSES, 401, 429, 503),
)

NO_SPEECH_TRANSLATION = Translation(source="", target="", pinyin="", method="phrasebook")


class VoiceForm(BaseModel):
    audio: UploadFile = Field(description="An m4a, WebM or WAV clip of 0.5 to 60 seconds.")
    direction: Direction


@router.post("/text")
async def translate_text(
    body: TextTranslationRequest, claims: AnyToken, request: Request, resources: ResourcesDependency
) -> Translation:
    """Translates typed text, of at most 500 characters by default."""
    await resources.rate_limits.count_if_available("text", str(claims.token_id))
    text = body.text.strip()
    if not text:
        raise ApiError(422, "empty_text", "text contains only whitespace.")
    check_text("text", text, resources.settings.max_text_characters)
    job = partial(resources.models.translation.translate_text, text, body.direction)
    return await resources.text_executor.run_job(job, request.receive)


@router.post("/voice", responses=describe_errors(415))
async def translate_voice(
    form: Annotated[VoiceForm, File()],
    claims: AnyToken,
    request: Request,
    resources: ResourcesDependency,
) -> Translation:
    """Transcribes and translates a clip. Without speech, `source` and `target` are empty."""
    await resources.rate_limits.count_if_available("clip", str(claims.token_id))
    job = partial(_translate_clip, resources.models, await form.audio.read(), form.direction)
    return await resources.voice_executor.run_job(job, request.receive)


def _translate_clip(models: ModelServices, audio: bytes, direction: Direction) -> Translation:
    transcript = models.speech.transcribe_clip(audio, direction)
    if not transcript:
        return NO_SPEECH_TRANSLATION
    return models.translation.translate_text(transcript, direction)
