openapi: 3.0.3
info:
  title: Runup API
  version: 1.0.0
  description: |
    Each tag is the Go package under `internal/` that implements its operations.

    Operations accept two extensions. `x-max-body-bytes` replaces the default body limit of 65536.
    `x-item-validation` marks a batch whose handler validates each item, so that an invalid item
    does not reject the others.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      tags: [health]
      operationId: getHealth
      summary: Report whether the server can reach its database and job queue
      security: []
      responses:
        '200':
          description: The database is reachable. The status is `degraded` when Redis is not.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            `invalid` (400), `unauthorized` (401), `payment_required` (402), `forbidden` (403),
            `not_found` (404), `conflict` (409), `too_large` (413), `rate_limited` (429),
            `internal` (500), `unavailable` (503), or a code that the operation documents.
        message: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, degraded] }
    Identifier:
      type: string
      minLength: 1
      maxLength: 128
    LocalDate:
      type: string
      format: date
      x-go-type: string
      description: A calendar date in the user's time zone, as YYYY-MM-DD.
    TimeZone:
      type: string
      minLength: 1
      maxLength: 64
      description: An IANA time zone name.
