from contextlib import closing

from couvert.ingestion import smtp_spool


def test_spool_file_holds_no_plaintext(monkeypatch, tmp_path):
    path = tmp_path / "spool"
    monkeypatch.setattr(smtp_spool, "SpooledTemporaryFile", lambda _max_size: path.open("w+b"))

    with closing(smtp_spool.MessageSpool()) as spool:
        spool.write(b"Household policy")

    assert path.stat().st_size == 16
    assert b"Household" not in path.read_bytes()
