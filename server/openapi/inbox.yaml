paths: {}
components:
  schemas:
    NotificationKind:
      type: string
      enum: [friendAdded, instructorLinked, instructorUnlinked, studentUnlinked, homeworkAssigned, homeworkChanged, homeworkWithdrawn, homeworkCompleted]
    InboxNotification:
      type: object
      description: Fields of a record in the server-owned collection `notifications`.
      required: [kind, actorId, actorName, createdAt]
      properties:
        kind: { $ref: '#/components/schemas/NotificationKind' }
        actorId: { type: string }
        actorName: { type: string }
        subjectId: { type: string, description: The homework ID for a student and the assignment ID for an instructor. }
        subjectTitle: { type: string }
        createdAt: { type: string, format: date-time }
    InboxState:
      type: object
      description: Fields of the client-writable record `inboxState/me`.
      required: [readThrough]
      properties:
        readThrough: { type: string, format: date-time, description: The time of the newest notification read. }
