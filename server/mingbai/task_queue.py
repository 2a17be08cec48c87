"""The Celery configuration that the API and the worker share."""

from celery import Celery

from mingbai.redis_connection import REDIS_TIMEOUT_SECONDS
from mingbai.settings import Settings

# The broker redelivers the tasks of a killed worker after this delay.
VISIBILITY_TIMEOUT_SECONDS = 120


def create_task_queue(settings: Settings) -> Celery:
    task_queue = Celery("mingbai", broker=settings.redis_url, set_as_current=False)
    task_queue.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
        },
        task_acks_late=True,
        task_ignore_result=True,
        task_reject_on_worker_lost=True,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_enable_remote_control=False,
    )
    return task_queue
