import shutil

from pakadto.files import SERVER_DIRECTORY
from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.publisher import Publisher
from pakadto.settings import Settings
from pakadto.source.compiler import compile_dataset
from tests.support import TODAY, compile_content


def test_fresh_database_stores_the_bytes_that_the_app_bundles(engine):
    bundled_file = Settings().bundled_dataset
    content = compile_content(SERVER_DIRECTORY / "data")
    publication = Publisher(engine, bundled_file, TODAY).publish_release(
        ArtifactKind.DATASET, content
    )
    assert publication.changes == [], "run `npm run generate`"
    assert publication.release.body == bundled_file.read_bytes()


def test_example_fares_apply_to_the_shipped_routes(tmp_path):
    source = shutil.copytree(SERVER_DIRECTORY / "data", tmp_path / "data")
    shutil.copy(SERVER_DIRECTORY / "examples/fares-2026-09-28.csv", source / "fares.csv")
    base_fares = {rule.id: rule.base_fare for rule in compile_dataset(source).fare_rules}
    assert (base_fares["city-traditional"], base_fares["city-modern"]) == (14, 17)
