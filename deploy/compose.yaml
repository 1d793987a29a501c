name: kinbell

x-service: &service
  restart: unless-stopped
  logging:
    driver: local # Rotates its files, which the default driver does not.
  ulimits:
    nofile: 65536

x-server: &server
  <<: *service
  build:
    context: ../server
    dockerfile: ../deploy/Dockerfile
  init: true
  cap_drop: [ALL]
  env_file: .env
  environment:
    SECRET_KEY: ${SECRET_KEY:?}
    PUBLIC_URL: https://${DOMAIN:?}
    DATABASE_URL: postgresql://kinbell:${POSTGRES_PASSWORD:?}@postgres/kinbell
    REDIS_URL: redis://redis:6379/0
    TRUSTED_PROXY_COUNT: 1
    TURN_URLS: turn:${DOMAIN:?}:3478?transport=udp,turn:${DOMAIN:?}:3478?transport=tcp
    TURN_SECRET: ${TURN_SECRET:?}
    MAIL_SERVER: ${MAIL_SERVER:?}
    MAIL_SENDER: ${MAIL_SENDER:?}
  volumes:
    - media:/var/lib/kinbell/media
  depends_on:
    migrations:
      condition: service_completed_successfully

x-web: &web
  <<: *server
  healthcheck:
    test:
      - CMD
      - python
      - -c
      - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health/ready')
    interval: 10s
    timeout: 5s
    start_period: 30s

services:
  web-1: *web
  web-2: *web

  migrations:
    <<: *server
    command: flask --app=kinbell.app db upgrade
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  worker:
    <<: *server
    command: celery --app=kinbell.worker worker --concurrency=4 --without-gossip --without-mingle

  beat:
    <<: *server
    command: celery --app=kinbell.worker beat --schedule=/tmp/beat-schedule

  recorder:
    <<: *server
    command: python -m kinbell.recorder
    # Reaches coturn directly, because a NAT may not route its own public address back.
    extra_hosts:
      - ${DOMAIN:?}:${LOCAL_IP:?}

  proxy:
    <<: *service
    image: caddy:2.11
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      WEB_ADDRESSES: web-1:8000 web-2:8000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  coturn:
    <<: *service
    image: coturn/coturn:4.6
    network_mode: host
    command:
      - -c
      - /etc/coturn/turnserver.conf
      - --realm=${DOMAIN:?}
      - --listening-ip=${LOCAL_IP:?}
      - --relay-ip=${LOCAL_IP:?}
      # Also allows this relay's own address as a peer, which the relay-only recorder needs.
      - --external-ip=${PUBLIC_IP:?}/${LOCAL_IP:?}
      - --static-auth-secret=${TURN_SECRET:?}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro

  postgres:
    <<: *service
    image: postgres:17
    # The default verbosity logs the values of a row that violates a constraint.
    command: postgres -c log_error_verbosity=terse
    shm_size: 256mb
    environment:
      POSTGRES_USER: kinbell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP: the temporary server that initializes a new volume listens only on a socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=kinbell]
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7
    # Every task is also recorded in PostgreSQL, so Redis needs no volume.
    command: [redis-server, --save, '']

volumes:
  certificates:
  database:
  media:
