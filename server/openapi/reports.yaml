paths: {}
components:
  schemas:
    ProblemReport:
      type: object
      description: Fields of a record in the client-writable collection `problemReports`.
      required: [questionId, reason, comment, createdAt]
      additionalProperties: false
      properties:
        questionId: { $ref: '#/components/schemas/Identifier' }
        reason: { type: string, enum: [wrongAnswer, unclear, translation, other] }
        comment: { type: string, maxLength: 1000 }
        createdAt: { type: string, format: date-time }
