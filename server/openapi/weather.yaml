paths:
  /weather/reports:
    get:
      tags: [weather]
      operationId: listWeatherReports
      summary: Read the latest METAR and TAF of the stations nearest to a position
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lon, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: Up to 20 stations within 100 NM, nearest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeatherReports' }
        default: { $ref: '#/components/responses/Error' }
  /weather/winds:
    get:
      tags: [weather]
      operationId: getWindsAloft
      summary: Read the winds-aloft grid inside a box
      parameters:
        - { name: south, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: north, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: west, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: east, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: time, in: query, required: true, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: The forecast nearest to `time`. It has no levels when none is within 3 hours.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WindsAloft' }
        default: { $ref: '#/components/responses/Error' }
  /weather/charts/{chartId}:
    get:
      tags: [weather]
      operationId: getWeatherChart
      summary: Read a weather chart image
      description: Needs Pro. The status is 404 until the chart's feed has delivered an image.
      parameters:
        - { name: chartId, in: path, required: true, schema: { $ref: '#/components/schemas/WeatherChartId' } }
      responses:
        '200':
          description: The latest image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeatherChart' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    RawReport:
      type: object
      required: [text, issuedAt]
      properties:
        text: { type: string }
        issuedAt: { type: string, format: date-time }
    StationReports:
      type: object
      required: [station, distanceNm]
      properties:
        station: { type: string }
        distanceNm: { type: number, format: double }
        metar: { $ref: '#/components/schemas/RawReport' }
        taf: { $ref: '#/components/schemas/RawReport' }
    WeatherReports:
      type: object
      required: [isSample, stations]
      properties:
        isSample: { type: boolean, description: True when the data is generated for development. }
        stations:
          type: array
          items: { $ref: '#/components/schemas/StationReports' }
    WindPoint:
      type: object
      required: [lat, lon, windDirectionDeg, windSpeedKt]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        windDirectionDeg: { type: number, format: double, description: Relative to true north. }
        windSpeedKt: { type: number, format: double }
    WindLevel:
      type: object
      required: [altitudeFt, fetchedAt, points]
      properties:
        altitudeFt: { type: integer }
        fetchedAt: { type: string, format: date-time }
        points:
          type: array
          items: { $ref: '#/components/schemas/WindPoint' }
    WindsAloft:
      type: object
      required: [isSample, levels]
      properties:
        isSample: { type: boolean }
        levels:
          type: array
          items: { $ref: '#/components/schemas/WindLevel' }
    WeatherChartId:
      type: string
      enum: [surface, prog12, prog24, clouds, sierra, tango, zulu, sigmet, radar]
    WeatherChart:
      type: object
      required: [isSample, contentType, image, fetchedAt]
      properties:
        isSample: { type: boolean }
        contentType: { type: string }
        image: { type: string, format: byte }
        fetchedAt: { type: string, format: date-time }
