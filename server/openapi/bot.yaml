paths:
  /bot:
    post:
      tags: [bot]
      operationId: askBot
      summary: Answer a study question from our content and the official text
      description: The status is 402 when a free user has no question left today.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BotQuestion' }
      responses:
        '200':
          description: An answer, or a refusal that does not use a free question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BotReply' }
        default: { $ref: '#/components/responses/Error' }
  /bot/quota:
    get:
      tags: [bot]
      operationId: getBotQuota
      summary: Read how many free questions are left today
      responses:
        '200':
          description: The caller's quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BotQuota' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BotQuestion:
      type: object
      required: [question]
      properties:
        question: { type: string, minLength: 1, maxLength: 600 }
    BotCitation:
      type: object
      required: [doc, locator]
      properties:
        doc: { type: string }
        locator: { type: string }
        heading: { type: string, x-go-type-skip-optional-pointer: true }
        keyTerms: { type: array, items: { type: string }, x-go-type-skip-optional-pointer: true }
    BotReplyKind:
      type: string
      description: '`study` is our own wording and `quotation` is official text.'
      enum: [study, quotation, metar, aircraft, declined]
    BotQuota:
      type: object
      properties:
        remainingCount: { type: integer, description: Absent for a Pro user. }
    BotReply:
      type: object
      required: [kind, answer, citations, quota]
      properties:
        kind: { $ref: '#/components/schemas/BotReplyKind' }
        title:
          type: string
          description: The heading or question that `answer` was written for.
          x-go-type-skip-optional-pointer: true
        answer: { type: string }
        citations:
          type: array
          description: Best first.
          items: { $ref: '#/components/schemas/BotCitation' }
        aircraftIds:
          type: array
          description: The aircraft whose handbook figures `answer` lists.
          x-go-name: AircraftIDs
          items: { type: string }
          x-go-type-skip-optional-pointer: true
        quota: { $ref: '#/components/schemas/BotQuota' }
