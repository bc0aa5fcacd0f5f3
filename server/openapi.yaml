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
      tags:
        - health
      operationId: getHealth
      summary: Report whether the server can reach its database and job queue
      security: []
      responses:
        '200':
          description: The database is reachable. The status is `degraded` when Redis is not.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      tags:
        - auth
      operationId: requestCode
      summary: Email a 6-digit sign-in code
      description: The response does not depend on whether the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
      responses:
        '204':
          description: The code was sent.
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      tags:
        - auth
      operationId: verifyCode
      summary: Exchange an emailed code for a session, creating the account if needed
      description: A wrong, used, expired or exhausted code is a 400 with the code `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerification'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/google:
    post:
      tags:
        - auth
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a session, creating the account if needed
      description: |
        A rejected token is a 400 with the code `invalid_token`. An address for which Google is
        not authoritative is a 409 with the code `email_code_required`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignIn'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      tags:
        - auth
      operationId: signOut
      summary: Revoke the calling session
      responses:
        '204':
          description: The session was revoked.
        default:
          $ref: '#/components/responses/Error'
  /billing/stores:
    get:
      tags:
        - billing
      operationId: listStores
      summary: The stores whose purchases this server can verify. The app charges through no other.
      responses:
        '200':
          description: The configured stores.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreList'
        default:
          $ref: '#/components/responses/Error'
  /billing/entitlement:
    get:
      tags:
        - billing
      operationId: getEntitlement
      summary: The caller's entitlement, after re-reading their subscriptions from the store.
      responses:
        '200':
          description: The entitlement.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
        default:
          $ref: '#/components/responses/Error'
  /billing/purchases:
    post:
      tags:
        - billing
      operationId: submitPurchase
      summary: Verifies a store purchase and credits it to the caller. Repeating it credits nothing more.
      description: 'Error codes: `invalid_receipt` (400), `purchase_pending` and `purchase_owned` (409),
        `billing_unavailable` (503).'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseReceipt'
      responses:
        '200':
          description: The entitlement, including the purchase.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
        default:
          $ref: '#/components/responses/Error'
  /billing/saver-days:
    post:
      tags:
        - billing
      operationId: spendSaver
      summary: Covers one missed day, with Pro's monthly saver first and then a purchased one.
      description: 'Writes the server-owned record `saverDays/<missedDate>`. A day that is already covered
        spends nothing. Error codes: `no_saver` and `not_coverable` (409).'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaverRequest'
      responses:
        '200':
          description: The entitlement, with the remaining savers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
        default:
          $ref: '#/components/responses/Error'
  /bot:
    post:
      tags:
        - bot
      operationId: askBot
      summary: Answer a study question from our content and the official text
      description: The status is 402 when a free user has no question left today.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BotQuestion'
      responses:
        '200':
          description: An answer, or a refusal that does not use a free question.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BotReply'
        default:
          $ref: '#/components/responses/Error'
  /bot/quota:
    get:
      tags:
        - bot
      operationId: getBotQuota
      summary: Read how many free questions are left today
      responses:
        '200':
          description: The caller's quota.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BotQuota'
        default:
          $ref: '#/components/responses/Error'
  /pilot-card:
    put:
      tags:
        - community
      operationId: updatePilotCard
      summary: Replaces the caller's card. A filtered word gives the code `objectionable_text`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PilotCardDraft'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
  /pilots/{userId}:
    get:
      tags:
        - community
      operationId: getPilotCard
      summary: A pilot's public card. It is not found when either pilot blocks the other.
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '200':
          description: The card.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PilotCard'
        default:
          $ref: '#/components/responses/Error'
  /pilots/{userId}/reports:
    post:
      tags:
        - community
      operationId: reportPilot
      summary: Reports a pilot to the operator.
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PilotReportDraft'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
  /leaderboard:
    get:
      tags:
        - community
      operationId: getLeaderboard
      summary: The top 50 of the caller's state, or the caller and all friends.
      parameters:
        - name: scope
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/LeaderboardScope'
        - name: period
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/LeaderboardPeriod'
      responses:
        '200':
          description: The ranking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leaderboard'
        default:
          $ref: '#/components/responses/Error'
  /friends:
    get:
      tags:
        - community
      operationId: listFriends
      summary: The caller's friend code, friends and blocked pilots.
      responses:
        '200':
          description: The lists, by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendList'
        default:
          $ref: '#/components/responses/Error'
    post:
      tags:
        - community
      operationId: addFriendByCode
      summary: Makes the caller and the pilot with a friend code friends.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FriendRequest'
      responses:
        '200':
          description: The friend.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PilotName'
        default:
          $ref: '#/components/responses/Error'
  /friends/{userId}:
    put:
      tags:
        - community
      operationId: addFriend
      summary: Makes the caller and a pilot friends.
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
    delete:
      tags:
        - community
      operationId: removeFriend
      summary: Ends a friendship for both pilots.
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
  /blocks/{userId}:
    put:
      tags:
        - community
      operationId: blockPilot
      summary: Blocks a pilot, and removes the friendship, links and notifications between the two.
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
    delete:
      tags:
        - community
      operationId: unblockPilot
      summary: Lifts the caller's block.
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
  /links:
    post:
      tags:
        - instructor
      operationId: createLink
      summary: Adds the student with a code to the caller's roster. The caller's role must be instructor.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkRequest'
      responses:
        '200':
          description: The student.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedStudent'
        default:
          $ref: '#/components/responses/Error'
  /links/{linkId}:
    delete:
      tags:
        - instructor
      operationId: deleteLink
      summary: Removes a link and its homework. Either party can call it.
      parameters:
        - name: linkId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
  /student-code:
    post:
      tags:
        - instructor
      operationId: rotateStudentCode
      summary: Replaces the student code in the caller's `account` record. Links stay.
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
  /students:
    get:
      tags:
        - instructor
      operationId: listStudents
      summary: The caller's roster, slipping students first.
      responses:
        '200':
          description: The roster.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Roster'
        default:
          $ref: '#/components/responses/Error'
  /students/{studentId}:
    get:
      tags:
        - instructor
      operationId: getStudent
      summary: The study progress of a linked student.
      parameters:
        - name: studentId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentDetail'
        default:
          $ref: '#/components/responses/Error'
  /homework:
    get:
      tags:
        - instructor
      operationId: listAssignments
      summary: The caller's 100 assignments with the latest due dates.
      responses:
        '200':
          description: The assignments, latest due date first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentList'
        default:
          $ref: '#/components/responses/Error'
    post:
      tags:
        - instructor
      operationId: createAssignment
      summary: Assigns homework to linked students. A retry with the same `id` assigns it once.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAssignment'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
  /homework/{assignmentId}:
    get:
      tags:
        - instructor
      operationId: getAssignment
      summary: One of the caller's assignments.
      parameters:
        - name: assignmentId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '200':
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
        default:
          $ref: '#/components/responses/Error'
    put:
      tags:
        - instructor
      operationId: updateAssignment
      summary: Replaces an assignment. Kept items keep their progress, and it is withdrawn from omitted
        students.
      parameters:
        - name: assignmentId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentDraft'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
    delete:
      tags:
        - instructor
      operationId: withdrawAssignment
      summary: Withdraws an assignment from all its students.
      parameters:
        - name: assignmentId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '204':
          description: Done.
        default:
          $ref: '#/components/responses/Error'
  /library/documents:
    get:
      tags:
        - library
      operationId: listLibraryDocuments
      summary: List the documents whose official text the server has
      responses:
        '200':
          description: Empty when the server has no FAA data.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryCatalog'
        default:
          $ref: '#/components/responses/Error'
  /library/documents/{documentId}/page:
    get:
      tags:
        - library
      operationId: getLibraryPage
      summary: Read the text at one locator
      parameters:
        - name: documentId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
        - name: locator
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 200
      responses:
        '200':
          description: The page, section, paragraph, term or task.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryPage'
        default:
          $ref: '#/components/responses/Error'
  /library/documents/{documentId}/files/{kind}:
    get:
      tags:
        - library
      operationId: downloadLibraryFile
      summary: Download a document's text or original PDF
      description: Supports the `Range` header. The status is 409 when `version` is not current.
      parameters:
        - name: documentId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
        - name: kind
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/LibraryFileKind'
        - name: version
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '200':
          description: The whole file. The text file is a JSON array of LibraryPage.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        '206':
          description: The requested range.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /library/search:
    get:
      tags:
        - library
      operationId: searchLibrary
      summary: Find the pages that contain every word of a query
      parameters:
        - name: query
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 200
        - name: documentId
          in: query
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '200':
          description: At most 50 results, best first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibrarySearchResults'
        default:
          $ref: '#/components/responses/Error'
  /account:
    delete:
      tags:
        - settings
      operationId: deleteAccount
      summary: Deletes the caller's records, links and uploaded files, and revokes every session.
      responses:
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Error'
  /account/export:
    get:
      tags:
        - settings
      operationId: exportAccount
      summary: Every database row that belongs to the caller.
      responses:
        '200':
          description: The rows, by table.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
        default:
          $ref: '#/components/responses/Error'
  /attempts:
    post:
      tags:
        - attempts
      operationId: createAttempts
      summary: Store finished attempts
      description: The server regrades each attempt. An ID that is already stored is accepted without effect.
      x-max-body-bytes: 4194304
      x-item-validation: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttemptBatch'
      responses:
        '200':
          description: One result per attempt, in request order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchResult'
        default:
          $ref: '#/components/responses/Error'
  /records:
    post:
      tags:
        - records
      operationId: editRecords
      summary: Apply edits to client-writable records
      description: Edits apply in arrival order, each `editId` once.
      x-max-body-bytes: 4194304
      x-item-validation: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordEditBatch'
      responses:
        '200':
          description: One result per edit, in request order, identified by `editId`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchResult'
        default:
          $ref: '#/components/responses/Error'
  /sync:
    get:
      tags:
        - changes
      operationId: getSyncPage
      summary: Read the attempts and records that changed after a cursor
      parameters:
        - name: cursor
          in: query
          description: The cursor of the previous page. Omit it or leave it empty to start from zero.
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 64
      responses:
        '200':
          description: At most 500 changes, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
        default:
          $ref: '#/components/responses/Error'
  /events:
    get:
      tags:
        - changes
      operationId: streamEvents
      summary: Open the websocket that prompts a sync
      description: |
        The client's first message is `{"token": "..."}`. The server sends `{"type": "sync"}` once
        authenticated and whenever the user's data changes. Close code 4401 means that the session
        is invalid.
      security: []
      responses:
        '101':
          description: The connection was upgraded.
        default:
          $ref: '#/components/responses/Error'
  /uploads:
    get:
      tags:
        - uploads
      operationId: listUploads
      summary: List the caller's jobs that are not ready, newest first
      responses:
        '200':
          description: The queued, processing and failed jobs.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadJobList'
        default:
          $ref: '#/components/responses/Error'
    post:
      tags:
        - uploads
      operationId: createUpload
      summary: Upload PDF, JPEG or PNG files of at most 20 MB and 40 pages in total
      description: A file that is empty, of another type, or an image of more than 25 megapixels is
        refused with 400 and an UploadErrorCode.
      x-max-body-bytes: 21037056
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - files
              properties:
                files:
                  type: array
                  maxItems: 40
                  items:
                    type: string
                    format: binary
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadJob'
        default:
          $ref: '#/components/responses/Error'
  /uploads/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          $ref: '#/components/schemas/Identifier'
    get:
      tags:
        - uploads
      operationId: getUpload
      summary: Poll a job
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadJob'
        default:
          $ref: '#/components/responses/Error'
    delete:
      tags:
        - uploads
      operationId: deleteUpload
      summary: Delete a job and its files
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /uploads/{id}/retry:
    post:
      tags:
        - uploads
      operationId: retryUpload
      summary: Queue a failed job again
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadJob'
        default:
          $ref: '#/components/responses/Error'
  /uploads/{id}/pages/{pageNumber}:
    get:
      tags:
        - uploads
      operationId: getUploadPage
      summary: Get the image of an original page
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Identifier'
        - name: pageNumber
          in: path
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 40
      responses:
        '200':
          description: The page, upright.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /weather/reports:
    get:
      tags:
        - weather
      operationId: listWeatherReports
      summary: Read the latest METAR and TAF of the stations nearest to a position
      parameters:
        - name: lat
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Latitude'
        - name: lon
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Longitude'
      responses:
        '200':
          description: Up to 20 stations within 100 NM, nearest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeatherReports'
        default:
          $ref: '#/components/responses/Error'
  /weather/winds:
    get:
      tags:
        - weather
      operationId: getWindsAloft
      summary: Read the winds-aloft grid inside a box
      parameters:
        - name: south
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Latitude'
        - name: north
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Latitude'
        - name: west
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Longitude'
        - name: east
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Longitude'
        - name: time
          in: query
          required: true
          schema:
            type: string
            format: date-time
      responses:
        '200':
          description: The forecast nearest to `time`. It has no levels when none is within 3 hours.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WindsAloft'
        default:
          $ref: '#/components/responses/Error'
  /weather/charts/{chartId}:
    get:
      tags:
        - weather
      operationId: getWeatherChart
      summary: Read a weather chart image
      description: Needs Pro. The status is 404 until the chart's feed has delivered an image.
      parameters:
        - name: chartId
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/WeatherChartId'
      responses:
        '200':
          description: The latest image.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeatherChart'
        default:
          $ref: '#/components/responses/Error'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: |
            `invalid` (400), `unauthorized` (401), `payment_required` (402), `forbidden` (403),
            `not_found` (404), `conflict` (409), `too_large` (413), `rate_limited` (429),
            `internal` (500), `unavailable` (503), or a code that the operation documents.
        message:
          type: string
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - ok
            - degraded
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
    CodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
    CodeVerification:
      type: object
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
    GoogleSignIn:
      type: object
      required:
        - idToken
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
    Session:
      type: object
      required:
        - token
        - userId
      properties:
        token:
          type: string
        userId:
          type: string
    Account:
      type: object
      description: Fields of the server-owned record `account/me`.
      required:
        - email
        - studentCode
      properties:
        email:
          type: string
        studentCode:
          type: string
          minLength: 6
          maxLength: 6
    StoreName:
      type: string
      enum:
        - appStore
        - googlePlay
    StoreList:
      type: object
      required:
        - stores
      properties:
        stores:
          type: array
          items:
            $ref: '#/components/schemas/StoreName'
    PurchaseReceipt:
      type: object
      required:
        - store
        - productId
        - token
      properties:
        store:
          $ref: '#/components/schemas/StoreName'
        productId:
          type: string
          minLength: 1
          maxLength: 100
        token:
          type: string
          description: The App Store's signed transaction (JWS), or Google Play's purchase token.
          minLength: 1
          maxLength: 20000
    Entitlement:
      type: object
      description: Also the fields of the server-owned record `entitlement/me`. A missing record is the
        free tier. The tier `pro` grants nothing from `expiresAt` on.
      required:
        - tier
        - trial
      properties:
        tier:
          type: string
          enum:
            - free
            - pro
            - lifetime
        trial:
          type: boolean
        expiresAt:
          type: string
          format: date-time
        willRenew:
          type: boolean
          description: A subscription will charge again, even if a lifetime purchase has replaced it.
          x-go-type-skip-optional-pointer: true
        store:
          $ref: '#/components/schemas/StoreName'
        hasUsedTrial:
          type: boolean
          x-go-type-skip-optional-pointer: true
        purchasedSaverCount:
          type: integer
          description: Purchased streak-savers that are not spent yet.
          x-go-type-skip-optional-pointer: true
        freeSaverMonth:
          type: string
          description: The latest month (YYYY-MM) whose free Pro saver is spent.
          x-go-type-skip-optional-pointer: true
    SaverRequest:
      type: object
      required:
        - missedDate
      properties:
        missedDate:
          $ref: '#/components/schemas/LocalDate'
    SaverDay:
      type: object
      description: Fields of a record in the server-owned collection `saverDays`. Its ID is the missed date.
      required:
        - source
      properties:
        source:
          type: string
          enum:
            - monthly
            - purchased
        month:
          type: string
          description: The month (YYYY-MM) in which the saver was spent.
    BotQuestion:
      type: object
      required:
        - question
      properties:
        question:
          type: string
          minLength: 1
          maxLength: 600
    BotCitation:
      type: object
      required:
        - doc
        - locator
      properties:
        doc:
          type: string
        locator:
          type: string
        heading:
          type: string
          x-go-type-skip-optional-pointer: true
        keyTerms:
          type: array
          items:
            type: string
          x-go-type-skip-optional-pointer: true
    BotReplyKind:
      type: string
      description: '`study` is our own wording and `quotation` is official text.'
      enum:
        - study
        - quotation
        - metar
        - aircraft
        - declined
    BotQuota:
      type: object
      properties:
        remainingCount:
          type: integer
          description: Absent for a Pro user.
    BotReply:
      type: object
      required:
        - kind
        - answer
        - citations
        - quota
      properties:
        kind:
          $ref: '#/components/schemas/BotReplyKind'
        title:
          type: string
          description: The heading or question that `answer` was written for.
          x-go-type-skip-optional-pointer: true
        answer:
          type: string
        citations:
          type: array
          description: Best first.
          items:
            $ref: '#/components/schemas/BotCitation'
        aircraftIds:
          type: array
          description: The aircraft whose handbook figures `answer` lists.
          x-go-name: AircraftIDs
          items:
            type: string
          x-go-type-skip-optional-pointer: true
        quota:
          $ref: '#/components/schemas/BotQuota'
    PilotRating:
      type: string
      enum:
        - student
        - sport
        - private
        - instrument
        - commercial
        - multiengine
        - helicopter
        - cfi
        - cfii
        - atp
        - remote
    PilotBadge:
      type: string
      enum:
        - stateFirst
        - stateSecond
        - stateThird
        - stateTopFive
        - weeklyTopFive
        - firstLesson
        - unitCheckride
        - knowledgeTest
        - streak7
        - streak30
        - streak100
        - xp1000
        - xp10000
        - xp50000
    PilotCardDraft:
      type: object
      required:
        - bio
        - ratings
        - aircraftIds
        - isRanked
      properties:
        bio:
          type: string
          maxLength: 280
        ratings:
          type: array
          uniqueItems: true
          items:
            $ref: '#/components/schemas/PilotRating'
        aircraftIds:
          type: array
          maxItems: 6
          uniqueItems: true
          items:
            type: string
            pattern: ^[a-z0-9-]{1,40}$
        isRanked:
          type: boolean
          description: False keeps the pilot off every leaderboard.
    PilotCard:
      type: object
      required:
        - userId
        - displayName
        - state
        - bio
        - ratings
        - aircraftIds
        - isRanked
        - xp
        - streak
        - badges
        - isFriend
      properties:
        userId:
          type: string
        displayName:
          type: string
        state:
          type: string
        bio:
          type: string
          maxLength: 280
        ratings:
          type: array
          uniqueItems: true
          items:
            $ref: '#/components/schemas/PilotRating'
        aircraftIds:
          type: array
          maxItems: 6
          uniqueItems: true
          items:
            type: string
            pattern: ^[a-z0-9-]{1,40}$
        isRanked:
          type: boolean
          description: False keeps the pilot off every leaderboard.
        xp:
          type: integer
        streak:
          type: integer
        stateRank:
          type: integer
          description: The all-time rank when it is in the top 5.
          x-go-type-skip-optional-pointer: true
        badges:
          type: array
          items:
            $ref: '#/components/schemas/PilotBadge'
        isFriend:
          type: boolean
    PilotReportReason:
      type: string
      enum:
        - name
        - bio
        - harassment
        - cheating
        - other
    PilotReportDraft:
      type: object
      required:
        - reason
        - comment
      properties:
        reason:
          $ref: '#/components/schemas/PilotReportReason'
        comment:
          type: string
          maxLength: 1000
    LeaderboardScope:
      type: string
      enum:
        - state
        - friends
    LeaderboardPeriod:
      type: string
      enum:
        - week
        - allTime
    LeaderboardRow:
      type: object
      required:
        - userId
        - displayName
        - xp
      properties:
        userId:
          type: string
        displayName:
          type: string
        xp:
          type: integer
        rank:
          type: integer
          description: Equal XP shares a rank. Absent for a pilot who is not ranked.
          x-go-type-skip-optional-pointer: true
    Leaderboard:
      type: object
      required:
        - state
        - isRanked
        - rows
        - ownRow
      properties:
        state:
          type: string
        isRanked:
          type: boolean
        rows:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardRow'
        ownRow:
          $ref: '#/components/schemas/LeaderboardRow'
    FriendRequest:
      type: object
      required:
        - code
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 16
          description: Case is ignored.
    PilotName:
      type: object
      required:
        - userId
        - displayName
      properties:
        userId:
          type: string
        displayName:
          type: string
    Friend:
      type: object
      required:
        - userId
        - displayName
        - state
        - xp
      properties:
        userId:
          type: string
        displayName:
          type: string
        state:
          type: string
        xp:
          type: integer
    FriendList:
      type: object
      required:
        - friendCode
        - friends
        - blockedPilots
      properties:
        friendCode:
          type: string
        friends:
          type: array
          items:
            $ref: '#/components/schemas/Friend'
        blockedPilots:
          type: array
          items:
            $ref: '#/components/schemas/PilotName'
    NotificationKind:
      type: string
      enum:
        - friendAdded
        - instructorLinked
        - instructorUnlinked
        - studentUnlinked
        - homeworkAssigned
        - homeworkChanged
        - homeworkWithdrawn
        - homeworkCompleted
    InboxNotification:
      type: object
      description: Fields of a record in the server-owned collection `notifications`.
      required:
        - kind
        - actorId
        - actorName
        - createdAt
      properties:
        kind:
          $ref: '#/components/schemas/NotificationKind'
        actorId:
          type: string
        actorName:
          type: string
        subjectId:
          type: string
          description: The homework ID for a student and the assignment ID for an instructor.
        subjectTitle:
          type: string
        createdAt:
          type: string
          format: date-time
    InboxState:
      type: object
      description: Fields of the client-writable record `inboxState/me`.
      required:
        - readThrough
      properties:
        readThrough:
          type: string
          format: date-time
          description: The time of the newest notification read.
    LinkRequest:
      type: object
      required:
        - code
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 16
          description: Case is ignored.
    LinkedStudent:
      type: object
      required:
        - id
        - displayName
      properties:
        id:
          type: string
        displayName:
          type: string
    InstructorLink:
      type: object
      description: Fields of a record in the server-owned collection `instructorLinks`. Its ID is the link's.
      required:
        - instructorId
        - displayName
        - createdAt
      properties:
        instructorId:
          type: string
        displayName:
          type: string
        createdAt:
          type: string
          format: date-time
    RosterStudent:
      type: object
      required:
        - id
        - linkId
        - displayName
        - courseId
        - today
        - recentActiveDates
        - inactiveDayCount
        - isInactive
        - hasOverdueHomework
        - openHomeworkCount
      properties:
        id:
          type: string
        linkId:
          type: string
        displayName:
          type: string
        courseId:
          type: string
        checkrideDate:
          type: string
          x-go-type-skip-optional-pointer: true
        today:
          $ref: '#/components/schemas/LocalDate'
        lastActiveDate:
          type: string
          x-go-type-skip-optional-pointer: true
        recentActiveDates:
          type: array
          description: The active dates of the last 7 days.
          items:
            $ref: '#/components/schemas/LocalDate'
        inactiveDayCount:
          type: integer
          description: Days since the last attempt or else since the link.
        isInactive:
          type: boolean
        hasOverdueHomework:
          type: boolean
        openHomeworkCount:
          type: integer
    Roster:
      type: object
      required:
        - students
      properties:
        students:
          type: array
          items:
            $ref: '#/components/schemas/RosterStudent'
    StudentDetail:
      type: object
      required:
        - student
        - xpByDate
        - units
        - areas
        - tests
        - checklists
        - missedQuestions
        - assignments
      properties:
        student:
          $ref: '#/components/schemas/RosterStudent'
        xpByDate:
          type: object
          description: The last 20 weeks.
          additionalProperties:
            type: integer
        units:
          type: array
          items:
            $ref: '#/components/schemas/StudentUnit'
        areas:
          type: array
          items:
            $ref: '#/components/schemas/StudentArea'
        tests:
          type: array
          items:
            $ref: '#/components/schemas/StudentResult'
        checklists:
          type: array
          items:
            $ref: '#/components/schemas/StudentResult'
        missedQuestions:
          type: array
          items:
            $ref: '#/components/schemas/MissedQuestion'
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
    StudentUnit:
      type: object
      required:
        - id
        - title
        - lessonCount
        - finishedLessonCount
        - isCheckridePassed
        - isSkipped
      properties:
        id:
          type: string
        title:
          type: string
        lessonCount:
          type: integer
        finishedLessonCount:
          type: integer
        isCheckridePassed:
          type: boolean
        isSkipped:
          type: boolean
    StudentArea:
      type: object
      description: The last 50 answers in an ACS area.
      required:
        - code
        - title
        - answerCount
        - correctCount
      properties:
        code:
          type: string
        title:
          type: string
        answerCount:
          type: integer
        correctCount:
          type: integer
    StudentResult:
      type: object
      required:
        - id
        - title
        - date
        - scorePercent
        - passed
      properties:
        id:
          type: string
        title:
          type: string
        date:
          $ref: '#/components/schemas/LocalDate'
        scorePercent:
          type: integer
        passed:
          type: boolean
    MissedQuestion:
      type: object
      required:
        - id
        - stem
        - correctAnswer
        - missCount
        - answerCount
      properties:
        id:
          type: string
        stem:
          type: string
        correctAnswer:
          type: string
        missCount:
          type: integer
        answerCount:
          type: integer
    HomeworkItemKind:
      type: string
      enum:
        - lesson
        - knowledge
        - stage
        - checkride
        - checklist
    HomeworkItem:
      type: object
      description: A lesson has `courseId` and `subjectId`, a test `courseId`, a stage check also
        `unitIds`, and a checklist only `subjectId`.
      required:
        - kind
        - title
      properties:
        kind:
          $ref: '#/components/schemas/HomeworkItemKind'
        title:
          type: string
          minLength: 1
          maxLength: 200
        courseId:
          type: string
          minLength: 1
          maxLength: 128
          x-go-type-skip-optional-pointer: true
        subjectId:
          type: string
          minLength: 1
          maxLength: 128
          x-go-type-skip-optional-pointer: true
        unitIds:
          type: array
          maxItems: 50
          x-go-type-skip-optional-pointer: true
          items:
            $ref: '#/components/schemas/Identifier'
    HomeworkResult:
      type: object
      description: The attempt that completed an item.
      required:
        - finishedAt
        - date
        - scorePercent
      properties:
        finishedAt:
          type: string
          format: date-time
        date:
          $ref: '#/components/schemas/LocalDate'
        scorePercent:
          type: integer
    HomeworkTask:
      type: object
      description: One student's progress on an item.
      required:
        - item
        - assignedAt
      properties:
        item:
          $ref: '#/components/schemas/HomeworkItem'
        assignedAt:
          type: string
          format: date-time
        result:
          $ref: '#/components/schemas/HomeworkResult'
    Homework:
      type: object
      description: Fields of a record in the server-owned collection `homework`.
      required:
        - linkId
        - title
        - note
        - dueDate
        - tasks
      properties:
        linkId:
          type: string
        title:
          type: string
        note:
          type: string
        dueDate:
          $ref: '#/components/schemas/LocalDate'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/HomeworkTask'
        completedAt:
          type: string
          format: date-time
    HomeworkState:
      type: string
      enum:
        - assigned
        - done
        - overdue
    AssignmentDraft:
      type: object
      required:
        - studentIds
        - items
        - dueDate
        - note
      properties:
        studentIds:
          type: array
          minItems: 1
          maxItems: 200
          uniqueItems: true
          items:
            $ref: '#/components/schemas/Identifier'
        items:
          type: array
          minItems: 1
          maxItems: 20
          uniqueItems: true
          items:
            $ref: '#/components/schemas/HomeworkItem'
        dueDate:
          $ref: '#/components/schemas/LocalDate'
        note:
          type: string
          maxLength: 500
    NewAssignment:
      type: object
      required:
        - id
        - studentIds
        - items
        - dueDate
        - note
      properties:
        id:
          $ref: '#/components/schemas/Identifier'
        studentIds:
          type: array
          minItems: 1
          maxItems: 200
          uniqueItems: true
          items:
            $ref: '#/components/schemas/Identifier'
        items:
          type: array
          minItems: 1
          maxItems: 20
          uniqueItems: true
          items:
            $ref: '#/components/schemas/HomeworkItem'
        dueDate:
          $ref: '#/components/schemas/LocalDate'
        note:
          type: string
          maxLength: 500
    AssignmentStudent:
      type: object
      required:
        - id
        - displayName
        - state
        - isLate
        - tasks
      properties:
        id:
          type: string
        displayName:
          type: string
        state:
          $ref: '#/components/schemas/HomeworkState'
        isLate:
          type: boolean
          description: Done after the due date.
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/HomeworkTask'
    Assignment:
      type: object
      required:
        - id
        - title
        - note
        - dueDate
        - items
        - students
      properties:
        id:
          type: string
        title:
          type: string
        note:
          type: string
        dueDate:
          $ref: '#/components/schemas/LocalDate'
        items:
          type: array
          items:
            $ref: '#/components/schemas/HomeworkItem'
        students:
          type: array
          items:
            $ref: '#/components/schemas/AssignmentStudent'
    AssignmentList:
      type: object
      required:
        - assignments
      properties:
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
    LibraryFileKind:
      type: string
      enum:
        - text
        - pdf
      x-enum-varnames:
        - Text
        - PDF
    LibraryFile:
      type: object
      required:
        - sizeBytes
        - version
      properties:
        sizeBytes:
          type: integer
        version:
          type: string
    LibraryCatalogEntry:
      type: object
      required:
        - id
        - text
      properties:
        id:
          type: string
        text:
          $ref: '#/components/schemas/LibraryFile'
        pdf:
          $ref: '#/components/schemas/LibraryFile'
    LibraryCatalog:
      type: object
      required:
        - documents
      properties:
        documents:
          type: array
          items:
            $ref: '#/components/schemas/LibraryCatalogEntry'
    LibraryPage:
      type: object
      required:
        - locator
        - text
      properties:
        locator:
          type: string
        endLocator:
          type: string
        heading:
          type: string
        pdfPage:
          type: integer
        url:
          type: string
        text:
          type: string
    LibrarySearchResult:
      type: object
      required:
        - doc
        - locator
        - snippet
      properties:
        doc:
          type: string
        locator:
          type: string
        heading:
          type: string
        snippet:
          type: string
    LibrarySearchResults:
      type: object
      required:
        - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LibrarySearchResult'
    LibraryBookmark:
      type: object
      description: The fields of a record in the `libraryBookmarks` collection.
      additionalProperties: false
      required:
        - doc
        - locator
        - heading
        - createdAt
      properties:
        doc:
          type: string
          minLength: 1
          maxLength: 100
        locator:
          type: string
          minLength: 1
          maxLength: 200
        heading:
          type: string
          maxLength: 500
        createdAt:
          type: string
          format: date-time
    LogHours:
      type: number
      format: double
      minimum: 0
      maximum: 50000
    LogCount:
      type: integer
      minimum: 0
      maximum: 50000
    CategoryClass:
      type: string
      enum:
        - ASEL
        - AMEL
        - ASES
        - AMES
        - helicopter
        - glider
    LogEntry:
      type: object
      description: |
        Fields of a record in the client-writable collection `logEntries`. An absent number is 0.
        Landings include the full-stop ones.
      required:
        - date
        - hours
      properties:
        date:
          $ref: '#/components/schemas/LocalDate'
        loggedAt:
          type: string
          format: date-time
        aircraftId:
          $ref: '#/components/schemas/Identifier'
        hours:
          $ref: '#/components/schemas/LogHours'
        picHours:
          $ref: '#/components/schemas/LogHours'
        sicHours:
          $ref: '#/components/schemas/LogHours'
        soloHours:
          $ref: '#/components/schemas/LogHours'
        dualHours:
          $ref: '#/components/schemas/LogHours'
        crossCountryHours:
          $ref: '#/components/schemas/LogHours'
        nightHours:
          $ref: '#/components/schemas/LogHours'
        actualInstrumentHours:
          $ref: '#/components/schemas/LogHours'
        simulatedInstrumentHours:
          $ref: '#/components/schemas/LogHours'
        simulatorHours:
          $ref: '#/components/schemas/LogHours'
        groundHours:
          $ref: '#/components/schemas/LogHours'
        dayTakeoffs:
          $ref: '#/components/schemas/LogCount'
        dayLandings:
          $ref: '#/components/schemas/LogCount'
        dayFullStopLandings:
          $ref: '#/components/schemas/LogCount'
        nightTakeoffs:
          $ref: '#/components/schemas/LogCount'
        nightLandings:
          $ref: '#/components/schemas/LogCount'
        nightFullStopLandings:
          $ref: '#/components/schemas/LogCount'
        approaches:
          $ref: '#/components/schemas/LogCount'
        holds:
          type: boolean
        tracking:
          type: boolean
        isFlightReview:
          type: boolean
        isCheckride:
          type: boolean
        isIpc:
          type: boolean
        isSfar73Endorsement:
          type: boolean
        isBroughtForward:
          type: boolean
        route:
          type: string
          maxLength: 200
        approachDetails:
          type: string
          maxLength: 500
        instructorName:
          type: string
          maxLength: 100
        safetyPilot:
          type: string
          maxLength: 100
        remarks:
          type: string
          maxLength: 2000
    LogAircraft:
      type: object
      description: Fields of a record in the client-writable collection `logAircraft`.
      required:
        - registration
        - type
      properties:
        registration:
          type: string
          minLength: 1
          maxLength: 30
        type:
          type: string
          maxLength: 60
        categoryClass:
          $ref: '#/components/schemas/CategoryClass'
        isTailwheel:
          type: boolean
        isSimulator:
          type: boolean
        requiresTypeRating:
          type: boolean
    PilotCredentials:
      type: object
      description: Fields of the client-writable record `pilotCredentials/me`.
      properties:
        certificateLevel:
          type: string
          enum:
            - student
            - private
            - commercial
            - atp
        ratedClasses:
          type: array
          maxItems: 6
          items:
            $ref: '#/components/schemas/CategoryClass'
        instrumentCategories:
          type: array
          maxItems: 2
          items:
            type: string
            enum:
              - airplane
              - helicopter
        medicalClass:
          type: string
          enum:
            - first
            - second
            - third
        wasUnder40AtExam:
          type: boolean
        soloAircraftType:
          type: string
          maxLength: 60
        isAtpMultiengineTest:
          type: boolean
        medicalExamDate:
          $ref: '#/components/schemas/LocalDate'
        basicMedCourseDate:
          $ref: '#/components/schemas/LocalDate'
        basicMedExamDate:
          $ref: '#/components/schemas/LocalDate'
        soloEndorsementDate:
          $ref: '#/components/schemas/LocalDate'
        knowledgeTestDate:
          $ref: '#/components/schemas/LocalDate'
        remotePilotDate:
          $ref: '#/components/schemas/LocalDate'
    Waypoint:
      type: object
      required:
        - ident
        - name
        - kind
        - lat
        - lon
      properties:
        ident:
          type: string
          minLength: 1
          maxLength: 8
        name:
          type: string
          maxLength: 120
        kind:
          type: string
          enum:
            - airport
            - navaid
            - fix
        lat:
          type: number
          minimum: -90
          maximum: 90
        lon:
          type: number
          minimum: -180
          maximum: 180
        elevationFt:
          type: integer
          description: Airports only.
    TypedWind:
      type: object
      description: A wind that replaces the forecast on the leg between two waypoints.
      required:
        - fromIdent
        - toIdent
        - windDirectionDeg
        - windSpeedKt
      properties:
        fromIdent:
          type: string
          maxLength: 8
        toIdent:
          type: string
          maxLength: 8
        windDirectionDeg:
          type: number
          minimum: 0
          maximum: 360
        windSpeedKt:
          type: number
          minimum: 0
          maximum: 250
    FlightPlan:
      type: object
      description: Fields of a record in the client-writable collection `flightPlans`.
      required:
        - rules
        - aircraftId
        - altitudeFt
        - waypoints
        - updatedAt
      properties:
        rules:
          type: string
          enum:
            - VFR
            - IFR
        aircraftId:
          $ref: '#/components/schemas/Identifier'
        altitudeFt:
          type: integer
          minimum: 100
          maximum: 17999
        waypoints:
          type: array
          minItems: 2
          maxItems: 30
          items:
            $ref: '#/components/schemas/Waypoint'
        alternate:
          $ref: '#/components/schemas/Waypoint'
        departureAt:
          type: string
          format: date-time
          description: Absent for a departure now.
        trueAirspeedKt:
          type: number
          minimum: 20
          maximum: 500
          description: Replaces the handbook's figure.
        fuelFlowGph:
          type: number
          minimum: 0.5
          maximum: 200
          description: Replaces the handbook's figure.
        usableFuelGal:
          type: number
          minimum: 1
          maximum: 1000
          description: Absent for full standard tanks.
        typedWinds:
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/TypedWind'
        legs:
          type: array
          description: The nav log as last computed. Empty when a leg cannot be flown.
          maxItems: 29
          items:
            type: object
            required:
              - tc
              - wca
              - gs
              - minutes
              - fuelGal
            properties:
              tc:
                type: number
              wca:
                type: number
              gs:
                type: number
              minutes:
                type: number
              fuelGal:
                type: number
        minimumsResult:
          type: array
          description: The personal minimums as last checked.
          maxItems: 8
          items:
            type: object
            required:
              - item
              - status
            properties:
              item:
                type: string
                maxLength: 40
              status:
                type: string
                enum:
                  - pass
                  - warn
                  - fail
                  - unknown
        updatedAt:
          type: string
          format: date-time
    PersonalMinimums:
      type: object
      description: Fields of the record `me` in the client-writable collection `personalMinimums`.
      required:
        - ceilingFt
        - visibilitySm
        - windKt
        - crosswindKt
      properties:
        ceilingFt:
          type: integer
          minimum: 0
          maximum: 12000
        visibilitySm:
          type: number
          minimum: 0
          maximum: 10
        windKt:
          type: integer
          minimum: 0
          maximum: 60
        crosswindKt:
          type: integer
          minimum: 0
          maximum: 40
    QuestionBookmark:
      type: object
      description: Fields of a record in the client-writable collection `questionBookmarks`. Its ID is the
        question's.
      required:
        - createdAt
      properties:
        createdAt:
          type: string
          format: date-time
    TestReport:
      type: object
      description: Fields of a record in the client-writable collection `testReports`. Its ID is the course's.
      required:
        - acsCodes
      properties:
        acsCodes:
          type: array
          description: The codes that the student's FAA knowledge test report lists as missed.
          maxItems: 125
          items:
            type: string
            maxLength: 32
    ProblemReport:
      type: object
      description: Fields of a record in the client-writable collection `problemReports`.
      required:
        - questionId
        - reason
        - comment
        - createdAt
      additionalProperties: false
      properties:
        questionId:
          $ref: '#/components/schemas/Identifier'
        reason:
          type: string
          enum:
            - wrongAnswer
            - unclear
            - translation
            - other
        comment:
          type: string
          maxLength: 1000
        createdAt:
          type: string
          format: date-time
    AccountExport:
      type: object
      required:
        - exportedAt
        - tables
      properties:
        exportedAt:
          type: string
          format: date-time
        tables:
          type: object
          additionalProperties:
            type: array
            items:
              type: object
              additionalProperties: true
    ReminderPreferences:
      type: object
      description: Fields of the record `me` in the client-writable collection `reminderPreferences`. The
        app has a default for each missing field.
      properties:
        daily:
          type: boolean
        time:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        homework:
          type: boolean
        friends:
          type: boolean
    AttemptKind:
      type: string
      enum:
        - lesson
        - unitCheckride
        - drill
        - review
        - placement
        - knowledge
        - stage
        - checkride
        - checklist
        - game
        - scenario
        - oral
        - trainer
    Answer:
      type: object
      required:
        - questionId
        - chosenKey
        - correct
      properties:
        questionId:
          $ref: '#/components/schemas/Identifier'
        chosenKey:
          type: string
          nullable: true
          enum:
            - A
            - B
            - C
            - null
          x-go-type: string
          description: Null when the question was not answered.
        correct:
          type: boolean
        acsCode:
          type: string
          maxLength: 32
    Attempt:
      type: object
      required:
        - id
        - kind
        - startedAt
        - finishedAt
        - localDate
        - timeZone
        - durationSec
        - answers
        - scoreByAcs
        - passed
      properties:
        id:
          $ref: '#/components/schemas/Identifier'
        kind:
          $ref: '#/components/schemas/AttemptKind'
        courseId:
          $ref: '#/components/schemas/Identifier'
        subjectId:
          $ref: '#/components/schemas/Identifier'
        startedAt:
          type: string
          format: date-time
        finishedAt:
          type: string
          format: date-time
        localDate:
          $ref: '#/components/schemas/LocalDate'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        durationSec:
          type: integer
          minimum: 0
        answers:
          type: array
          maxItems: 200
          items:
            $ref: '#/components/schemas/Answer'
        scoreByAcs:
          type: object
          description: Percent correct by ACS area, such as `PA.I`.
          maxProperties: 64
          additionalProperties:
            type: number
            format: double
            minimum: 0
            maximum: 100
        passed:
          type: boolean
        scorePercent:
          type: number
          format: double
          minimum: 0
          maximum: 100
        details:
          type: object
          description: At most 16 KB, defined by the feature that made the attempt.
          additionalProperties: true
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
    SyncedAttempt:
      x-go-type: json.RawMessage
      allOf:
        - $ref: '#/components/schemas/Attempt'
        - type: object
          required:
            - xp
          properties:
            xp:
              type: integer
    AttemptBatch:
      type: object
      required:
        - attempts
      properties:
        attempts:
          type: array
          maxItems: 100
          items:
            $ref: '#/components/schemas/Attempt'
    RecordEdit:
      type: object
      required:
        - editId
        - collection
        - id
        - baseSequence
      properties:
        editId:
          $ref: '#/components/schemas/Identifier'
        collection:
          $ref: '#/components/schemas/Identifier'
        id:
          $ref: '#/components/schemas/Identifier'
        fields:
          type: object
          description: The changed top-level fields. Null removes a field.
          additionalProperties: true
          x-go-type-skip-optional-pointer: true
        baseFields:
          type: object
          description: |
            The values that the changed array fields had before the edit. In `ownChecklists`, only the
            difference from them is applied to `tabs`. Without them, a field is replaced whole.
          additionalProperties: true
          x-go-type-skip-optional-pointer: true
        deleted:
          type: boolean
          x-go-type-skip-optional-pointer: true
        baseSequence:
          type: integer
          format: int64
          minimum: 0
          description: |
            The record's sequence when the device last synced it, or 0. A delete is ignored when
            another session changed the record after it.
    RecordEditBatch:
      type: object
      required:
        - edits
      properties:
        edits:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/RecordEdit'
    ItemResult:
      type: object
      x-go-type: httpapi.ItemResult
      x-go-type-import:
        path: runup/server/internal/httpapi
      required:
        - id
        - status
      properties:
        id:
          type: string
        status:
          type: string
          enum:
            - accepted
            - rejected
        message:
          type: string
    BatchResult:
      type: object
      required:
        - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ItemResult'
    SyncedRecord:
      type: object
      required:
        - collection
        - id
        - fields
        - deleted
        - sequence
      properties:
        collection:
          type: string
        id:
          type: string
        fields:
          type: object
          additionalProperties: true
          x-go-type: json.RawMessage
        deleted:
          type: boolean
        sequence:
          type: integer
          format: int64
    SyncPage:
      type: object
      required:
        - cursor
        - hasMore
        - reset
        - attempts
        - records
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        reset:
          type: boolean
          description: |
            The database was restored. This page starts from zero, and the device uploads what the
            server lacks.
        attempts:
          type: array
          items:
            $ref: '#/components/schemas/SyncedAttempt'
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncedRecord'
    Profile:
      type: object
      description: Fields of the client-writable record `profile/me`.
      required:
        - displayName
        - role
        - language
        - certificate
        - category
        - courseId
        - homeAirport
        - state
        - timeZone
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        role:
          type: string
          enum:
            - student
            - instructor
        language:
          type: string
          enum:
            - en
            - es
        certificate:
          type: string
          enum:
            - private
            - instrument
            - commercial
            - multiengine
            - instructor
            - atp
            - drone
        category:
          type: string
          enum:
            - airplane
            - helicopter
            - drone
        courseId:
          $ref: '#/components/schemas/Identifier'
        homeAirport:
          type: string
          minLength: 1
          maxLength: 8
        state:
          type: string
          maxLength: 2
        checkrideDate:
          $ref: '#/components/schemas/LocalDate'
        timeZone:
          $ref: '#/components/schemas/TimeZone'
    UploadState:
      type: string
      enum:
        - queued
        - processing
        - ready
        - failed
    UploadErrorCode:
      type: string
      enum:
        - empty_file
        - unsupported_type
        - too_large
        - too_many_pages
        - image_too_large
        - encrypted
        - corrupt
        - no_text
        - not_checklist
        - too_many_items
        - ocr_unavailable
        - timeout
        - internal
    UploadJob:
      type: object
      required:
        - id
        - state
        - fileName
        - fileCount
        - createdAt
      properties:
        id:
          type: string
        state:
          $ref: '#/components/schemas/UploadState'
        fileName:
          type: string
          description: The client's name for the first file.
        fileCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        error:
          type: string
          description: The reason for a failure in the user's words.
        errorCode:
          $ref: '#/components/schemas/UploadErrorCode'
        checklistId:
          type: string
          description: The ID of the record in `ownChecklists`.
        checklist:
          $ref: '#/components/schemas/OwnChecklist'
    UploadJobList:
      type: object
      required:
        - jobs
      properties:
        jobs:
          type: array
          items:
            $ref: '#/components/schemas/UploadJob'
    OwnChecklist:
      type: object
      description: Fields of a record in the client-writable collection `ownChecklists`. An uploaded one
        has its job's ID.
      required:
        - title
        - tabs
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        tabs:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/OwnChecklistTab'
        pageCount:
          type: integer
          description: The number of original pages. Absent for a checklist that was started from blank.
          maximum: 40
          x-go-type-skip-optional-pointer: true
        otherLines:
          type: array
          description: Text of the original that is in no item, such as titles and footers.
          maxItems: 1000
          items:
            $ref: '#/components/schemas/OwnChecklistLine'
          x-go-type-skip-optional-pointer: true
    OwnChecklistTab:
      type: object
      required:
        - id
        - name
        - category
        - items
      properties:
        id:
          $ref: '#/components/schemas/Identifier'
        name:
          type: string
          minLength: 1
          maxLength: 40
        category:
          type: string
          enum:
            - normal
            - abnormal
            - emergency
        items:
          type: array
          maxItems: 1500
          items:
            $ref: '#/components/schemas/OwnChecklistItem'
    OwnChecklistItem:
      type: object
      required:
        - id
        - action
        - response
      properties:
        id:
          $ref: '#/components/schemas/Identifier'
        action:
          type: string
          maxLength: 1000
        response:
          type: string
          maxLength: 1000
        section:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
          description: The heading that consecutive items share.
        condition:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
        detail:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
        pageNumber:
          type: integer
          maximum: 40
          x-go-type-skip-optional-pointer: true
        isUncertain:
          type: boolean
          x-go-type-skip-optional-pointer: true
    OwnChecklistLine:
      type: object
      required:
        - text
        - pageNumber
      properties:
        text:
          type: string
          maxLength: 1000
        pageNumber:
          type: integer
          maximum: 40
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    RawReport:
      type: object
      required:
        - text
        - issuedAt
      properties:
        text:
          type: string
        issuedAt:
          type: string
          format: date-time
    StationReports:
      type: object
      required:
        - station
        - distanceNm
      properties:
        station:
          type: string
        distanceNm:
          type: number
          format: double
        metar:
          $ref: '#/components/schemas/RawReport'
        taf:
          $ref: '#/components/schemas/RawReport'
    WeatherReports:
      type: object
      required:
        - isSample
        - stations
      properties:
        isSample:
          type: boolean
          description: True when the data is generated for development.
        stations:
          type: array
          items:
            $ref: '#/components/schemas/StationReports'
    WindPoint:
      type: object
      required:
        - lat
        - lon
        - windDirectionDeg
        - windSpeedKt
      properties:
        lat:
          $ref: '#/components/schemas/Latitude'
        lon:
          $ref: '#/components/schemas/Longitude'
        windDirectionDeg:
          type: number
          format: double
          description: Relative to true north.
        windSpeedKt:
          type: number
          format: double
    WindLevel:
      type: object
      required:
        - altitudeFt
        - fetchedAt
        - points
      properties:
        altitudeFt:
          type: integer
        fetchedAt:
          type: string
          format: date-time
        points:
          type: array
          items:
            $ref: '#/components/schemas/WindPoint'
    WindsAloft:
      type: object
      required:
        - isSample
        - levels
      properties:
        isSample:
          type: boolean
        levels:
          type: array
          items:
            $ref: '#/components/schemas/WindLevel'
    WeatherChartId:
      type: string
      enum:
        - surface
        - prog12
        - prog24
        - clouds
        - sierra
        - tango
        - zulu
        - sigmet
        - radar
    WeatherChart:
      type: object
      required:
        - isSample
        - contentType
        - image
        - fetchedAt
      properties:
        isSample:
          type: boolean
        contentType:
          type: string
        image:
          type: string
          format: byte
        fetchedAt:
          type: string
          format: date-time
