"""Validate every kind of bank file and exchange against the schemas in a directory."""

import argparse
from pathlib import Path

from dev.contracts.exchanges import check_exchanges
from dev.contracts.files import check_messages, check_samples

CHECKS = (check_messages, check_samples, check_exchanges)


def main() -> None:
    parser = argparse.ArgumentParser("python -m dev.contracts", description=__doc__)
    parser.add_argument("directory", type=Path, help="searched recursively for schemas and samples")
    directory = parser.parse_args().directory
    if not directory.is_dir():
        parser.error(f"{directory} is not a directory")

    results = [result for run_check in CHECKS for result in run_check(directory)]
    for result in results:
        print(f"FAILED {result.name}: {result.error}" if result.error else f"ok {result.name}")
    failure_count = sum(result.error is not None for result in results)
    print(f"{len(results) - failure_count} passed, {failure_count} failed")
    raise SystemExit(1 if failure_count else 0)


if __name__ == "__main__":
    main()
