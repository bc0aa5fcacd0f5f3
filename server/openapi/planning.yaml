paths: {}
components:
  schemas:
    Waypoint:
      type: object
      required: [ident, name, kind, lat, lon]
      properties:
        ident: { type: string, minLength: 1, maxLength: 8 }
        name: { type: string, maxLength: 120 }
        kind: { type: string, enum: [airport, navaid, fix] }
        lat: { type: number, minimum: -90, maximum: 90 }
        lon: { type: number, minimum: -180, maximum: 180 }
        elevationFt: { type: integer, description: Airports only. }
    TypedWind:
      type: object
      description: A wind that replaces the forecast on the leg between two waypoints.
      required: [fromIdent, toIdent, windDirectionDeg, windSpeedKt]
      properties:
        fromIdent: { type: string, maxLength: 8 }
        toIdent: { type: string, maxLength: 8 }
        windDirectionDeg: { type: number, minimum: 0, maximum: 360 }
        windSpeedKt: { type: number, minimum: 0, maximum: 250 }
    FlightPlan:
      type: object
      description: Fields of a record in the client-writable collection `flightPlans`.
      required: [rules, aircraftId, altitudeFt, waypoints, updatedAt]
      properties:
        rules: { type: string, enum: [VFR, IFR] }
        aircraftId: { $ref: '#/components/schemas/Identifier' }
        altitudeFt: { type: integer, minimum: 100, maximum: 17999 }
        waypoints:
          type: array
          minItems: 2
          maxItems: 30
          items: { $ref: '#/components/schemas/Waypoint' }
        alternate: { $ref: '#/components/schemas/Waypoint' }
        departureAt: { type: string, format: date-time, description: Absent for a departure now. }
        trueAirspeedKt: { type: number, minimum: 20, maximum: 500, description: Replaces the handbook's figure. }
        fuelFlowGph: { type: number, minimum: 0.5, maximum: 200, description: Replaces the handbook's figure. }
        usableFuelGal: { type: number, minimum: 1, maximum: 1000, description: Absent for full standard tanks. }
        typedWinds:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/TypedWind' }
        legs:
          type: array
          description: The nav log as last computed. Empty when a leg cannot be flown.
          maxItems: 29
          items:
            type: object
            required: [tc, wca, gs, minutes, fuelGal]
            properties:
              tc: { type: number }
              wca: { type: number }
              gs: { type: number }
              minutes: { type: number }
              fuelGal: { type: number }
        minimumsResult:
          type: array
          description: The personal minimums as last checked.
          maxItems: 8
          items:
            type: object
            required: [item, status]
            properties:
              item: { type: string, maxLength: 40 }
              status: { type: string, enum: [pass, warn, fail, unknown] }
        updatedAt: { type: string, format: date-time }
    PersonalMinimums:
      type: object
      description: Fields of the record `me` in the client-writable collection `personalMinimums`.
      required: [ceilingFt, visibilitySm, windKt, crosswindKt]
      properties:
        ceilingFt: { type: integer, minimum: 0, maximum: 12000 }
        visibilitySm: { type: number, minimum: 0, maximum: 10 }
        windKt: { type: integer, minimum: 0, maximum: 60 }
        crosswindKt: { type: integer, minimum: 0, maximum: 40 }
