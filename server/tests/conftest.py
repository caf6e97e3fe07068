"""Each test gets its own source directory, bundled dataset and database."""

import shutil
from pathlib import Path

import pytest
from hypothesis import settings
from typer.testing import CliRunner

from pakadto.cli.app import app
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import create_release
from pakadto.releases.database import open_database
from pakadto.releases.publisher import Publisher
from tests.support import BUNDLED_DATE, BUNDLED_VERSION, TODAY, compile_content

settings.register_profile("deterministic", deadline=None, derandomize=True)
settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def source_template():
    return Path(__file__).parent / "fixtures" / "source"


@pytest.fixture
def source(source_template, tmp_path):
    return shutil.copytree(source_template, tmp_path / "source")


@pytest.fixture
def bundled_content(source_template):
    return compile_content(source_template)


@pytest.fixture
def edited_content(bundled_content):
    return {**bundled_content, "attribution": "Edited."}


@pytest.fixture
def bundled_file(bundled_content, tmp_path):
    release = create_release(ArtifactKind.DATASET, bundled_content, BUNDLED_VERSION, BUNDLED_DATE)
    file = tmp_path / "bundled.json"
    file.write_bytes(release.body)
    return file


@pytest.fixture
def database_url(tmp_path):
    return f"sqlite:///{tmp_path / 'test.sqlite3'}"


@pytest.fixture
def engine(database_url):
    with open_database(database_url) as engine:
        yield engine


@pytest.fixture
def publisher(engine, bundled_file):
    return Publisher(engine, bundled_file, TODAY)


@pytest.fixture
def environment(database_url, bundled_file, monkeypatch):
    monkeypatch.setenv("PAKADTO_DATABASE_URL", database_url)
    monkeypatch.setenv("PAKADTO_BUNDLED_DATASET", str(bundled_file))


@pytest.fixture
def run_cli(environment):
    """Return a function that runs a command. An exception that escapes it fails the test."""
    return lambda *args: CliRunner().invoke(app, [str(arg) for arg in args], catch_exceptions=False)
