"""A mailer that sends nothing."""

from datetime import timedelta


class ConsoleMailer:
    """Prints each sign-in code and remembers the latest one per address."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_code(self, email: str, code: str, lifetime: timedelta) -> None:
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)
