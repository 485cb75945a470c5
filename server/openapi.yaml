openapi: 3.0.3
info:
  title: Sahi Fuel station feed
  version: 1.0.0
  description: |
    Serves the station dataset and accepts riders' reports. There is no
    authentication, and no request carries a position or a device identifier.
    Dates are Indian calendar days (UTC+05:30).
paths:
  /stations:
    get:
      operationId: getStations
      summary: Every station with an E0, E85 or E100 product, with all its petrol products.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The feed, encoded as Brotli, gzip or identity.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StationFeed' }
        '304': { $ref: '#/components/responses/NotModified' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /stations/e20:
    get:
      operationId: getE20Stations
      summary: Every station that lists only E20 products, in columnar blocks.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: |
            Newline-delimited JSON: one `E20Header` line, then `blockCount`
            `E20Block` lines. Every line ends with a line feed. Stations are
            ordered along a Hilbert curve, so adjacent rows are close together.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/x-ndjson:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/E20Header'
                  - $ref: '#/components/schemas/E20Block'
        '304': { $ref: '#/components/responses/NotModified' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /stations/e20/meta:
    get:
      operationId: getE20Meta
      summary: The version and size of `/stations/e20`.
      responses:
        '200':
          description: The current payload's description.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/E20Meta' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /places:
    get:
      operationId: getPlaces
      summary: The centres of towns, neighbourhoods and PIN codes.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The centres, encoded as Brotli, gzip or identity.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Places' }
        '304': { $ref: '#/components/responses/NotModified' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /roads:
    get:
      operationId: getRoads
      summary: The highway network as a junction graph, on which the app plans trips.
      parameters:
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The network, encoded as Brotli, gzip or identity.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roads' }
        '304': { $ref: '#/components/responses/NotModified' }
        '404':
          description: The operator has imported no roads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /reports:
    post:
      operationId: createReport
      summary: Report a station whose listing is wrong. Idempotent on `localId`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '200': { $ref: '#/components/responses/AlreadyStored' }
        '201': { $ref: '#/components/responses/Stored' }
        '400': { $ref: '#/components/responses/Invalid' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /confirmations:
    post:
      operationId: createConfirmation
      summary: State that a rider found a grade at a station. Idempotent on `localId`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmationRequest' }
      responses:
        '200': { $ref: '#/components/responses/AlreadyStored' }
        '201': { $ref: '#/components/responses/Stored' }
        '400': { $ref: '#/components/responses/Invalid' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /finds:
    post:
      operationId: createFind
      summary: State that a station sells a product that it does not list. Idempotent on `localId`.
      description: A find waits for a maintainer, and alone publishes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FindRequest' }
      responses:
        '200': { $ref: '#/components/responses/AlreadyStored' }
        '201': { $ref: '#/components/responses/Stored' }
        '400': { $ref: '#/components/responses/Invalid' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /updates:
    get:
      operationId: getUpdates
      summary: A WebSocket that announces the version of `/stations`.
      responses:
        '101':
          description: |
            The server sends one `VersionAnnouncement` text message on connection
            and one after every change. The client sends no messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VersionAnnouncement' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /healthz:
    get:
      operationId: getHealth
      summary: Whether this instance can serve the feed.
      responses:
        '200':
          description: The feed is in memory. `database` is `down` while MySQL is unreachable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503': { $ref: '#/components/responses/Unavailable' }
components:
  parameters:
    IfNoneMatch:
      name: If-None-Match
      in: header
      required: false
      description: The `ETag` of the client's copy.
      schema: { type: string }
  headers:
    ETag:
      description: '`W/"<version>"`, equal on every instance that serves the same data.'
      schema: { type: string }
  responses:
    NotModified:
      description: The client's copy is current.
    Stored:
      description: Committed to the database.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Receipt' }
    AlreadyStored:
      description: This `localId` was committed earlier.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Receipt' }
    Invalid:
      description: The body is malformed, a field is invalid, or `stationId` never existed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooLarge:
      description: The body exceeds 8 KB.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: Overload, rate limit, database failure or no data yet. Retry later.
      headers:
        Retry-After:
          description: Seconds to wait.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Grade:
      type: string
      enum: [E0, E20, E85, E100]
    Confidence:
      type: string
      description: '`high` up to 7 days after verification, `medium` up to 30, then `low`.'
      enum: [high, medium, low]
    StationFeed:
      type: object
      required: [meta, stations, products]
      properties:
        meta: { $ref: '#/components/schemas/DatasetMeta' }
        stations:
          type: array
          items: { $ref: '#/components/schemas/Station' }
        products:
          type: array
          items: { $ref: '#/components/schemas/StationProduct' }
        e20Changes: { $ref: '#/components/schemas/E20Changes' }
    E20Changes:
      type: object
      description: |
        The stations that were corrected, closed, retired or taken out of this feed
        in the last 30 days. They override an earlier download of `/stations/e20`.
        Absent when there is none.
      required: [stations, products, removedStationIds]
      properties:
        stations:
          type: array
          description: Those that list only E20 products.
          items: { $ref: '#/components/schemas/Station' }
        products:
          type: array
          items: { $ref: '#/components/schemas/StationProduct' }
        removedStationIds:
          type: array
          description: Those that are in neither payload.
          items: { type: string }
    DatasetMeta:
      type: object
      required: [version, generatedAt, stationCount]
      properties:
        version: { type: string, description: Opaque. Changes only when the content changes. }
        generatedAt:
          type: string
          format: date-time
          description: |
            The newest locator capture, leaving out the latest days while they hold
            under 5% of the stations. Never the time of an import.
        stationCount: { type: integer }
    Station:
      type: object
      required:
        [
          id,
          name,
          brand,
          lat,
          lng,
          address,
          city,
          state,
          phone,
          sourceName,
          sourceConfirmedAt,
          confidence,
        ]
      properties:
        id: { type: string, example: iocl-100001 }
        name: { type: string }
        brand: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        address: { type: string, description: 'Without the city, state or PIN code. May be empty.' }
        city: { type: string, description: Empty when unknown. }
        state: { type: string, description: Empty when unknown. }
        pincode: { type: string, description: Six digits. Absent when unknown. }
        phone: { type: string, nullable: true, description: E.164. }
        openingHours: { $ref: '#/components/schemas/OpeningHours' }
        sourceName: { type: string }
        sourceConfirmedAt: { type: string, format: date }
        confidence: { $ref: '#/components/schemas/Confidence' }
    OpeningHours:
      type: object
      description: |
        The hours that the source lists for every day, in Indian time. Absent when
        it lists none, or they vary by day. Equal times mean 24 hours; an earlier
        `closesAt` is on the next day.
      required: [opensAt, closesAt]
      properties:
        opensAt: { type: string, example: '06:00' }
        closesAt: { type: string, example: '22:00' }
    StationProduct:
      type: object
      required:
        [stationId, grade, productName, ethanolFree, pricePerLitre, priceUpdatedAt, lastVerifiedAt]
      properties:
        stationId: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        productName: { type: string, example: XP100 }
        ethanolFree: { type: boolean }
        pricePerLitre: { type: number, format: double, nullable: true, description: INR. }
        priceUpdatedAt: { type: string, format: date, nullable: true }
        lastVerifiedAt: { type: string, format: date }
        riderConfirmedAt:
          type: string
          format: date
          description: The latest unverified rider confirmation. Absent when none is within 14 days.
        riderUnavailableAt:
          type: string
          format: date
          description: The latest unverified report that the product was not available. Absent when none is current.
        areaWide:
          type: boolean
          description: True when the brand lists the product across the station's city, which does not prove stock. Otherwise absent.
    E20Meta:
      type: object
      required:
        [formatVersion, version, generatedAt, stationCount, downloadBytes, uncompressedBytes]
      properties:
        formatVersion: { type: integer, example: 1 }
        version: { type: string }
        generatedAt: { type: string, format: date-time }
        stationCount: { type: integer }
        downloadBytes: { type: integer, description: Size with Brotli. }
        uncompressedBytes: { type: integer }
    E20Header:
      type: object
      required:
        [
          formatVersion,
          version,
          generatedAt,
          stationCount,
          blockCount,
          sources,
          states,
          productNames,
        ]
      properties:
        formatVersion: { type: integer, example: 1 }
        version: { type: string }
        generatedAt: { type: string, format: date-time }
        stationCount: { type: integer }
        blockCount: { type: integer }
        sources:
          type: array
          items: { $ref: '#/components/schemas/E20Source' }
        states:
          type: array
          description: The empty string stands for an unknown state.
          items: { type: string }
        productNames:
          type: array
          items: { type: string }
    E20Source:
      type: object
      required: [idPrefix, brand, sourceName]
      properties:
        idPrefix: { type: string, example: iocl- }
        brand: { type: string }
        sourceName: { type: string }
    E20Block:
      type: object
      description: |
        Up to 2,048 stations. A string column holds one value per station, joined
        by line feeds; an unknown value is empty. Days count from 1970-01-01.
        The four product columns hold one value per product, in station order.
      required:
        - count
        - sourceIndexes
        - outletIds
        - names
        - addresses
        - cities
        - stateIndexes
        - pincodes
        - phones
        - latDeltas
        - lngDeltas
        - confirmedDays
        - productCounts
        - productNameIndexes
        - pricesPaise
        - verifiedDayOffsets
        - priceDayOffsets
      properties:
        count: { type: integer }
        sourceIndexes: { type: array, items: { type: integer } }
        outletIds: { type: string, description: The station ID after its source's `idPrefix`. }
        names: { type: string }
        addresses: { type: string }
        cities: { type: string }
        stateIndexes: { type: array, items: { type: integer } }
        pincodes: { type: string }
        phones: { type: string, description: National numbers. Prepend `+91`. }
        latDeltas:
          type: array
          description: Difference from the previous row in 0.00001°. The first row is absolute.
          items: { type: integer }
        lngDeltas: { type: array, description: As `latDeltas`., items: { type: integer } }
        confirmedDays:
          { type: array, description: '`sourceConfirmedAt`.', items: { type: integer } }
        productCounts: { type: array, items: { type: integer } }
        productNameIndexes: { type: array, items: { type: integer } }
        pricesPaise:
          { type: array, description: 0 when no price is listed., items: { type: integer } }
        verifiedDayOffsets:
          type: array
          description: The station's confirmed day minus `lastVerifiedAt`.
          items: { type: integer }
        priceDayOffsets:
          type: array
          description: The station's confirmed day minus `priceUpdatedAt`; 0 without a price.
          items: { type: integer }
    Places:
      type: object
      required: [formatVersion, version, states, towns, pincodes, neighbourhoods]
      properties:
        formatVersion: { type: integer, example: 1 }
        version: { type: string }
        states: { type: array, items: { type: string } }
        towns: { $ref: '#/components/schemas/TownColumns' }
        pincodes: { $ref: '#/components/schemas/PincodeColumns' }
        neighbourhoods: { $ref: '#/components/schemas/NeighbourhoodColumns' }
    TownColumns:
      type: object
      description: Delta columns hold the difference from the previous row in 0.001°; the first row is absolute.
      required: [names, stateIndexes, outletCounts, latDeltas, lngDeltas]
      properties:
        names: { type: string, description: 'One name per town, joined by line feeds.' }
        stateIndexes: { type: array, items: { type: integer } }
        outletCounts:
          type: array
          description: The outlets that name the town, as their city or in their address, and half of those on the roads named after it.
          items: { type: integer }
        latDeltas: { type: array, items: { type: integer } }
        lngDeltas: { type: array, items: { type: integer } }
    PincodeColumns:
      type: object
      description: In ascending PIN code order. Delta columns are as in `TownColumns`.
      required: [codeDeltas, townIndexes, latDeltas, lngDeltas]
      properties:
        codeDeltas: { type: array, items: { type: integer } }
        townIndexes:
          type: array
          description: The row in `towns` of each PIN code's city or district.
          items: { type: integer }
        latDeltas: { type: array, items: { type: integer } }
        lngDeltas: { type: array, items: { type: integer } }
    NeighbourhoodColumns:
      type: object
      description: Places that `towns` lacks, in the order of their PIN codes. Offsets are from the PIN code's centre, in 0.005°.
      required: [countsByPincode, names, weights, latOffsets, lngOffsets]
      properties:
        countsByPincode:
          type: array
          description: For each row of `pincodes`, how many neighbourhoods it has.
          items: { type: integer }
        names: { type: string, description: 'One name per neighbourhood, joined by line feeds.' }
        weights:
          type: array
          description: Ranks places of one name, on the scale of `outletCounts`.
          items: { type: integer }
        latOffsets: { type: array, items: { type: integer } }
        lngOffsets: { type: array, items: { type: integer } }
    Roads:
      type: object
      required: [formatVersion, version, names, edges, vertices]
      properties:
        formatVersion: { type: integer, example: 1 }
        version: { type: string }
        names:
          type: array
          description: Road names, such as `NH 48`. The first is empty.
          items: { type: string }
        edges: { $ref: '#/components/schemas/RoadEdgeColumns' }
        vertices: { $ref: '#/components/schemas/RoadVertexColumns' }
    RoadEdgeColumns:
      type: object
      description: One row per two-way road between two junctions, which are numbered from 0.
      required: [fromJunctions, toJunctions, vertexCounts]
      properties:
        fromJunctions: { type: array, items: { type: integer } }
        toJunctions: { type: array, items: { type: integer } }
        vertexCounts: { type: array, items: { type: integer, minimum: 2 } }
    RoadVertexColumns:
      type: object
      description: >-
        The vertices of every edge, in edge order, each edge's from its first junction to its second.
        Delta columns hold the difference from the previous row in 0.001°; the first row is absolute.
        The length by road and the name belong to the segment that ends at the vertex, and are 0 at an edge's first vertex.
      required: [latDeltas, lngDeltas, lengthsDecametres, nameIndexes]
      properties:
        latDeltas: { type: array, items: { type: integer } }
        lngDeltas: { type: array, items: { type: integer } }
        lengthsDecametres: { type: array, items: { type: integer } }
        nameIndexes: { type: array, items: { type: integer } }
    ReportReason:
      type: string
      enum: [grade_not_available, wrong_price, closed_permanently, wrong_location, other]
    ReportRequest:
      type: object
      required: [localId, stationId, reason, createdAt]
      properties:
        localId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: 'required,uuid_rfc4122' }
        stationId:
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'required,max=64' }
        reason:
          allOf: [{ $ref: '#/components/schemas/ReportReason' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        grade:
          type: string
          nullable: true
          enum: [E0, E20, E85, E100, null]
          x-go-type: Grade
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        productName:
          type: string
          nullable: true
          maxLength: 40
          description: The product that the rider picked, as the feed names it.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=40' }
        note:
          type: string
          nullable: true
          maxLength: 300
          description: Counted in Unicode code points.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=300' }
        createdAt:
          type: string
          format: date-time
          description: The phone's clock. Any time is accepted.
          x-oapi-codegen-extra-tags: { validate: 'required,datetime=2006-01-02T15:04:05Z07:00' }
    ConfirmationRequest:
      type: object
      required: [localId, stationId, grade, createdAt]
      properties:
        localId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: 'required,uuid_rfc4122' }
        stationId:
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'required,max=64' }
        grade:
          type: string
          enum: [E0, E85, E100]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        createdAt:
          type: string
          format: date-time
          description: A time later than the receipt counts as the time of receipt.
          x-oapi-codegen-extra-tags: { validate: 'required,datetime=2006-01-02T15:04:05Z07:00' }
    FindProductName:
      type: string
      enum: [XP100, Power 100, Speed 100, E85, Ethanol 100]
    FindRequest:
      type: object
      required: [localId, stationId, productName, createdAt]
      properties:
        localId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: 'required,uuid_rfc4122' }
        stationId:
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'required,max=64' }
        productName:
          allOf: [{ $ref: '#/components/schemas/FindProductName' }]
          x-oapi-codegen-extra-tags: { validate: 'required,enum' }
        note:
          type: string
          nullable: true
          maxLength: 300
          description: Counted in Unicode code points.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=300' }
        createdAt:
          type: string
          format: date-time
          description: The phone's clock. Any time is accepted.
          x-oapi-codegen-extra-tags: { validate: 'required,datetime=2006-01-02T15:04:05Z07:00' }
    Receipt:
      type: object
      required: [localId]
      properties:
        localId: { type: string, format: uuid }
    VersionAnnouncement:
      type: object
      required: [version]
      properties:
        version: { type: string }
    Health:
      type: object
      required: [version, database, brands]
      properties:
        version: { type: string }
        database: { type: string, enum: [up, down] }
        brands:
          type: object
          description: The newest locator capture of each brand that has one, by brand code.
          additionalProperties: { $ref: '#/components/schemas/BrandHealth' }
    BrandHealth:
      type: object
      required: [capturedAt, ageSeconds]
      properties:
        capturedAt: { type: string, description: An RFC 3339 time. }
        ageSeconds: { type: integer }
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: '`limit_reached` is a 503 for a submission past the daily limit of its address.'
          enum: [invalid, too_large, not_found, unavailable, limit_reached, internal]
        message: { type: string }
        field: { type: string, description: The JSON name of the invalid field. }
