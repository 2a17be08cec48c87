"""/auth and /account."""

from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool

from mingbai.auth.dependencies import AccountToken, ActiveSession, get_token_claims
from mingbai.auth.schemas import CodeRequest, CodeVerification, InstallationToken, SignInResult
from mingbai.auth.tasks import enqueue_code_email
from mingbai.auth.tokens import create_anonymous_token
from mingbai.error_responses import BODY_ERROR_STATUSES, describe_errors
from mingbai.rate_limits import get_client_address
from mingbai.resources import ResourcesDependency

router = APIRouter(tags=["auth"], responses=describe_errors(429))


async def limit_sign_in_requests(request: Request, resources: ResourcesDependency) -> None:
    """Unlike the other limits, this one refuses the request while Redis is unavailable."""
    await resources.rate_limits.count_request("sign_in", get_client_address(request))


SIGN_IN_DEPENDENCIES = [Depends(get_token_claims), Depends(limit_sign_in_requests)]
SIGN_IN_ERRORS = describe_errors(*BODY_ERROR_STATUSES, 401, 503)


@router.post("/auth/installation")
async def create_installation_token(
    request: Request, resources: ResourcesDependency
) -> InstallationToken:
    """Returns the anonymous token that authorizes scans, translations and sign-in."""
    await resources.rate_limits.count_if_available("installation", get_client_address(request))
    return InstallationToken(token=create_anonymous_token(resources.settings))


@router.post(
    "/auth/request",
    status_code=202,
    response_class=Response,
    dependencies=SIGN_IN_DEPENDENCIES,
    responses=SIGN_IN_ERRORS,
)
async def request_code(body: CodeRequest, resources: ResourcesDependency) -> None:
    """Emails a sign-in code. The response is the same for known and unknown addresses."""
    await run_in_threadpool(resources.auth.check_database)
    await resources.rate_limits.count_request("code", body.email)
    await run_in_threadpool(
        enqueue_code_email, resources.task_queue, resources.settings, body.email
    )


@router.post("/auth/verify", dependencies=SIGN_IN_DEPENDENCIES, responses=SIGN_IN_ERRORS)
def verify_code(body: CodeVerification, resources: ResourcesDependency) -> SignInResult:
    """Exchanges a code for an account token. The first sign-in creates the account."""
    return resources.auth.sign_in(body.email, body.code)


@router.post("/auth/sign-out", status_code=204, responses=describe_errors(401, 503))
async def sign_out(claims: AccountToken, resources: ResourcesDependency) -> None:
    """Revokes the token. Repeating the request succeeds."""
    await run_in_threadpool(resources.auth.revoke_session, claims.token_id)
    await resources.notifier.publish_change(claims, "sessions")


@router.delete("/account", status_code=204, responses=describe_errors(401, 503))
async def delete_account(claims: ActiveSession, resources: ResourcesDependency) -> None:
    """Deletes the account with its preferences, cards, codes and sessions."""
    await run_in_threadpool(resources.auth.delete_account, claims.account_id)
    await resources.notifier.publish_change(claims, "sessions")
