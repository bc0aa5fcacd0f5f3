paths:
  /uploads:
    get:
      tags: [uploads]
      operationId: listUploads
      summary: List the caller's jobs that are not ready, newest first
      responses:
        '200':
          description: The queued, processing and failed jobs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadJobList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [uploads]
      operationId: createUpload
      summary: Upload PDF, JPEG or PNG files of at most 20 MB and 40 pages in total
      description: A file that is empty, of another type, or an image of more than 25 megapixels is refused with 400 and an UploadErrorCode.
      x-max-body-bytes: 21037056
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [files]
              properties:
                files: { type: array, maxItems: 40, items: { type: string, format: binary } }
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadJob' }
        default: { $ref: '#/components/responses/Error' }
  /uploads/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
    get:
      tags: [uploads]
      operationId: getUpload
      summary: Poll a job
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadJob' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [uploads]
      operationId: deleteUpload
      summary: Delete a job and its files
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /uploads/{id}/retry:
    post:
      tags: [uploads]
      operationId: retryUpload
      summary: Queue a failed job again
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadJob' }
        default: { $ref: '#/components/responses/Error' }
  /uploads/{id}/pages/{pageNumber}:
    get:
      tags: [uploads]
      operationId: getUploadPage
      summary: Get the image of an original page
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
        - { name: pageNumber, in: path, required: true, schema: { type: integer, minimum: 1, maximum: 40 } }
      responses:
        '200':
          description: The page, upright.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    UploadState:
      type: string
      enum: [queued, processing, ready, failed]
    UploadErrorCode:
      type: string
      enum: [empty_file, unsupported_type, too_large, too_many_pages, image_too_large, encrypted, corrupt, no_text, not_checklist, too_many_items, ocr_unavailable, timeout, internal]
    UploadJob:
      type: object
      required: [id, state, fileName, fileCount, createdAt]
      properties:
        id: { type: string }
        state: { $ref: '#/components/schemas/UploadState' }
        fileName: { type: string, description: The client's name for the first file. }
        fileCount: { type: integer }
        createdAt: { type: string, format: date-time }
        error: { type: string, description: The reason for a failure in the user's words. }
        errorCode: { $ref: '#/components/schemas/UploadErrorCode' }
        checklistId: { type: string, description: The ID of the record in `ownChecklists`. }
        checklist: { $ref: '#/components/schemas/OwnChecklist' }
    UploadJobList:
      type: object
      required: [jobs]
      properties:
        jobs: { type: array, items: { $ref: '#/components/schemas/UploadJob' } }
    OwnChecklist:
      type: object
      description: Fields of a record in the client-writable collection `ownChecklists`. An uploaded one has its job's ID.
      required: [title, tabs]
      properties:
        title: { type: string, minLength: 1, maxLength: 120 }
        tabs: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/OwnChecklistTab' } }
        pageCount:
          type: integer
          description: The number of original pages. Absent for a checklist that was started from blank.
          maximum: 40
          x-go-type-skip-optional-pointer: true
        otherLines:
          type: array
          description: Text of the original that is in no item, such as titles and footers.
          maxItems: 1000
          items: { $ref: '#/components/schemas/OwnChecklistLine' }
          x-go-type-skip-optional-pointer: true
    OwnChecklistTab:
      type: object
      required: [id, name, category, items]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        name: { type: string, minLength: 1, maxLength: 40 }
        category: { type: string, enum: [normal, abnormal, emergency] }
        items: { type: array, maxItems: 1500, items: { $ref: '#/components/schemas/OwnChecklistItem' } }
    OwnChecklistItem:
      type: object
      required: [id, action, response]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        action: { type: string, maxLength: 1000 }
        response: { type: string, maxLength: 1000 }
        section: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true, description: The heading that consecutive items share. }
        condition: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
        detail: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
        pageNumber: { type: integer, maximum: 40, x-go-type-skip-optional-pointer: true }
        isUncertain: { type: boolean, x-go-type-skip-optional-pointer: true }
    OwnChecklistLine:
      type: object
      required: [text, pageNumber]
      properties:
        text: { type: string, maxLength: 1000 }
        pageNumber: { type: integer, maximum: 40 }
