paths:
  /library/documents:
    get:
      tags: [library]
      operationId: listLibraryDocuments
      summary: List the documents whose official text the server has
      responses:
        '200':
          description: Empty when the server has no FAA data.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LibraryCatalog' }
        default: { $ref: '#/components/responses/Error' }
  /library/documents/{documentId}/page:
    get:
      tags: [library]
      operationId: getLibraryPage
      summary: Read the text at one locator
      parameters:
        - { name: documentId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
        - { name: locator, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
      responses:
        '200':
          description: The page, section, paragraph, term or task.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LibraryPage' }
        default: { $ref: '#/components/responses/Error' }
  /library/documents/{documentId}/files/{kind}:
    get:
      tags: [library]
      operationId: downloadLibraryFile
      summary: Download a document's text or original PDF
      description: Supports the `Range` header. The status is 409 when `version` is not current.
      parameters:
        - { name: documentId, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/LibraryFileKind' } }
        - { name: version, in: query, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '200':
          description: The whole file. The text file is a JSON array of LibraryPage.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /library/search:
    get:
      tags: [library]
      operationId: searchLibrary
      summary: Find the pages that contain every word of a query
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
        - { name: documentId, in: query, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '200':
          description: At most 50 results, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LibrarySearchResults' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LibraryFileKind:
      type: string
      enum: [text, pdf]
      x-enum-varnames: [Text, PDF]
    LibraryFile:
      type: object
      required: [sizeBytes, version]
      properties:
        sizeBytes: { type: integer }
        version: { type: string }
    LibraryCatalogEntry:
      type: object
      required: [id, text]
      properties:
        id: { type: string }
        text: { $ref: '#/components/schemas/LibraryFile' }
        pdf: { $ref: '#/components/schemas/LibraryFile' }
    LibraryCatalog:
      type: object
      required: [documents]
      properties:
        documents:
          type: array
          items: { $ref: '#/components/schemas/LibraryCatalogEntry' }
    LibraryPage:
      type: object
      required: [locator, text]
      properties:
        locator: { type: string }
        endLocator: { type: string }
        heading: { type: string }
        pdfPage: { type: integer }
        url: { type: string }
        text: { type: string }
    LibrarySearchResult:
      type: object
      required: [doc, locator, snippet]
      properties:
        doc: { type: string }
        locator: { type: string }
        heading: { type: string }
        snippet: { type: string }
    LibrarySearchResults:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/LibrarySearchResult' }
    LibraryBookmark:
      type: object
      description: The fields of a record in the `libraryBookmarks` collection.
      additionalProperties: false
      required: [doc, locator, heading, createdAt]
      properties:
        doc: { type: string, minLength: 1, maxLength: 100 }
        locator: { type: string, minLength: 1, maxLength: 200 }
        heading: { type: string, maxLength: 500 }
        createdAt: { type: string, format: date-time }
