"""Behaviour that only separate operating system processes show."""

import re
import shutil
import subprocess
import sys

import httpx2
import pytest

from pakadto.files import SERVER_DIRECTORY

pytestmark = pytest.mark.usefixtures("environment")


def start_cli(*args):
    return subprocess.Popen(
        [sys.executable, "-m", "pakadto", *args],
        cwd=SERVER_DIRECTORY,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


def read_base_url(server):
    matches = (re.search(r"http://127\.0\.0\.1:\d+", line) for line in server.stdout)
    return next(match[0] for match in matches if match)


def test_concurrent_publishers_on_a_fresh_database_get_distinct_versions(source, tmp_path):
    processes = []
    for index in range(4):
        directory = shutil.copytree(source, tmp_path / f"source-{index}")
        (directory / "attribution.txt").write_text(f"Publisher {index}")
        processes.append(start_cli("publish", directory))
    output = "".join(process.communicate()[0] for process in processes)
    assert sorted(re.findall(r"Published dataset version (\d+)", output)) == ["6", "7", "8", "9"]


def test_server_logs_no_client_address():
    with start_cli("serve", "--port", "0") as server:
        try:
            httpx2.get(f"{read_base_url(server)}/health", trust_env=False).raise_for_status()
        finally:
            server.terminate()
        assert "127.0.0.1" not in server.stdout.read()
