from slowboat.settings import Settings


def build_settings(database_url, document_directory):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-with-at-least-32-characters",
        document_directory=document_directory,
    )
