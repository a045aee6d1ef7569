import json

import pytest

from couvert.swiss_payments.camt.__main__ import main
from tests.factories.camt import CAMT_DIRECTORY

EXPECTED_BY_FILE_NAME = json.loads((CAMT_DIRECTORY / "expected.json").read_text())


@pytest.mark.parametrize("file_name", EXPECTED_BY_FILE_NAME)
def test_sample_prints_its_expected_transactions(file_name, monkeypatch, capsys):
    monkeypatch.setattr("sys.argv", ["camt", str(CAMT_DIRECTORY / file_name)])

    main()

    assert json.loads(capsys.readouterr().out) == EXPECTED_BY_FILE_NAME[file_name]


def test_missing_file_exits_with_its_name(monkeypatch):
    monkeypatch.setattr("sys.argv", ["camt", "absent.xml"])

    with pytest.raises(SystemExit, match=r"absent\.xml: .*No such file"):
        main()
