"""An in-memory SMTP server that prints each message's subject and sign-in code.

With `--inbox-port`, `GET /<recipient>` returns that recipient's messages as JSON, oldest first.
"""

import argparse
import email
import email.policy
import json
import re
import signal
from collections import defaultdict
from dataclasses import asdict, dataclass
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import unquote

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

HOST = "127.0.0.1"
SIGN_IN_CODE_PATTERN = re.compile(r"(?<![\w@.-])\d{6}(?![\w@-])")


@dataclass(frozen=True)
class ReceivedMessage:
    subject: str
    body: str
    code: str | None


def parse_message(content: bytes) -> ReceivedMessage:
    message = email.message_from_bytes(content, policy=email.policy.default)
    text_part = message.get_body(preferencelist=["plain"])
    body = text_part.get_content() if text_part else ""
    code_match = SIGN_IN_CODE_PATTERN.search(body)
    return ReceivedMessage(str(message["Subject"]), body, code_match[0] if code_match else None)


class Inbox:
    """An aiosmtpd handler that keeps every message, by recipient."""

    def __init__(self) -> None:
        self.messages: defaultdict[str, list[ReceivedMessage]] = defaultdict(list)

    async def handle_DATA(  # noqa: N802 (aiosmtpd looks the hook up by this name)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        message = parse_message(envelope.original_content or b"")
        for recipient in envelope.rcpt_tos:
            self.messages[recipient].append(message)
            if message.code:
                print(f"Sign-in code for {recipient}: {message.code}")
            else:
                print(f"Mail to {recipient}: {message.subject}")
        return "250 OK"


def serve_inbox(inbox: Inbox, port: int) -> None:
    class InboxRequestHandler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            messages = inbox.messages[unquote(self.path.removeprefix("/"))]
            self.send_response_only(HTTPStatus.OK)
            self.send_header("Content-Type", "application/json")
            self.end_headers()
            self.wfile.write(json.dumps([asdict(message) for message in messages]).encode())

    ThreadingHTTPServer((HOST, port), InboxRequestHandler).serve_forever()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--smtp-port", type=int, required=True)
    parser.add_argument("--inbox-port", type=int)
    arguments = parser.parse_args()

    # Exit on Ctrl-C without a KeyboardInterrupt traceback.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    inbox = Inbox()
    Controller(inbox, hostname=HOST, port=arguments.smtp_port).start()
    if arguments.inbox_port:
        Thread(target=serve_inbox, args=(inbox, arguments.inbox_port), daemon=True).start()
    signal.pause()


if __name__ == "__main__":
    main()
