"""Writes the OpenAPI document: `python -m windfirm.export_openapi FILE`."""

import argparse
import json
from pathlib import Path

from windfirm.app import create_unconfigured_app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_file", type=Path)
    document = json.dumps(create_unconfigured_app().openapi(), indent=2)
    parser.parse_args().output_file.write_text(f"{document}\n")


if __name__ == "__main__":
    main()
