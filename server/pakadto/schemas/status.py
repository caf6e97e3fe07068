"""Responses that carry no release."""

from typing import Literal

from pakadto.schemas.base import WireModel


class Health(WireModel):
    status: Literal["ok"]


class ErrorDetail(WireModel):
    detail: str
