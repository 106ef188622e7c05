"""The scripts behind `npm run collection:export` and `npm run samples`."""

import json
import shutil
import subprocess
import sys

from local_stack.processes import REPOSITORY_ROOT, SERVER_DIRECTORY


def test_bundle_is_version_1_whatever_the_development_database_holds(stack, source):
    stack.run_management_command("publish_collection", str(source.path), "--collection-version=9")
    command = [sys.executable, "-m", "local_stack.export_bundle", source.path]

    subprocess.run(command, cwd=SERVER_DIRECTORY, env=stack.environment, check=True)

    bundle = json.loads((source.path / "bundle.json").read_text(encoding="utf-8"))
    assert bundle["manifest"]["version"] == 1


def test_sample_generator_keeps_the_shades_of_a_maker(source, tmp_path):
    shutil.copytree(REPOSITORY_ROOT / "scripts/samples", tmp_path / "scripts/samples")
    expected_records = source.read_records()

    result = subprocess.run(
        [sys.executable, "-m", "scripts.samples"], cwd=tmp_path, capture_output=True, text=True
    )

    assert "lacks is_sample = true" in result.stderr
    assert source.read_records() == expected_records
