from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[..., Any]", *args: object, queue: str = "default") -> None:
    """Enqueue `task` once the current transaction commits.

    A broker failure is logged and does not fail the committed request. The caller therefore needs
    a periodic task that finds the same work again in the database.
    """
    transaction.on_commit(lambda: task.apply_async(args, queue=queue), robust=True)
