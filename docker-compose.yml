# Untested: never run. Settings come from a .env file; see docs/operating.md.
#
#   docker compose up -d                       SQLite, on http://localhost:8080
#   docker compose --profile postgres up -d    with POSTGRES_PASSWORD and DATABASE_URL set
#   docker compose --profile tls up -d         with PUBLIC_URL and TRUST_PROXY set

services:
  staydesk:
    build: .
    restart: unless-stopped
    ports:
      - 127.0.0.1:8080:8080
    environment:
      PUBLIC_URL: ${PUBLIC_URL:-http://localhost:8080}
      DATABASE_URL: ${DATABASE_URL:-}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      ADVISORY_SOURCE: ${ADVISORY_SOURCE:-}
      RATE_LIMIT_PER_MINUTE: ${RATE_LIMIT_PER_MINUTE:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    volumes:
      - data:/data
    depends_on:
      postgres:
        condition: service_healthy
        required: false

  postgres:
    profiles: [postgres]
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: staydesk
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:-}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, staydesk]
      interval: 5s

  proxy:
    profiles: [tls]
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${PUBLIC_URL:-https://localhost} --to staydesk:8080
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data

volumes:
  data:
  postgres:
  certificates:
