import csv
import io
import json
import random
from dataclasses import dataclass
from pathlib import Path

import pytest
from openpyxl import Workbook
from PIL import Image

from collection.errors import CollectionError
from collection.models import CollectionVersion
from collection.publishing import publish_collection
from collection.source.directory import read_source


def build_shade_row(number=101, **overrides):
    return {
        "id": f"s{number}",
        "articleCode": f"AC-{number}",
        "name": "Crème Brûlée",
        "group": "White",
        "basePricePerM2": 1250.5,
        "image": "white.jpg",
        **overrides,
    }


def omit_column(row, column_name):
    return {name: value for name, value in row.items() if name != column_name}


def build_sink_row(**overrides):
    return {
        "id": "linea",
        "name": "Linea",
        "mounts": "under",
        "shape": "rectangle",
        "widthMm": 500,
        "depthMm": 344,
        "heightMm": 140,
        "cutoutWidthMm": 456,
        "cutoutDepthMm": 300,
        "cutoutRadiusMm": 60,
        "price": 3200,
        **overrides,
    }


def build_edge_row(**overrides):
    return {
        "id": "pencil",
        "name": "Pencil",
        "shape": "round",
        "radiusMm": 6,
        "pricePerM": 1000,
        **overrides,
    }


def encode_image(size=(40, 20), color="white", mode="RGB", image_format="JPEG", **save_options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def encode_noise_image(side_px, image_format):
    pixels = random.Random(1).randbytes(side_px * side_px * 3)
    output = io.BytesIO()
    Image.frombytes("RGB", (side_px, side_px), pixels).save(output, image_format)
    return output.getvalue()


def read_published_records(kind, version):
    with getattr(CollectionVersion.objects.get(version=version), f"{kind}_file").open() as file:
        return json.load(file)


@dataclass
class SourceDirectory:
    """A valid source with one record of each kind, whose files a test then replaces."""

    path: Path

    def __post_init__(self):
        (self.path / "images").mkdir(parents=True)
        self.write_text("collection.toml", 'currency = "USD"')
        self.write_image("white.jpg", encode_image())
        self.write_csv("shades", [build_shade_row()])
        self.write_csv("sinks", [build_sink_row()])
        self.write_csv("edges", [build_edge_row()])

    def write_text(self, file_name, text, encoding="utf-8"):
        (self.path / file_name).write_bytes(text.encode(encoding))

    def write_image(self, file_name, content):
        (self.path / "images" / file_name).write_bytes(content)

    def write_csv(self, kind, rows):
        output = io.StringIO()
        csv.writer(output).writerows([rows[0], *(row.values() for row in rows)])
        self.write_text(f"{kind}.csv", output.getvalue())

    def write_shade_prices(self, prices):
        rows = [build_shade_row(index, basePricePerM2=price) for index, price in enumerate(prices)]
        self.write_csv("shades", rows)

    def replace_csv_with_workbook(
        self, shade=None, sheet_names=("shades", "sinks", "edges"), shade_formats=None
    ):
        """`shade_formats` maps a cell of the shades sheet, such as B2, to its number format."""
        for csv_path in self.path.glob("*.csv"):
            csv_path.unlink()
        workbook = Workbook()
        rows = (shade or build_shade_row(), build_sink_row(), build_edge_row())
        for sheet_name, row in zip(sheet_names, rows, strict=False):
            sheet = workbook.create_sheet(sheet_name)
            sheet.append(list(row))
            sheet.append(list(row.values()))
        for coordinate, number_format in (shade_formats or {}).items():
            workbook[sheet_names[0]][coordinate].number_format = number_format
        workbook.save(self.path / "prices.xlsx")

    def read_records(self):
        source = read_source(self.path)
        assert source.errors == []
        return source.records

    def read_errors(self):
        return read_source(self.path).errors

    def read_warnings(self):
        return read_source(self.path).warnings

    def publish(self, **options):
        return publish_collection(self.path, **options)

    def publish_shades(self, *numbers):
        self.write_csv("shades", [build_shade_row(number) for number in numbers])
        return self.publish()

    def publish_expecting_errors(self, **options):
        with pytest.raises(CollectionError) as raised:
            self.publish(**options)
        return raised.value.messages
