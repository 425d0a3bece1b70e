"""Two API processes and two workers that share only PostgreSQL, Redis and an S3 server."""

import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from typing import Any

import boto3

HOST = "127.0.0.1"
CDN_DOMAIN = "cdn.laqta.example"
QUEUE_NAMES = ["default", "video"]
TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class Cluster:
    api_addresses: list[str]
    public_bucket: Any
    private_bucket: Any


@contextmanager
def run_cluster(release):
    redis_port, s3_port, *api_ports = find_free_ports(4)
    environment = release.environment | {
        "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
        "S3_PUBLIC_BUCKET": "public",
        "S3_PRIVATE_BUCKET": "private",
        "CDN_DOMAIN": CDN_DOMAIN,
        "AWS_ENDPOINT_URL": f"http://{HOST}:{s3_port}",
        "AWS_DEFAULT_REGION": "us-east-1",
        "AWS_ACCESS_KEY_ID": "test",
        "AWS_SECRET_ACCESS_KEY": "test",
        "AWS_EC2_METADATA_DISABLED": "true",
    }
    celery_worker = [sys.executable, "-m", "celery", "--app=config", "worker", "--pool=threads"]
    uvicorn = [sys.executable, "-m", "uvicorn", "config.asgi:application", f"--host={HOST}"]
    commands = [
        ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""],
        [sys.executable, "-m", "moto.server", f"--host={HOST}", f"--port={s3_port}"],
        *([*uvicorn, f"--port={port}"] for port in api_ports),
        *([*celery_worker, f"--queues={name}", f"--hostname={name}"] for name in QUEUE_NAMES),
    ]
    with ExitStack() as stack:
        for command in commands:
            process = subprocess.Popen(command, cwd=release.directory, env=environment)
            stack.enter_context(process)
            stack.callback(process.kill)
        wait_until(lambda: all(map(is_listening, [redis_port, s3_port, *api_ports])))

        s3 = boto3.resource(
            "s3",
            endpoint_url=environment["AWS_ENDPOINT_URL"],
            region_name=environment["AWS_DEFAULT_REGION"],
            aws_access_key_id=environment["AWS_ACCESS_KEY_ID"],
            aws_secret_access_key=environment["AWS_SECRET_ACCESS_KEY"],
        )
        yield Cluster(
            api_addresses=[f"{HOST}:{port}" for port in api_ports],
            public_bucket=s3.create_bucket(Bucket=environment["S3_PUBLIC_BUCKET"]),
            private_bucket=s3.create_bucket(Bucket=environment["S3_PRIVATE_BUCKET"]),
        )


def find_free_ports(port_count):
    with ExitStack() as stack:
        servers = [stack.enter_context(socket.create_server((HOST, 0))) for _ in range(port_count)]
        return [server.getsockname()[1] for server in servers]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate stayed false for {TIMEOUT_SECONDS} s"
        time.sleep(0.1)
