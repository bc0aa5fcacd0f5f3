paths:
  /links:
    post:
      tags: [instructor]
      operationId: createLink
      summary: Adds the student with a code to the caller's roster. The caller's role must be instructor.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkRequest' }
      responses:
        '200':
          description: The student.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedStudent' }
        default: { $ref: '#/components/responses/Error' }
  /links/{linkId}:
    delete:
      tags: [instructor]
      operationId: deleteLink
      summary: Removes a link and its homework. Either party can call it.
      parameters:
        - { name: linkId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /student-code:
    post:
      tags: [instructor]
      operationId: rotateStudentCode
      summary: Replaces the student code in the caller's `account` record. Links stay.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /students:
    get:
      tags: [instructor]
      operationId: listStudents
      summary: The caller's roster, slipping students first.
      responses:
        '200':
          description: The roster.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        default: { $ref: '#/components/responses/Error' }
  /students/{studentId}:
    get:
      tags: [instructor]
      operationId: getStudent
      summary: The study progress of a linked student.
      parameters:
        - { name: studentId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentDetail' }
        default: { $ref: '#/components/responses/Error' }
  /homework:
    get:
      tags: [instructor]
      operationId: listAssignments
      summary: The caller's 100 assignments with the latest due dates.
      responses:
        '200':
          description: The assignments, latest due date first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [instructor]
      operationId: createAssignment
      summary: Assigns homework to linked students. A retry with the same `id` assigns it once.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAssignment' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
  /homework/{assignmentId}:
    get:
      tags: [instructor]
      operationId: getAssignment
      summary: One of the caller's assignments.
      parameters:
        - { name: assignmentId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '200':
          description: The assignment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [instructor]
      operationId: updateAssignment
      summary: Replaces an assignment. Kept items keep their progress, and it is withdrawn from omitted students.
      parameters:
        - { name: assignmentId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentDraft' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [instructor]
      operationId: withdrawAssignment
      summary: Withdraws an assignment from all its students.
      parameters:
        - { name: assignmentId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LinkRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 16, description: Case is ignored. }
    LinkedStudent:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string }
        displayName: { type: string }
    InstructorLink:
      type: object
      description: Fields of a record in the server-owned collection `instructorLinks`. Its ID is the link's.
      required: [instructorId, displayName, createdAt]
      properties:
        instructorId: { type: string }
        displayName: { type: string }
        createdAt: { type: string, format: date-time }
    RosterStudent:
      type: object
      required: [id, linkId, displayName, courseId, today, recentActiveDates, inactiveDayCount, isInactive, hasOverdueHomework, openHomeworkCount]
      properties:
        id: { type: string }
        linkId: { type: string }
        displayName: { type: string }
        courseId: { type: string }
        checkrideDate: { type: string, x-go-type-skip-optional-pointer: true }
        today: { $ref: '#/components/schemas/LocalDate' }
        lastActiveDate: { type: string, x-go-type-skip-optional-pointer: true }
        recentActiveDates: { type: array, description: The active dates of the last 7 days., items: { $ref: '#/components/schemas/LocalDate' } }
        inactiveDayCount: { type: integer, description: Days since the last attempt or else since the link. }
        isInactive: { type: boolean }
        hasOverdueHomework: { type: boolean }
        openHomeworkCount: { type: integer }
    Roster:
      type: object
      required: [students]
      properties:
        students: { type: array, items: { $ref: '#/components/schemas/RosterStudent' } }
    StudentDetail:
      type: object
      required: [student, xpByDate, units, areas, tests, checklists, missedQuestions, assignments]
      properties:
        student: { $ref: '#/components/schemas/RosterStudent' }
        xpByDate: { type: object, description: The last 20 weeks., additionalProperties: { type: integer } }
        units: { type: array, items: { $ref: '#/components/schemas/StudentUnit' } }
        areas: { type: array, items: { $ref: '#/components/schemas/StudentArea' } }
        tests: { type: array, items: { $ref: '#/components/schemas/StudentResult' } }
        checklists: { type: array, items: { $ref: '#/components/schemas/StudentResult' } }
        missedQuestions: { type: array, items: { $ref: '#/components/schemas/MissedQuestion' } }
        assignments: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
    StudentUnit:
      type: object
      required: [id, title, lessonCount, finishedLessonCount, isCheckridePassed, isSkipped]
      properties:
        id: { type: string }
        title: { type: string }
        lessonCount: { type: integer }
        finishedLessonCount: { type: integer }
        isCheckridePassed: { type: boolean }
        isSkipped: { type: boolean }
    StudentArea:
      type: object
      description: The last 50 answers in an ACS area.
      required: [code, title, answerCount, correctCount]
      properties:
        code: { type: string }
        title: { type: string }
        answerCount: { type: integer }
        correctCount: { type: integer }
    StudentResult:
      type: object
      required: [id, title, date, scorePercent, passed]
      properties:
        id: { type: string }
        title: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        scorePercent: { type: integer }
        passed: { type: boolean }
    MissedQuestion:
      type: object
      required: [id, stem, correctAnswer, missCount, answerCount]
      properties:
        id: { type: string }
        stem: { type: string }
        correctAnswer: { type: string }
        missCount: { type: integer }
        answerCount: { type: integer }
    HomeworkItemKind:
      type: string
      enum: [lesson, knowledge, stage, checkride, checklist]
    HomeworkItem:
      type: object
      description: A lesson has `courseId` and `subjectId`, a test `courseId`, a stage check also `unitIds`, and a checklist only `subjectId`.
      required: [kind, title]
      properties:
        kind: { $ref: '#/components/schemas/HomeworkItemKind' }
        title: { type: string, minLength: 1, maxLength: 200 }
        courseId: { type: string, minLength: 1, maxLength: 128, x-go-type-skip-optional-pointer: true }
        subjectId: { type: string, minLength: 1, maxLength: 128, x-go-type-skip-optional-pointer: true }
        unitIds: { type: array, maxItems: 50, x-go-type-skip-optional-pointer: true, items: { $ref: '#/components/schemas/Identifier' } }
    HomeworkResult:
      type: object
      description: The attempt that completed an item.
      required: [finishedAt, date, scorePercent]
      properties:
        finishedAt: { type: string, format: date-time }
        date: { $ref: '#/components/schemas/LocalDate' }
        scorePercent: { type: integer }
    HomeworkTask:
      type: object
      description: One student's progress on an item.
      required: [item, assignedAt]
      properties:
        item: { $ref: '#/components/schemas/HomeworkItem' }
        assignedAt: { type: string, format: date-time }
        result: { $ref: '#/components/schemas/HomeworkResult' }
    Homework:
      type: object
      description: Fields of a record in the server-owned collection `homework`.
      required: [linkId, title, note, dueDate, tasks]
      properties:
        linkId: { type: string }
        title: { type: string }
        note: { type: string }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
        tasks: { type: array, items: { $ref: '#/components/schemas/HomeworkTask' } }
        completedAt: { type: string, format: date-time }
    HomeworkState:
      type: string
      enum: [assigned, done, overdue]
    AssignmentDraft:
      type: object
      required: [studentIds, items, dueDate, note]
      properties:
        studentIds: { type: array, minItems: 1, maxItems: 200, uniqueItems: true, items: { $ref: '#/components/schemas/Identifier' } }
        items: { type: array, minItems: 1, maxItems: 20, uniqueItems: true, items: { $ref: '#/components/schemas/HomeworkItem' } }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
        note: { type: string, maxLength: 500 }
    NewAssignment:
      type: object
      required: [id, studentIds, items, dueDate, note]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        studentIds: { type: array, minItems: 1, maxItems: 200, uniqueItems: true, items: { $ref: '#/components/schemas/Identifier' } }
        items: { type: array, minItems: 1, maxItems: 20, uniqueItems: true, items: { $ref: '#/components/schemas/HomeworkItem' } }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
        note: { type: string, maxLength: 500 }
    AssignmentStudent:
      type: object
      required: [id, displayName, state, isLate, tasks]
      properties:
        id: { type: string }
        displayName: { type: string }
        state: { $ref: '#/components/schemas/HomeworkState' }
        isLate: { type: boolean, description: Done after the due date. }
        tasks: { type: array, items: { $ref: '#/components/schemas/HomeworkTask' } }
    Assignment:
      type: object
      required: [id, title, note, dueDate, items, students]
      properties:
        id: { type: string }
        title: { type: string }
        note: { type: string }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
        items: { type: array, items: { $ref: '#/components/schemas/HomeworkItem' } }
        students: { type: array, items: { $ref: '#/components/schemas/AssignmentStudent' } }
    AssignmentList:
      type: object
      required: [assignments]
      properties:
        assignments: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
