"""Writes the app's offline copy of the species table: `python -m windfirm.taxa.export FILE`."""

import argparse
from pathlib import Path

from windfirm.taxa.service import load_taxa


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_file", type=Path)
    lines = ",\n".join(taxon.model_dump_json() for taxon in load_taxa())
    parser.parse_args().output_file.write_text(f"[\n{lines}\n]\n", encoding="utf-8")


if __name__ == "__main__":
    main()
