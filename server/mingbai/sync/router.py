"""/sync/preferences and /sync/cards."""

from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool
from pydantic import AwareDatetime

from mingbai.auth.dependencies import ActiveSession
from mingbai.error_responses import BODY_ERROR_STATUSES, describe_errors
from mingbai.resources import ResourcesDependency
from mingbai.sync.schemas import CardList, Preferences

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401, 429, 503))

IsFirstSync = Annotated[
    bool,
    Query(alias="isFirstSync", description="Take the union of allergens and diets."),
]
BaseUpdatedAt = Annotated[
    AwareDatetime | None,
    Query(
        alias="baseUpdatedAt",
        description="`updatedAt` from the last sync. If both sides changed since, take the union.",
    ),
]


@router.get("/preferences")
def get_preferences(claims: ActiveSession, resources: ResourcesDependency) -> Preferences:
    """Returns the defaults, with a null `updatedAt`, if the account has saved none."""
    return resources.sync.get_preferences(claims.account_id)


@router.put("/preferences", responses=describe_errors(*BODY_ERROR_STATUSES))
async def sync_preferences(
    body: Preferences,
    claims: ActiveSession,
    resources: ResourcesDependency,
    is_first_sync: IsFirstSync = False,
    base_updated_at: BaseUpdatedAt = None,
) -> Preferences:
    """Merges the device's preferences into the account's and returns the result."""
    merged, has_changed = await run_in_threadpool(
        resources.sync.save_preferences,
        claims.account_id,
        body,
        is_first_sync=is_first_sync,
        base_updated_at=base_updated_at,
    )
    if has_changed:
        await resources.notifier.publish_change(claims, "preferences")
    return merged


@router.get("/cards")
def get_cards(claims: ActiveSession, resources: ResourcesDependency) -> CardList:
    """Returns all of the account's cards, tombstones included."""
    return CardList(cards=resources.sync.get_cards(claims.account_id))


@router.put("/cards", responses=describe_errors(*BODY_ERROR_STATUSES, 409))
async def sync_cards(
    body: CardList, claims: ActiveSession, resources: ResourcesDependency
) -> CardList:
    """Merges the device's changed cards and returns all of the account's cards."""
    cards, has_changed = await run_in_threadpool(
        resources.sync.save_cards, claims.account_id, body.cards
    )
    if has_changed:
        await resources.notifier.publish_change(claims, "cards")
    return CardList(cards=cards)
