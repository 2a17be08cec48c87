"""The entry point of `celery -A mingbai.worker worker` and `celery -A mingbai.worker beat`."""

from mingbai.auth.tasks import register_auth_tasks
from mingbai.settings import Settings
from mingbai.task_queue import create_task_queue

settings = Settings()
app = create_task_queue(settings)
register_auth_tasks(app, settings)
