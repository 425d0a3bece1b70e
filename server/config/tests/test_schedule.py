from config.celery import app


def test_every_scheduled_task_is_registered(settings):
    app.autodiscover_tasks(force=True)

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(app.tasks)
