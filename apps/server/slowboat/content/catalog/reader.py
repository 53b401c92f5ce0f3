"""Parses catalog files into models and collects a fault for whatever does not parse."""

from pathlib import Path
from typing import Any, TypeVar

import yaml
from frontmatter.default_handlers import YAMLHandler
from pydantic import BaseModel, ValidationError

from slowboat.content.catalog.entries import Entry
from slowboat.content.catalog.faults import Fault

ModelT = TypeVar("ModelT", bound=BaseModel)


class TextScalarLoader(yaml.CSafeLoader):
    """Leaves scalars as text for Pydantic: YAML 1.1 reads `NO` as false and `22:00` as 1320."""


TextScalarLoader.yaml_implicit_resolvers = {
    character: [(tag, pattern) for tag, pattern in resolvers if tag.endswith(("null", "merge"))]
    for character, resolvers in yaml.CSafeLoader.yaml_implicit_resolvers.items()
}


class CatalogReader:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.faults: list[Fault] = []
        self.rejected_ids: set[str] = set()

    def find_files(self, pattern: str) -> list[str]:
        paths = self.directory.glob(pattern)
        return sorted(path.relative_to(self.directory).as_posix() for path in paths)

    def read_text(self, file_path: str) -> str | None:
        try:
            text = (self.directory / file_path).read_text(encoding="utf-8-sig")
        except FileNotFoundError:
            self._add_file_fault(file_path, "required file is missing")
        except UnicodeDecodeError:
            self._add_file_fault(file_path, "file is not UTF-8")
        else:
            if text.strip():
                return text
            self._add_file_fault(file_path, "file is empty")
        return None

    def read_values(self, file_path: str) -> list[Any]:
        values: list[Any] | None = self._parse_yaml(file_path, self.read_text(file_path), list)
        return values or []

    def read_list(self, file_path: str, model: type[ModelT], **derived: str) -> list[ModelT]:
        """Reads a YAML list. `derived` holds the fields that the file's path determines."""
        entries = (
            self._validate_entry(file_path, f"entry {number}", model, value, derived)
            for number, value in enumerate(self.read_values(file_path), start=1)
        )
        return [entry for entry in entries if entry is not None]

    def read_mapping(self, file_path: str, model: type[ModelT]) -> ModelT | None:
        value = self._parse_yaml(file_path, self.read_text(file_path), dict)
        return None if value is None else self._validate_entry(file_path, "", model, value, {})

    def read_markdown(self, file_path: str, model: type[ModelT], **derived: str) -> ModelT | None:
        """Reads YAML front matter, with the Markdown after it as the field `body`."""
        text = self.read_text(file_path)
        if text is None:
            return None
        try:
            front_matter, body = YAMLHandler().split(text)
        except ValueError:
            self._add_file_fault(file_path, "front matter between two --- lines is missing")
            return None
        value = self._parse_yaml(file_path, front_matter, dict)
        if value is None:
            return None
        return self._validate_entry(file_path, "", model, value, {**derived, "body": body})

    def _add_file_fault(self, file_path: str, message: str) -> None:
        self.faults.append(Fault(file_path, "", "", message))

    def _parse_yaml(self, file_path: str, text: str | None, expected_type: type) -> Any:
        if text is None:
            return None
        try:
            value = yaml.load(text, Loader=TextScalarLoader)
        except yaml.YAMLError as error:
            self._add_file_fault(file_path, f"invalid YAML: {' '.join(str(error).split())}")
            return None
        if not isinstance(value, expected_type):
            self._add_file_fault(file_path, f"top-level value must be a {expected_type.__name__}")
            return None
        return value

    def _validate_entry(
        self, file_path: str, label: str, model: type[ModelT], value: Any, derived: dict[str, str]
    ) -> ModelT | None:
        if isinstance(value, dict):
            value = {**value, **derived}
            label = str(value.get("id", label))
            if issubclass(model, Entry):
                value.update(filePath=file_path, label=label)
        try:
            return model.model_validate(value, extra="forbid")
        except ValidationError as error:
            self.rejected_ids.add(label)
            for detail in error.errors():
                field = ".".join(map(str, detail["loc"]))
                actual = f" (got {detail['input']!r})" if isinstance(detail["input"], str) else ""
                self.faults.append(Fault(file_path, label, field, detail["msg"] + actual))
            return None
