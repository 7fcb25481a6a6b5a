"""An SMTP server that delivers nothing: it appends each message to a JSON Lines file."""

import argparse
import json
import signal
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class MailFileHandler:
    def __init__(self, mail_file: Path, echo: bool) -> None:
        self.mail_file = mail_file
        self.echo = echo

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = {
            "recipient": envelope.rcpt_tos[0],
            "subject": message["Subject"],
            "body": message.get_body(["plain"]).get_content(),
        }
        with self.mail_file.open("a", encoding="utf-8") as output_file:
            output_file.write(f"{json.dumps(mail)}\n")
        if self.echo:
            print("Mail to {recipient}: {subject}\n\n{body}".format(**mail), flush=True)
        return "250 OK"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("port", type=int)
    parser.add_argument("mail_file", type=Path)
    parser.add_argument("--echo", action="store_true", help="also print each message")
    arguments = parser.parse_args()
    handler = MailFileHandler(arguments.mail_file, arguments.echo)
    Controller(handler, hostname="127.0.0.1", port=arguments.port, ready_timeout=30).start()
    # Ctrl+C then ends the process without a traceback.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    signal.pause()


if __name__ == "__main__":
    main()
