import pytest
from typer.testing import CliRunner

from dev.database import replace_database_name
from slowboat import cli

PLACES_CSV = "source_id,name,category,lat,lon\nosm:n9,Lantern,stay,21.03,105.85\n"


@pytest.fixture
def run_command(database_url):
    def invoke_cli(*arguments, database_url=database_url):
        return CliRunner().invoke(
            cli.app, list(map(str, arguments)), env={"DATABASE_URL": database_url}
        )

    return invoke_cli


def test_validate_catalog_prints_each_fault_and_fails(run_command, catalog_directory, edit_catalog):
    edit_catalog("vn/routes.yaml", "sa-pa-station", "nowhere")

    result = run_command("validate-catalog", catalog_directory)

    assert (result.exit_code, result.stderr) == (
        1,
        "vn/routes.yaml: hanoi-sa-pa: toStopId: unknown reference 'nowhere'\nFaults: 1\n",
    )


def test_publish_catalog_names_the_changed_countries(run_command, catalog_directory):
    result = run_command("publish-catalog", catalog_directory)

    assert result.stdout == "Published the catalog. Changed countries: CN, VN.\n"


def test_database_error_names_the_fix(run_command, catalog_directory, database_url):
    missing_url = replace_database_name(database_url, "slowboat_missing")

    result = run_command("publish-catalog", catalog_directory, database_url=missing_url)

    assert "Check DATABASE_URL" in result.stderr


def test_invalid_row_imports_nothing(run_command, tmp_path):
    path = tmp_path / "places.csv"
    path.write_text(PLACES_CSV + "osm:n10,,stay,21.03,105.85\n")
    refused = run_command("import-places", path)
    path.write_text(PLACES_CSV)

    accepted = run_command("import-places", path)

    assert refused.exit_code == 1
    assert accepted.stdout == "Places: 1 added or updated, 0 unchanged or already curated.\n"
