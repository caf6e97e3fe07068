"""Base class and field types of the wire models."""

from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StrictInt, TypeAdapter
from pydantic.alias_generators import to_camel

# The app keeps indexes in Int32Array columns.
MAX_INDEX = 2**31 - 1

Index = Annotated[int, Field(ge=0, le=MAX_INDEX)]
Version = Annotated[int, Field(ge=1, le=MAX_INDEX)]
NonEmptyText = Annotated[str, Field(min_length=1)]
# Literal[1] alone accepts `true`, even in strict mode.
SchemaVersion = Annotated[Literal[1], BeforeValidator(TypeAdapter(StrictInt).validate_python)]


class WireModel(BaseModel):
    """Immutable model whose JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        use_attribute_docstrings=True,
        allow_inf_nan=False,
        frozen=True,
    )
