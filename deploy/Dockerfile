# One image for every server process. The build context is server/.
FROM python:3.14-slim AS packages
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /opt/kinbell
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile

FROM python:3.14-slim
RUN useradd --uid 10001 kinbell && install --directory --owner kinbell /var/lib/kinbell/media
WORKDIR /opt/kinbell
COPY --from=packages /opt/kinbell/.venv .venv
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY kinbell kinbell
# COPY keeps the modes of the checkout, which a strict umask makes unreadable to other users.
RUN python -m compileall -q kinbell && chmod -R a+rX gunicorn.conf.py migrations kinbell
ENV PATH=/opt/kinbell/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    MEDIA_DIRECTORY=/var/lib/kinbell/media
USER kinbell
EXPOSE 8000
CMD ["gunicorn", "--bind=0.0.0.0:8000", "--no-control-socket", "kinbell.wsgi:app"]
