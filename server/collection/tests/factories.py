import csv
import io
import random
from dataclasses import dataclass
from pathlib import Path

import pytest
from openpyxl import Workbook
from PIL import Image

from collection.errors import CollectionError
from collection.publishing import publish_collection
from collection.source.directory import read_source

SAMPLE_DIRECTORY = Path(__file__).resolve().parents[3] / "collection"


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

    def replace_csv_with_workbook(self, shade=None, sheet_names=("shades", "sinks", "edges")):
        for csv_path in self.path.glob("*.csv"):
            csv_path.unlink()
        workbook = Workbook()
        rows = (shade or build_shade_row(), build_sink_row(), build_edge_row())
        for sheet_name, row in zip(sheet_names, rows, strict=False):
            sheet = workbook.create_sheet(sheet_name)
            sheet.append(list(row))
            sheet.append(list(row.values()))
        workbook.save(self.path / "prices.xlsx")

    def read_records(self):
        source = read_source(self.path)
        assert source.errors == []
        return source.records

    def read_errors(self):
        return read_source(self.path).errors

    def publish(self, **options):
        return publish_collection(self.path, **options)

    def publish_expecting_errors(self):
        with pytest.raises(CollectionError) as raised:
            self.publish()
        return raised.value.messages
