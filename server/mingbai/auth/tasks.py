"""Background tasks. The worker creates the code, so no code passes through the broker."""

from datetime import timedelta

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import sessionmaker

from mingbai.auth.code_email import DeliveryError, deliver_code
from mingbai.auth.service import AuthService
from mingbai.database import create_database_engine
from mingbai.settings import Settings

SEND_CODE_TASK = "auth.send_code"
DELETE_EXPIRED_ROWS_TASK = "auth.delete_expired_rows"
MAX_RETRY_DELAY_SECONDS = 30


def enqueue_code_email(task_queue: Celery, settings: Settings, email: str) -> None:
    """Raise kombu's OperationalError at once if the broker is unreachable."""
    with task_queue.connection_for_write(transport_options={"max_retries": 0}) as connection:
        task_queue.send_task(
            SEND_CODE_TASK,
            args=[email],
            argsrepr="(email)",
            connection=connection,
            expires=timedelta(minutes=settings.code_minutes).total_seconds(),
            retry=False,
        )


def register_auth_tasks(task_queue: Celery, settings: Settings) -> None:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    auth = AuthService(settings, sessionmaker(engine))

    def send_code(email: str) -> None:
        deliver_code(auth, email)

    def delete_expired_rows() -> None:
        auth.delete_expired_rows()

    # Retries end when the task expires, `code_minutes` after the request.
    task_queue.task(
        send_code,
        name=SEND_CODE_TASK,
        shared=False,
        autoretry_for=(DeliveryError, OperationalError),
        max_retries=None,
        retry_backoff=True,
        retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
    )
    task_queue.task(delete_expired_rows, name=DELETE_EXPIRED_ROWS_TASK, shared=False)
    task_queue.conf.beat_schedule = {
        DELETE_EXPIRED_ROWS_TASK: {"task": DELETE_EXPIRED_ROWS_TASK, "schedule": crontab(minute=0)}
    }
