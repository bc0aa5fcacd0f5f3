paths: {}
components:
  schemas:
    LogHours: { type: number, format: double, minimum: 0, maximum: 50000 }
    LogCount: { type: integer, minimum: 0, maximum: 50000 }
    CategoryClass:
      type: string
      enum: [ASEL, AMEL, ASES, AMES, helicopter, glider]
    LogEntry:
      type: object
      description: |
        Fields of a record in the client-writable collection `logEntries`. An absent number is 0.
        Landings include the full-stop ones.
      required: [date, hours]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        loggedAt: { type: string, format: date-time }
        aircraftId: { $ref: '#/components/schemas/Identifier' }
        hours: { $ref: '#/components/schemas/LogHours' }
        picHours: { $ref: '#/components/schemas/LogHours' }
        sicHours: { $ref: '#/components/schemas/LogHours' }
        soloHours: { $ref: '#/components/schemas/LogHours' }
        dualHours: { $ref: '#/components/schemas/LogHours' }
        crossCountryHours: { $ref: '#/components/schemas/LogHours' }
        nightHours: { $ref: '#/components/schemas/LogHours' }
        actualInstrumentHours: { $ref: '#/components/schemas/LogHours' }
        simulatedInstrumentHours: { $ref: '#/components/schemas/LogHours' }
        simulatorHours: { $ref: '#/components/schemas/LogHours' }
        groundHours: { $ref: '#/components/schemas/LogHours' }
        dayTakeoffs: { $ref: '#/components/schemas/LogCount' }
        dayLandings: { $ref: '#/components/schemas/LogCount' }
        dayFullStopLandings: { $ref: '#/components/schemas/LogCount' }
        nightTakeoffs: { $ref: '#/components/schemas/LogCount' }
        nightLandings: { $ref: '#/components/schemas/LogCount' }
        nightFullStopLandings: { $ref: '#/components/schemas/LogCount' }
        approaches: { $ref: '#/components/schemas/LogCount' }
        holds: { type: boolean }
        tracking: { type: boolean }
        isFlightReview: { type: boolean }
        isCheckride: { type: boolean }
        isIpc: { type: boolean }
        isSfar73Endorsement: { type: boolean }
        isBroughtForward: { type: boolean }
        route: { type: string, maxLength: 200 }
        approachDetails: { type: string, maxLength: 500 }
        instructorName: { type: string, maxLength: 100 }
        safetyPilot: { type: string, maxLength: 100 }
        remarks: { type: string, maxLength: 2000 }
    LogAircraft:
      type: object
      description: Fields of a record in the client-writable collection `logAircraft`.
      required: [registration, type]
      properties:
        registration: { type: string, minLength: 1, maxLength: 30 }
        type: { type: string, maxLength: 60 }
        categoryClass: { $ref: '#/components/schemas/CategoryClass' }
        isTailwheel: { type: boolean }
        isSimulator: { type: boolean }
        requiresTypeRating: { type: boolean }
    PilotCredentials:
      type: object
      description: Fields of the client-writable record `pilotCredentials/me`.
      properties:
        certificateLevel: { type: string, enum: [student, private, commercial, atp] }
        ratedClasses:
          type: array
          maxItems: 6
          items: { $ref: '#/components/schemas/CategoryClass' }
        instrumentCategories:
          type: array
          maxItems: 2
          items: { type: string, enum: [airplane, helicopter] }
        medicalClass: { type: string, enum: [first, second, third] }
        wasUnder40AtExam: { type: boolean }
        soloAircraftType: { type: string, maxLength: 60 }
        isAtpMultiengineTest: { type: boolean }
        medicalExamDate: { $ref: '#/components/schemas/LocalDate' }
        basicMedCourseDate: { $ref: '#/components/schemas/LocalDate' }
        basicMedExamDate: { $ref: '#/components/schemas/LocalDate' }
        soloEndorsementDate: { $ref: '#/components/schemas/LocalDate' }
        knowledgeTestDate: { $ref: '#/components/schemas/LocalDate' }
        remotePilotDate: { $ref: '#/components/schemas/LocalDate' }
