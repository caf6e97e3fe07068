"""Configuration from PAKADTO_* environment variables."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from pakadto.files import SERVER_DIRECTORY


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PAKADTO_", env_ignore_empty=True)

    database_url: str = f"sqlite:///{SERVER_DIRECTORY / 'pakadto.sqlite3'}"
    bundled_dataset: Path = SERVER_DIRECTORY.parent / "assets" / "data" / "dataset.json"
    """The dataset file that ships in the app. New content gets a version above this file's."""
