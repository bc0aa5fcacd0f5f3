FROM golang:1.26-bookworm AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /runup-server ./cmd/server

FROM debian:bookworm-slim
# Tesseract reads photos of uploaded checklists.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates tesseract-ocr \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system runup \
    && install --directory --owner runup /data /var/cache/runup
COPY --from=build /runup-server /usr/local/bin/runup-server
USER runup
ENV DATA_DIR=/data CONTENT_DIR=/content UPLOAD_CACHE_DIR=/var/cache/runup
# The cache stays writable, because a host with other CPU features compiles PDFium again at startup.
RUN runup-server compile-pdfium
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["runup-server"]
