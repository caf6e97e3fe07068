from hypothesis import given
from hypothesis import strategies as st

from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import create_release, load_content
from pakadto.releases.versioning import resolve_release
from tests.support import TODAY

DATASET = ArtifactKind.DATASET
CONTENTS = st.fixed_dictionaries({"attribution": st.sampled_from("abc")})
RELEASES = st.builds(create_release, st.just(DATASET), CONTENTS, st.integers(1, 4), st.dates())


@given(CONTENTS, st.lists(RELEASES, max_size=2))
def test_phone_with_any_known_release_ends_with_the_published_content(content, known_releases):
    published = resolve_release(DATASET, content, known_releases, TODAY)
    for installed in known_releases:
        active = published if published.version > installed.version else installed
        assert load_content(active) == content


@given(CONTENTS, st.lists(RELEASES, max_size=2))
def test_resolving_is_idempotent(content, known_releases):
    published = resolve_release(DATASET, content, known_releases, TODAY)
    assert resolve_release(DATASET, content, [published, *known_releases], TODAY) is published
