paths: {}
components:
  schemas:
    QuestionBookmark:
      type: object
      description: Fields of a record in the client-writable collection `questionBookmarks`. Its ID is the question's.
      required: [createdAt]
      properties:
        createdAt: { type: string, format: date-time }
    TestReport:
      type: object
      description: Fields of a record in the client-writable collection `testReports`. Its ID is the course's.
      required: [acsCodes]
      properties:
        acsCodes:
          type: array
          description: The codes that the student's FAA knowledge test report lists as missed.
          maxItems: 125
          items: { type: string, maxLength: 32 }
