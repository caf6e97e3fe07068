import pytest

from pakadto.map_pack.coverage import Coverage
from pakadto.schemas.map_pack import MapPack
from pakadto.source.compiler import compile_dataset
from tests.map_pack.support import STREET_LINE, write_layer


@pytest.fixture(scope="session")
def dataset(source_template):
    return compile_dataset(source_template)


@pytest.fixture(scope="session")
def coverage(dataset):
    return Coverage(dataset)


@pytest.fixture
def map_directory(tmp_path):
    directory = tmp_path / "map"
    directory.mkdir()
    write_layer(directory / "streets.geojson", (STREET_LINE, {"highway": "primary"}))
    return directory


@pytest.fixture
def output_file(tmp_path):
    return tmp_path / "output" / "pack.json"


@pytest.fixture
def run_build(run_cli, source_template, output_file):
    return lambda source, output=output_file: run_cli(
        "build-map", source, "--output", output, "--data", source_template
    )


@pytest.fixture
def build_pack(run_build, output_file):
    def build(source):
        result = run_build(source)
        assert result.exit_code == 0, result.output
        return MapPack.model_validate_json(output_file.read_bytes())

    return build
