import pytest

from collection.errors import InvalidValueError
from collection.source.lengths import parse_length_mm


@pytest.mark.parametrize(
    ("text", "expected_mm"),
    [
        ("1200 MM", 1200),
        ("1,200", 1200),
        ("1.200", 1200),
        ("1 200", 1200),
        ("609.600", 610),
        ("600,4", 600),
        ("600.5", 601),
        ("120cm", 1200),
        ("1,2 m", 1200),
        ("1.200 m", 1200),
        ('48"', 1219),
        ("48 inches", 1219),
        ("22-1/2 in", 572),
        ("22½”", 572),
    ],
)
def test_reads_a_length_as_people_type_it(text, expected_mm):
    assert parse_length_mm(text, 0, 3000) == expected_mm


@pytest.mark.parametrize("text", ["abc", "-600", "2/0 in", "12x5", "1/2", "mm"])
def test_refuses_an_unreadable_length(text):
    with pytest.raises(InvalidValueError, match="is not a length"):
        parse_length_mm(text, 0, 3000)
