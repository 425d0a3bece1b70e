"""Two API processes and two workers that share only PostgreSQL, Redis and an S3 server."""

import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, replace
from typing import Any

import boto3

from dev.deployment.processes import HOST, Process, build_redis_process, find_free_ports

CDN_DOMAIN = "cdn.laqta.example"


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
    release = replace(release, environment=environment)
    s3_command = [sys.executable, "-m", "moto.server", f"--host={HOST}", f"--port={s3_port}"]
    api_processes = [release.build_api_process(port) for port in api_ports]
    with ExitStack() as stack:
        for process in [
            build_redis_process(redis_port),
            release.build_worker_process("default"),
            release.build_worker_process("video"),
            Process(s3_command, port=s3_port, env=environment),
            *api_processes,
        ]:
            stack.enter_context(process)

        s3 = boto3.resource(
            "s3",
            endpoint_url=environment["AWS_ENDPOINT_URL"],
            region_name=environment["AWS_DEFAULT_REGION"],
            aws_access_key_id=environment["AWS_ACCESS_KEY_ID"],
            aws_secret_access_key=environment["AWS_SECRET_ACCESS_KEY"],
        )
        yield Cluster(
            api_addresses=[process.address for process in api_processes],
            public_bucket=s3.create_bucket(Bucket=environment["S3_PUBLIC_BUCKET"]),
            private_bucket=s3.create_bucket(Bucket=environment["S3_PRIVATE_BUCKET"]),
        )
