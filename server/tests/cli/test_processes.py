"""Behaviour that only separate operating system processes show."""

import os
import re
import shutil
import subprocess
import sys

import httpx2
import pytest

from pakadto.files import SERVER_DIRECTORY
from tests.support import replace_text

pytestmark = pytest.mark.usefixtures("environment")


def start_cli(*args, stdin=subprocess.DEVNULL):
    return subprocess.Popen(
        [sys.executable, "-m", "pakadto", *args],
        cwd=SERVER_DIRECTORY,
        stdin=stdin,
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
        processes.append(start_cli("publish", directory, "--yes"))
    output = "".join(process.communicate()[0] for process in processes)
    assert sorted(re.findall(r"Published dataset version (\d+)", output)) == ["6", "7", "8", "9"]


def test_server_logs_no_client_address():
    with start_cli("serve", "--port", "0") as server:
        try:
            httpx2.get(f"{read_base_url(server)}/health", trust_env=False).raise_for_status()
        finally:
            server.terminate()
        assert "127.0.0.1" not in server.stdout.read()


@pytest.mark.parametrize(("answer", "expected_exit_code"), [(b"y\n", 0), (b"\n", 1)])
def test_terminal_is_prompted_for_a_suspicious_change(source, answer, expected_exit_code):
    replace_text(source / "fares.csv", "15.00", "150")
    controller_fd, terminal_fd = os.openpty()
    with (
        os.fdopen(controller_fd, "wb", buffering=0) as controller,
        os.fdopen(terminal_fd) as terminal,
    ):
        controller.write(answer)
        process = start_cli("publish", source, stdin=terminal)
        output, _ = process.communicate()
    assert "Continue despite the warnings? [y/N]" in output
    assert process.returncode == expected_exit_code
