import pytest

from local_stack.processes import wait_until


@pytest.fixture(params=["stopped", "frozen"])
def redis_outage(request, stack):
    if request.param == "stopped":
        stack.redis.kill()
    else:
        stack.redis.freeze()
    yield
    stack.redis.kill()
    stack.start_redis()


@pytest.fixture
def start_celery(stack):
    def start_processes():
        stack.worker.start()
        stack.beat.start()

    yield start_processes
    stack.beat.kill()
    stack.worker.kill()


def test_accepts_a_send_during_a_redis_outage(stack, redis_outage):
    response = stack.client.post_send({"recipient": "outage@example.com"})

    assert response.status == 202


def test_health_returns_503_during_a_redis_outage(stack, redis_outage):
    response = stack.client.send_request("GET", "/health")

    assert response.status == 503
    assert response.parse_json()["error"]["message"] == "The server cannot reach its broker."


def test_delivers_a_send_whose_task_redis_lost(stack, start_celery):
    send_id = stack.client.post_send({"recipient": "lost@example.com"}).parse_json()["id"]
    stack.redis.kill()
    stack.start_redis()

    start_celery()

    wait_until(
        lambda: stack.client.get_send_status(send_id).parse_json()["status"] == "sent",
        "the status was sent",
    )
    assert stack.smtp.envelope_recipients.count("lost@example.com") == 1
