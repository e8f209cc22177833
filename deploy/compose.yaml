# Two servers behind Caddy, which gets its own certificate. Copy .env.example to .env, and fill it in.
name: hereabouts

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?set it in deploy/.env}
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']
    networks:
      default:
        ipv4_address: 172.29.0.2

  server:
    build: ..
    # As process 1, Node would ignore a stop that comes before it is listening.
    init: true
    restart: unless-stopped
    deploy:
      replicas: 2
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?set it in deploy/.env}
      TRUST_PROXY: 172.29.0.2
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?set it in deploy/.env}@postgres/postgres
      REDIS_URL: redis://redis
      AUTH_SECRET: ${AUTH_SECRET:?set it in deploy/.env}
      STAFF_SECRET: ${STAFF_SECRET:?set it in deploy/.env}
    volumes: ['data:/data']
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_started }

  postgres:
    image: postgres:15
    restart: unless-stopped
    command: ['postgres', '-c', 'wal_recycle=off']
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in deploy/.env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'postgres']
      interval: 2s
      retries: 30

  redis:
    image: redis:7
    restart: unless-stopped
    # It holds only events in flight and rate limits, so nothing is written to disk.
    command: ['redis-server', '--save', '']

networks:
  default:
    ipam:
      # Other containers get addresses from the upper half, so none can take the proxy's.
      config: [{ subnet: 172.29.0.0/24, ip_range: 172.29.0.128/25 }]

volumes:
  certificates:
  data:
  database:
