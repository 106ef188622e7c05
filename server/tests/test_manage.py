from collection.tests.factories import build_shade_row


def test_escapes_the_characters_that_the_terminal_cannot_encode(stack, source, monkeypatch):
    monkeypatch.setitem(stack.environment, "PYTHONIOENCODING", "ascii")
    source.write_csv("shades", [build_shade_row(7, name="Crème")])

    output = stack.run_management_command("publish_collection", str(source.path), "--dry-run")

    assert r"added s7 (Cr\xe8me)" in output
