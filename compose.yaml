# Put POSTGRES_PASSWORD (letters and digits), and any settings from docs/hosting.md, in a file named .env.
services:
  app:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://factory:${POSTGRES_PASSWORD:?set it in .env}@database/factory
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: factory
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=factory]
      interval: 5s
      retries: 20

volumes:
  files:
  database:
