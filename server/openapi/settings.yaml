paths:
  /account:
    delete:
      tags: [settings]
      operationId: deleteAccount
      summary: Deletes the caller's records, links and uploaded files, and revokes every session.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /account/export:
    get:
      tags: [settings]
      operationId: exportAccount
      summary: Every database row that belongs to the caller.
      responses:
        '200':
          description: The rows, by table.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AccountExport:
      type: object
      required: [exportedAt, tables]
      properties:
        exportedAt: { type: string, format: date-time }
        tables:
          type: object
          additionalProperties:
            type: array
            items: { type: object, additionalProperties: true }
    ReminderPreferences:
      type: object
      description: >-
        Fields of the record `me` in the client-writable collection `reminderPreferences`.
        The app has a default for each missing field.
      properties:
        daily: { type: boolean }
        time: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
        homework: { type: boolean }
        friends: { type: boolean }
