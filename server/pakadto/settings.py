"""Configuration from PAKADTO_* environment variables, and the current date."""

from datetime import date, datetime, timedelta, timezone
from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from pakadto.files import SERVER_DIRECTORY

MANILA_TIME_ZONE = timezone(timedelta(hours=8))


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PAKADTO_", env_ignore_empty=True)

    database_url: str = f"sqlite:///{SERVER_DIRECTORY / 'pakadto.sqlite3'}"
    bundled_dataset: Path = SERVER_DIRECTORY.parent / "assets" / "data" / "dataset.json"
    """The dataset file that ships in the app. New content gets a version above this file's."""


def get_manila_date() -> date:
    return datetime.now(MANILA_TIME_ZONE).date()
