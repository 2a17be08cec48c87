"""POST /scan."""

from functools import partial
from typing import Annotated, Self

from fastapi import APIRouter, File, Request, UploadFile
from pydantic import BaseModel, Field, Json, model_validator

from mingbai.auth.dependencies import AnyToken
from mingbai.error_responses import BODY_ERROR_STATUSES, describe_errors
from mingbai.errors import ApiError
from mingbai.resources import ResourcesDependency
from mingbai.scan.context import Position
from mingbai.scan.schemas import ScanMode, ScanPreferences, ScanResponse

router = APIRouter(tags=["scan"])


class ScanForm(BaseModel):
    image: list[UploadFile] = Field(
        min_length=1, description="JPEG, PNG or WebP tiles of one image, from top to bottom."
    )
    mode: ScanMode = "auto"
    preferences: Json[ScanPreferences] | None = None
    latitude: float | None = Field(default=None, ge=-90, le=90)
    longitude: float | None = Field(default=None, ge=-180, le=180)

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.latitude is None) != (self.longitude is None):
            raise ValueError("latitude and longitude must be sent together")
        return self

    @property
    def position(self) -> Position | None:
        if self.latitude is None or self.longitude is None:
            return None
        return Position(self.latitude, self.longitude)


@router.post("/scan", responses=describe_errors(*BODY_ERROR_STATUSES, 401, 415, 429, 503))
async def scan_image(
    form: Annotated[ScanForm, File()],
    claims: AnyToken,
    request: Request,
    resources: ResourcesDependency,
) -> ScanResponse:
    """Reads and explains a photo or a screenshot. Nothing from the request is stored."""
    await resources.rate_limits.count_if_available("scan", str(claims.token_id))
    max_tile_count = resources.settings.max_image_tiles
    if len(form.image) > max_tile_count:
        detail = f"image has {len(form.image)} tiles; the limit is {max_tile_count}."
        raise ApiError(413, "too_many_tiles", detail)
    job = partial(
        resources.models.scan.scan_images,
        [await tile.read() for tile in form.image],
        form.mode,
        form.preferences or ScanPreferences(),
        form.position,
    )
    return await resources.scan_executor.run_job(job, request.receive)
