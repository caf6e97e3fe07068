"""Base class and field types of the wire models."""

from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StrictInt, TypeAdapter
from pydantic.alias_generators import to_camel

# The app keeps indexes in Int32Array columns.
MAX_INDEX = 2**31 - 1

Index = Annotated[int, Field(ge=0, le=MAX_INDEX)]
Version = Annotated[int, Field(ge=1, le=MAX_INDEX)]
NonEmptyText = Annotated[str, Field(min_length=1)]
# Literal[1] alone accepts `true`, even in strict mode.
SchemaVersion = Annotated[Literal[1], BeforeValidator(TypeAdapter(StrictInt).validate_python)]


def remove_titles_and_defaults(schema: dict[str, Any]) -> None:
    """A title repeats its field's name, and a default would make zod fill in an absent field."""
    for field_schema in schema["properties"].values():
        field_schema.pop("title", None)
        field_schema.pop("default", None)


class WireModel(BaseModel):
    """Immutable model whose JSON keys are camelCase. A release omits a field at its default."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        use_attribute_docstrings=True,
        allow_inf_nan=False,
        json_schema_extra=remove_titles_and_defaults,
        frozen=True,
    )
