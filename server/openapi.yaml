openapi: 3.0.3
info:
  title: Laqta API
  version: 1.0.0
paths:
  /abuse-reports:
    post:
      operationId: abuseReportsCreate
      tags:
      - abuse-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AbuseReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbuseReport'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /auth/request-code:
    post:
      operationId: authRequestCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OneTimeCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /blocks:
    get:
      operationId: blocksList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - blocks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserBlockList'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /blocks/{userId}:
    put:
      operationId: blocksUpdate
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
    delete:
      operationId: blocksDestroy
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /cities:
    get:
      operationId: citiesList
      description: Enabled cities, largest first.
      tags:
      - cities
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/City'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /cities/{cityId}/districts:
    get:
      operationId: citiesDistrictsList
      description: Districts of an enabled city.
      parameters:
      - in: path
        name: cityId
        schema:
          type: string
        required: true
      tags:
      - cities
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/District'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /conversations:
    get:
      operationId: conversationsList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConversationList'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    post:
      operationId: conversationsCreate
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConversationCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /conversations/{conversationId}:
    get:
      operationId: conversationsRetrieve
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /conversations/{conversationId}/messages:
    get:
      operationId: conversationsMessagesList
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /conversations/unread-count:
    get:
      operationId: conversationsUnreadCountRetrieve
      description: Count the caller's unread messages in all conversations.
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /favourites:
    get:
      operationId: favouritesList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - favourites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingList'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /favourites/{listingId}:
    put:
      operationId: favouritesUpdate
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - favourites
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
    delete:
      operationId: favouritesDestroy
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - favourites
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /geo/resolve:
    get:
      operationId: geoResolveRetrieve
      description: The city and district of a pin, or 422 area_not_covered.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - geo
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResolvedLocation'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /health:
    get:
      operationId: healthRetrieve
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /inspections:
    get:
      operationId: inspectionsList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: listingId
        schema:
          type: string
          format: uuid
      - in: query
        name: scope
        schema:
          type: string
          enum:
          - all
          - own
      - in: query
        name: status
        schema:
          type: string
          enum:
          - assigned
          - cancelled
          - confirmed
          - inspected
          - report_ready
          - submitted
      tags:
      - inspections
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInspectionRequestList'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    post:
      operationId: inspectionsCreate
      tags:
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InspectionCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /inspections/{inspectionId}:
    get:
      operationId: inspectionsRetrieve
      parameters:
      - in: path
        name: inspectionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    patch:
      operationId: inspectionsPartialUpdate
      parameters:
      - in: path
        name: inspectionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedInspectionUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /inspections/{inspectionId}/cancel:
    post:
      operationId: inspectionsCancelCreate
      parameters:
      - in: path
        name: inspectionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InspectionCancelRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /inspections/{inspectionId}/report:
    put:
      operationId: inspectionsReportUpdate
      parameters:
      - in: path
        name: inspectionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/InspectionReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /inspections/{inspectionId}/report.pdf:
    get:
      operationId: inspectionsReportRetrieve
      description: The target of `reportUrl`. Its token authorizes it, since a browser
        sends no bearer.
      parameters:
      - in: path
        name: inspectionId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: token
        schema:
          type: string
        required: true
      tags:
      - inspections
      security:
      - {}
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /inspections/counts:
    get:
      operationId: inspectionsCountsRetrieve
      tags:
      - inspections
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionCounts'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /listings:
    get:
      operationId: listingsList
      parameters:
      - in: query
        name: areaMax
        schema:
          type: integer
      - in: query
        name: areaMin
        schema:
          type: integer
      - in: query
        name: bbox
        schema:
          type: string
      - in: query
        name: bedrooms
        schema:
          type: integer
      - in: query
        name: cityId
        schema:
          type: string
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: districtId
        schema:
          type: array
          items:
            type: string
        explode: true
        style: form
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: priceMax
        schema:
          type: integer
      - in: query
        name: priceMin
        schema:
          type: integer
      - in: query
        name: purpose
        schema:
          type: string
          enum:
          - rent
          - sale
      - in: query
        name: sort
        schema:
          type: string
          enum:
          - newest
          - price_asc
          - price_desc
      - in: query
        name: type
        schema:
          type: array
          items:
            type: string
            enum:
            - apartment
            - duplex
            - land
            - shop
            - villa
        explode: true
        style: form
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingList'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    post:
      operationId: listingsCreate
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /listings/{listingId}:
    get:
      operationId: listingsRetrieve
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    patch:
      operationId: listingsPartialUpdate
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedListingUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    delete:
      operationId: listingsDestroy
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /listings/{listingId}/phone:
    get:
      operationId: listingsPhoneRetrieve
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingPhone'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /listings/{listingId}/stats:
    get:
      operationId: listingsStatsRetrieve
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingStats'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /listings/{listingId}/view:
    post:
      operationId: listingsViewCreate
      parameters:
      - in: path
        name: listingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /listings/count:
    get:
      operationId: listingsCountRetrieve
      parameters:
      - in: query
        name: areaMax
        schema:
          type: integer
      - in: query
        name: areaMin
        schema:
          type: integer
      - in: query
        name: bbox
        schema:
          type: string
      - in: query
        name: bedrooms
        schema:
          type: integer
      - in: query
        name: cityId
        schema:
          type: string
      - in: query
        name: districtId
        schema:
          type: array
          items:
            type: string
        explode: true
        style: form
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: priceMax
        schema:
          type: integer
      - in: query
        name: priceMin
        schema:
          type: integer
      - in: query
        name: purpose
        schema:
          type: string
          enum:
          - rent
          - sale
      - in: query
        name: type
        schema:
          type: array
          items:
            type: string
            enum:
            - apartment
            - duplex
            - land
            - shop
            - villa
        explode: true
        style: form
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingCount'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /listings/map:
    get:
      operationId: listingsMapRetrieve
      parameters:
      - in: query
        name: areaMax
        schema:
          type: integer
      - in: query
        name: areaMin
        schema:
          type: integer
      - in: query
        name: bbox
        schema:
          type: string
        required: true
      - in: query
        name: bedrooms
        schema:
          type: integer
      - in: query
        name: cityId
        schema:
          type: string
      - in: query
        name: districtId
        schema:
          type: array
          items:
            type: string
        explode: true
        style: form
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: priceMax
        schema:
          type: integer
      - in: query
        name: priceMin
        schema:
          type: integer
      - in: query
        name: purpose
        schema:
          type: string
          enum:
          - rent
          - sale
      - in: query
        name: type
        schema:
          type: array
          items:
            type: string
            enum:
            - apartment
            - duplex
            - land
            - shop
            - villa
        explode: true
        style: form
      - in: query
        name: zoom
        schema:
          type: number
          format: double
          maximum: 24
          minimum: 0
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapMarkers'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /listings/nearby:
    get:
      operationId: listingsNearbyList
      parameters:
      - in: query
        name: areaMax
        schema:
          type: integer
      - in: query
        name: areaMin
        schema:
          type: integer
      - in: query
        name: bbox
        schema:
          type: string
      - in: query
        name: bedrooms
        schema:
          type: integer
      - in: query
        name: cityId
        schema:
          type: string
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: districtId
        schema:
          type: array
          items:
            type: string
        explode: true
        style: form
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: priceMax
        schema:
          type: integer
      - in: query
        name: priceMin
        schema:
          type: integer
      - in: query
        name: purpose
        schema:
          type: string
          enum:
          - rent
          - sale
      - in: query
        name: type
        schema:
          type: array
          items:
            type: string
            enum:
            - apartment
            - duplex
            - land
            - shop
            - villa
        explode: true
        style: form
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNearbyListingList'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
    delete:
      operationId: meDestroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /me/device-token:
    put:
      operationId: meDeviceTokenUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
    delete:
      operationId: meDeviceTokenDestroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ApiError'
  /me/listings:
    get:
      operationId: meListingsList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - active
          - draft
          - paused
          - processing
          - removed
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingList'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /me/listings/totals:
    get:
      operationId: meListingsTotalsRetrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnerTotals'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /me/phone:
    put:
      operationId: mePhoneUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /media:
    post:
      operationId: mediaCreate
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MediaCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /media/{mediaId}:
    get:
      operationId: mediaRetrieve
      description: Return the upload offset and processing state of the caller's media.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /media/{mediaId}/chunks:
    post:
      operationId: mediaChunksCreate
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: offset
        schema:
          type: integer
          minimum: 0
        description: Must equal receivedBytes.
        required: true
      tags:
      - media
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /media/{mediaId}/restart:
    post:
      operationId: mediaRestartCreate
      description: Reopen failed media at offset 0. Media in another state is returned
        unchanged.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
  /users/{userId}:
    get:
      operationId: usersRetrieve
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/ApiError'
components:
  schemas:
    AbuseReason:
      enum:
      - fraud
      - wrong_information
      - unavailable
      - unlicensed
      - harassment
      - spam
      - offensive
      - other
      type: string
    AbuseReport:
      type: object
      description: Names exactly one of listingId and userId. The reason "other" requires
        notes.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reason:
          $ref: '#/components/schemas/AbuseReason'
        notes:
          type: string
          maxLength: 500
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - reason
    AbuseReportRequest:
      type: object
      description: Names exactly one of listingId and userId. The reason "other" requires
        notes.
      properties:
        listingId:
          type: string
          format: uuid
          writeOnly: true
        userId:
          type: string
          format: uuid
          writeOnly: true
        reason:
          $ref: '#/components/schemas/AbuseReason'
        notes:
          type: string
          maxLength: 500
      required:
      - reason
    City:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        nameAr:
          type: string
          readOnly: true
          title: Arabic name
        nameEn:
          type: string
          readOnly: true
          title: English name
        enabled:
          type: boolean
          readOnly: true
          description: A disabled city hides its listings and accepts no new ones.
        lat:
          type: number
          format: double
          readOnly: true
          title: Centre latitude
        lng:
          type: number
          format: double
          readOnly: true
          title: Centre longitude
        bbox:
          type: array
          items:
            type: number
            format: double
          readOnly: true
          description: West, south, east, north.
      required:
      - bbox
      - enabled
      - id
      - lat
      - lng
      - nameAr
      - nameEn
    CitySummary:
      type: object
      description: |-
        A ModelSerializer for the hundreds of values on a listing page.

        It copies an undeclared field straight from the instance, where DRF would build a Field on
        every request and call it for every value. Such a field must be a string, number, boolean,
        UUID or datetime; declare any other.
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        nameAr:
          type: string
          readOnly: true
          title: Arabic name
        nameEn:
          type: string
          readOnly: true
          title: English name
      required:
      - id
      - nameAr
      - nameEn
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listingId:
          type: string
          format: uuid
          readOnly: true
        seekerId:
          type: string
          format: uuid
          readOnly: true
        advertiserId:
          type: string
          format: uuid
          readOnly: true
        lastMessageAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        chatChannelId:
          type: string
          description: The collapse key of this conversation's notifications, on the
            server and the phone.
          readOnly: true
        listing:
          allOf:
          - $ref: '#/components/schemas/ListingSummary'
          readOnly: true
        otherParty:
          allOf:
          - $ref: '#/components/schemas/Participant'
          readOnly: true
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          readOnly: true
          nullable: true
        unreadCount:
          type: integer
          readOnly: true
        readOnlyReason:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ReadOnlyReason'
          - $ref: '#/components/schemas/Null'
      required:
      - advertiserId
      - chatChannelId
      - id
      - lastMessage
      - lastMessageAt
      - listing
      - listingId
      - otherParty
      - readOnlyReason
      - seekerId
      - unreadCount
    ConversationCreateRequest:
      type: object
      properties:
        listingId:
          type: string
          format: uuid
      required:
      - listingId
    DevicePlatform:
      enum:
      - ios
      - android
      type: string
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - token
    Digits:
      enum:
      - latin
      - arabic
      type: string
    District:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        cityId:
          type: string
          readOnly: true
        nameAr:
          type: string
          readOnly: true
          title: Arabic name
        nameEn:
          type: string
          readOnly: true
          title: English name
        bbox:
          type: array
          items:
            type: number
            format: double
          readOnly: true
          description: West, south, east, north.
      required:
      - bbox
      - cityId
      - id
      - nameAr
      - nameEn
    DistrictSummary:
      type: object
      description: |-
        A ModelSerializer for the hundreds of values on a listing page.

        It copies an undeclared field straight from the instance, where DRF would build a Field on
        every request and call it for every value. Such a field must be a string, number, boolean,
        UUID or datetime; declare any other.
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        nameAr:
          type: string
          readOnly: true
          title: Arabic name
        nameEn:
          type: string
          readOnly: true
          title: English name
      required:
      - id
      - nameAr
      - nameEn
    InspectionActor:
      enum:
      - requester
      - coordinator
      - listing_withdrawal
      - account_deletion
      type: string
    InspectionCancelRequest:
      type: object
      properties:
        cancellationReason:
          type: string
          description: Required of coordinators.
          maxLength: 500
    InspectionCounts:
      type: object
      description: The number of requests in each open status.
      properties:
        submitted:
          type: integer
        confirmed:
          type: integer
        assigned:
          type: integer
        inspected:
          type: integer
      required:
      - assigned
      - confirmed
      - inspected
      - submitted
    InspectionCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listingId:
          type: string
          format: uuid
        preferredDate:
          type: string
          format: date
          description: Tomorrow to 30 days ahead, in Asia/Riyadh.
        slot:
          $ref: '#/components/schemas/InspectionSlot'
        contactPhone:
          type: string
          minLength: 1
        notes:
          type: string
          nullable: true
          maxLength: 1000
      required:
      - contactPhone
      - listingId
      - preferredDate
      - slot
    InspectionHistoryEntry:
      type: object
      description: The status and the appointment after one change.
      properties:
        status:
          $ref: '#/components/schemas/InspectionStatus'
        at:
          type: string
          format: date-time
        byId:
          type: string
          format: uuid
          nullable: true
        confirmedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - at
      - byId
      - confirmedAt
      - status
    InspectionListing:
      type: object
      description: A listing summary with its pin, which coordinators need even while
        it is paused.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/ListingType'
          readOnly: true
        purpose:
          allOf:
          - $ref: '#/components/schemas/ListingPurpose'
          readOnly: true
        rentPeriod:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RentPeriod'
          - $ref: '#/components/schemas/Null'
        priceSar:
          type: integer
          readOnly: true
        city:
          allOf:
          - $ref: '#/components/schemas/CitySummary'
          readOnly: true
        district:
          allOf:
          - $ref: '#/components/schemas/DistrictSummary'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        showPhone:
          type: boolean
          readOnly: true
        cover:
          allOf:
          - $ref: '#/components/schemas/MediaCover'
          readOnly: true
          nullable: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
      required:
      - city
      - cover
      - district
      - id
      - lat
      - lng
      - ownerId
      - priceSar
      - purpose
      - rentPeriod
      - showPhone
      - status
      - type
    InspectionReportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A PDF of at most 20 MB.
      required:
      - file
    InspectionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listingId:
          type: string
          format: uuid
          readOnly: true
        listing:
          allOf:
          - $ref: '#/components/schemas/InspectionListing'
          readOnly: true
        requesterId:
          type: string
          format: uuid
          readOnly: true
        requester:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
        preferredDate:
          type: string
          format: date
          readOnly: true
        slot:
          allOf:
          - $ref: '#/components/schemas/InspectionSlot'
          readOnly: true
        contactPhone:
          type: string
          readOnly: true
        notes:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/InspectionStatus'
          readOnly: true
          default: submitted
        isOpen:
          type: boolean
          readOnly: true
        canRequesterCancel:
          type: boolean
          readOnly: true
        confirmedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: The appointment.
        isDateProposed:
          type: boolean
          description: Whether the appointment is not on the preferred date, and can
            still be declined.
          readOnly: true
        engineerName:
          type: string
          readOnly: true
        reportUrl:
          type: string
          nullable: true
          readOnly: true
          description: Signed; expires in 5 minutes.
        reportSizeBytes:
          type: integer
          readOnly: true
          nullable: true
        cancelledBy:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/InspectionActor'
          - $ref: '#/components/schemas/Null'
        cancellationReason:
          type: string
          readOnly: true
        history:
          type: array
          items:
            $ref: '#/components/schemas/InspectionHistoryEntry'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - canRequesterCancel
      - cancellationReason
      - cancelledBy
      - confirmedAt
      - contactPhone
      - createdAt
      - engineerName
      - history
      - id
      - isDateProposed
      - isOpen
      - listing
      - listingId
      - notes
      - preferredDate
      - reportSizeBytes
      - reportUrl
      - requester
      - requesterId
      - slot
      - status
      - updatedAt
    InspectionSlot:
      enum:
      - morning
      - evening
      type: string
    InspectionStatus:
      enum:
      - submitted
      - confirmed
      - assigned
      - inspected
      - report_ready
      - cancelled
      type: string
    Listing:
      type: object
      description: |-
        A ModelSerializer for the hundreds of values on a listing page.

        It copies an undeclared field straight from the instance, where DRF would build a Field on
        every request and call it for every value. Such a field must be a string, number, boolean,
        UUID or datetime; declare any other.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/ListingType'
          readOnly: true
        purpose:
          allOf:
          - $ref: '#/components/schemas/ListingPurpose'
          readOnly: true
        rentPeriod:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RentPeriod'
          - $ref: '#/components/schemas/Null'
        priceSar:
          type: integer
          readOnly: true
        city:
          allOf:
          - $ref: '#/components/schemas/CitySummary'
          readOnly: true
        district:
          allOf:
          - $ref: '#/components/schemas/DistrictSummary'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        showPhone:
          type: boolean
          readOnly: true
        areaM2:
          type: integer
          readOnly: true
        bedrooms:
          type: integer
          readOnly: true
          nullable: true
        bathrooms:
          type: integer
          readOnly: true
          nullable: true
        cityId:
          type: string
          readOnly: true
        districtId:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        description:
          type: string
          readOnly: true
        adLicenseNumber:
          type: string
          readOnly: true
          nullable: true
        owner:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
          readOnly: true
        viewCount:
          type: integer
          readOnly: true
        likeCount:
          type: integer
          readOnly: true
        isFavourite:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
          description: The last edit. Counters and processing do not change it.
        activatedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: The first activation. "Newest" sorts by this.
      required:
      - activatedAt
      - adLicenseNumber
      - areaM2
      - bathrooms
      - bedrooms
      - city
      - cityId
      - createdAt
      - description
      - district
      - districtId
      - id
      - isFavourite
      - lat
      - likeCount
      - lng
      - media
      - owner
      - ownerId
      - priceSar
      - purpose
      - rentPeriod
      - showPhone
      - status
      - type
      - updatedAt
      - viewCount
    ListingCount:
      type: object
      properties:
        listingCount:
          type: integer
        isCapped:
          type: boolean
      required:
      - isCapped
      - listingCount
    ListingCreateRequest:
      type: object
      description: Checks each field alone. apps.listings.rules checks the fields
        against each other.
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/ListingType'
        purpose:
          $ref: '#/components/schemas/ListingPurpose'
        rentPeriod:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RentPeriod'
          - $ref: '#/components/schemas/Null'
        priceSar:
          type: integer
          maximum: 1000000000
          minimum: 1
        areaM2:
          type: integer
          maximum: 1000000
          minimum: 10
        bedrooms:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        bathrooms:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        cityId:
          type: string
          minLength: 1
          maxLength: 40
        districtId:
          type: string
          minLength: 1
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description:
          type: string
          maxLength: 2000
        adLicenseNumber:
          nullable: true
          oneOf:
          - type: string
            pattern: ^[0-9A-Za-z/-]*$
            maxLength: 30
          - type: string
            maxLength: 0
        showPhone:
          type: boolean
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - areaM2
      - cityId
      - districtId
      - lat
      - lng
      - mediaIds
      - priceSar
      - purpose
      - type
    ListingPhone:
      type: object
      properties:
        phone:
          type: string
      required:
      - phone
    ListingPurpose:
      enum:
      - sale
      - rent
      type: string
    ListingStatDay:
      type: object
      properties:
        day:
          type: string
          format: date
          readOnly: true
        views:
          type: integer
          readOnly: true
        likes:
          type: integer
          readOnly: true
      required:
      - day
      - likes
      - views
    ListingStats:
      type: object
      properties:
        viewCount:
          type: integer
        likeCount:
          type: integer
        days:
          type: array
          items:
            $ref: '#/components/schemas/ListingStatDay'
      required:
      - days
      - likeCount
      - viewCount
    ListingStatus:
      enum:
      - draft
      - processing
      - active
      - paused
      - removed
      type: string
    ListingSummary:
      type: object
      description: |-
        A ModelSerializer for the hundreds of values on a listing page.

        It copies an undeclared field straight from the instance, where DRF would build a Field on
        every request and call it for every value. Such a field must be a string, number, boolean,
        UUID or datetime; declare any other.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/ListingType'
          readOnly: true
        purpose:
          allOf:
          - $ref: '#/components/schemas/ListingPurpose'
          readOnly: true
        rentPeriod:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RentPeriod'
          - $ref: '#/components/schemas/Null'
        priceSar:
          type: integer
          readOnly: true
        city:
          allOf:
          - $ref: '#/components/schemas/CitySummary'
          readOnly: true
        district:
          allOf:
          - $ref: '#/components/schemas/DistrictSummary'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        showPhone:
          type: boolean
          readOnly: true
        cover:
          allOf:
          - $ref: '#/components/schemas/MediaCover'
          readOnly: true
          nullable: true
      required:
      - city
      - cover
      - district
      - id
      - ownerId
      - priceSar
      - purpose
      - rentPeriod
      - showPhone
      - status
      - type
    ListingType:
      enum:
      - apartment
      - villa
      - duplex
      - land
      - shop
      type: string
    Locale:
      enum:
      - ar
      - en
      type: string
    MapCluster:
      type: object
      properties:
        id:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        listingCount:
          type: integer
        bbox:
          type: array
          items:
            type: number
            format: double
          description: West, south, east and north bounds of the cluster's listings.
          maxItems: 4
          minItems: 4
        isSinglePoint:
          type: boolean
          description: Zooming in cannot split the cluster. List it with GET /listings?bbox=.
      required:
      - bbox
      - id
      - isSinglePoint
      - lat
      - listingCount
      - lng
    MapMarkers:
      type: object
      properties:
        clusters:
          type: array
          items:
            $ref: '#/components/schemas/MapCluster'
        pins:
          type: array
          items:
            $ref: '#/components/schemas/MapPin'
      required:
      - clusters
      - pins
    MapPin:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        priceSar:
          type: integer
          readOnly: true
        purpose:
          allOf:
          - $ref: '#/components/schemas/ListingPurpose'
          readOnly: true
        rentPeriod:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RentPeriod'
          - $ref: '#/components/schemas/Null'
      required:
      - id
      - lat
      - lng
      - priceSar
      - purpose
      - rentPeriod
    Media:
      type: object
      description: |-
        A ModelSerializer for the hundreds of values on a listing page.

        It copies an undeclared field straight from the instance, where DRF would build a Field on
        every request and call it for every value. Such a field must be a string, number, boolean,
        UUID or datetime; declare any other.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listingId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        kind:
          allOf:
          - $ref: '#/components/schemas/MediaKind'
          readOnly: true
        state:
          allOf:
          - $ref: '#/components/schemas/MediaState'
          readOnly: true
        errorCode:
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/MediaErrorCode'
          - $ref: '#/components/schemas/Null'
        order:
          type: integer
          readOnly: true
        url:
          type: string
          nullable: true
          readOnly: true
        lowBitrateUrl:
          type: string
          nullable: true
          readOnly: true
        thumbUrl:
          type: string
          nullable: true
          readOnly: true
        blurhash:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
          nullable: true
        height:
          type: integer
          readOnly: true
          nullable: true
        durationS:
          type: integer
          readOnly: true
          nullable: true
        sizeBytes:
          type: integer
          readOnly: true
        receivedBytes:
          type: integer
          readOnly: true
      required:
      - blurhash
      - durationS
      - errorCode
      - height
      - id
      - kind
      - listingId
      - lowBitrateUrl
      - order
      - receivedBytes
      - sizeBytes
      - state
      - thumbUrl
      - url
      - width
    MediaCover:
      type: object
      description: |-
        A ModelSerializer for the hundreds of values on a listing page.

        It copies an undeclared field straight from the instance, where DRF would build a Field on
        every request and call it for every value. Such a field must be a string, number, boolean,
        UUID or datetime; declare any other.
      properties:
        thumbUrl:
          type: string
          nullable: true
          readOnly: true
        blurhash:
          type: string
          readOnly: true
      required:
      - blurhash
      - thumbUrl
    MediaCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MediaKind'
        sizeBytes:
          type: integer
          minimum: 0
      required:
      - kind
      - sizeBytes
    MediaErrorCode:
      enum:
      - unreadable_file
      - resolution_too_high
      - video_too_long
      - processing_failed
      - upload_expired
      type: string
    MediaKind:
      enum:
      - photo
      - video
      type: string
    MediaState:
      enum:
      - uploading
      - ready
      - failed
      type: string
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        conversationId:
          type: string
          format: uuid
          readOnly: true
        senderId:
          type: string
          format: uuid
          readOnly: true
        sequence:
          type: integer
          readOnly: true
          description: Position in the conversation, from 1 and without gaps.
        text:
          type: string
          readOnly: true
        sentAt:
          type: string
          format: date-time
          readOnly: true
        readAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - conversationId
      - id
      - readAt
      - senderId
      - sentAt
      - sequence
      - text
    MessageReadRequest:
      type: object
      properties:
        conversationId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
      required:
      - conversationId
      - messageId
    MessageSendRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - conversationId
      - text
    NearbyListing:
      type: object
      description: |-
        A ModelSerializer for the hundreds of values on a listing page.

        It copies an undeclared field straight from the instance, where DRF would build a Field on
        every request and call it for every value. Such a field must be a string, number, boolean,
        UUID or datetime; declare any other.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/ListingType'
          readOnly: true
        purpose:
          allOf:
          - $ref: '#/components/schemas/ListingPurpose'
          readOnly: true
        rentPeriod:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RentPeriod'
          - $ref: '#/components/schemas/Null'
        priceSar:
          type: integer
          readOnly: true
        city:
          allOf:
          - $ref: '#/components/schemas/CitySummary'
          readOnly: true
        district:
          allOf:
          - $ref: '#/components/schemas/DistrictSummary'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        showPhone:
          type: boolean
          readOnly: true
        areaM2:
          type: integer
          readOnly: true
        bedrooms:
          type: integer
          readOnly: true
          nullable: true
        bathrooms:
          type: integer
          readOnly: true
          nullable: true
        cityId:
          type: string
          readOnly: true
        districtId:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        description:
          type: string
          readOnly: true
        adLicenseNumber:
          type: string
          readOnly: true
          nullable: true
        owner:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
          readOnly: true
        viewCount:
          type: integer
          readOnly: true
        likeCount:
          type: integer
          readOnly: true
        isFavourite:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
          description: The last edit. Counters and processing do not change it.
        activatedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: The first activation. "Newest" sorts by this.
        distanceKm:
          type: number
          format: double
          readOnly: true
      required:
      - activatedAt
      - adLicenseNumber
      - areaM2
      - bathrooms
      - bedrooms
      - city
      - cityId
      - createdAt
      - description
      - distanceKm
      - district
      - districtId
      - id
      - isFavourite
      - lat
      - likeCount
      - lng
      - media
      - owner
      - ownerId
      - priceSar
      - purpose
      - rentPeriod
      - showPhone
      - status
      - type
      - updatedAt
      - viewCount
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/NotificationKind'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        path:
          type: string
          readOnly: true
          description: The app route that a tap opens.
        collapseKey:
          type: string
          readOnly: true
          description: A notification replaces earlier ones with the same key.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - collapseKey
      - createdAt
      - id
      - kind
      - path
      - title
    NotificationAckRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    NotificationKind:
      enum:
      - message
      - listing_active
      - listing_media_failed
      - inspection_updated
      - inspection_desk
      type: string
    'Null':
      enum:
      - null
    OneTimeCodeRequest:
      type: object
      properties:
        identifier:
          type: string
          minLength: 1
          maxLength: 254
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: ar
      required:
      - identifier
    OwnerSettableStatus:
      enum:
      - active
      - paused
      type: string
    OwnerTotals:
      type: object
      properties:
        listingCount:
          type: integer
        activeCount:
          type: integer
        processingCount:
          type: integer
        pausedCount:
          type: integer
        viewCount:
          type: integer
        likeCount:
          type: integer
      required:
      - activeCount
      - likeCount
      - listingCount
      - pausedCount
      - processingCount
      - viewCount
    PaginatedConversationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        nextCursor:
          type: string
          nullable: true
      required:
      - results
      - nextCursor
    PaginatedInspectionRequestList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InspectionRequest'
        nextCursor:
          type: string
          nullable: true
      required:
      - results
      - nextCursor
    PaginatedListingList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Listing'
        nextCursor:
          type: string
          nullable: true
      required:
      - results
      - nextCursor
    PaginatedMessageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
      required:
      - results
      - nextCursor
    PaginatedNearbyListingList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NearbyListing'
        nextCursor:
          type: string
          nullable: true
        radiusKm:
          type: integer
      required:
      - results
      - nextCursor
      - radiusKm
    PaginatedUserBlockList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserBlock'
        nextCursor:
          type: string
          nullable: true
      required:
      - results
      - nextCursor
    Participant:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        isDeleted:
          type: boolean
          readOnly: true
      required:
      - displayName
      - id
      - isDeleted
    PatchedInspectionUpdateRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/InspectionStatus'
        confirmedAt:
          type: string
          format: date-time
        engineerName:
          type: string
          minLength: 1
          maxLength: 80
    PatchedListingUpdateRequest:
      type: object
      description: Checks each field alone. apps.listings.rules checks the fields
        against each other.
      properties:
        type:
          $ref: '#/components/schemas/ListingType'
        purpose:
          $ref: '#/components/schemas/ListingPurpose'
        rentPeriod:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RentPeriod'
          - $ref: '#/components/schemas/Null'
        priceSar:
          type: integer
          maximum: 1000000000
          minimum: 1
        areaM2:
          type: integer
          maximum: 1000000
          minimum: 10
        bedrooms:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        bathrooms:
          type: integer
          maximum: 20
          minimum: 0
          nullable: true
        cityId:
          type: string
          minLength: 1
          maxLength: 40
        districtId:
          type: string
          minLength: 1
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description:
          type: string
          maxLength: 2000
        adLicenseNumber:
          nullable: true
          oneOf:
          - type: string
            pattern: ^[0-9A-Za-z/-]*$
            maxLength: 30
          - type: string
            maxLength: 0
        showPhone:
          type: boolean
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
        status:
          $ref: '#/components/schemas/OwnerSettableStatus'
        expectedUpdatedAt:
          type: string
          format: date-time
    PatchedUserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        locale:
          $ref: '#/components/schemas/Locale'
        theme:
          $ref: '#/components/schemas/Theme'
        digits:
          $ref: '#/components/schemas/Digits'
        fallbackNotificationsEnabled:
          type: boolean
          description: Send unacknowledged notifications by email or SMS.
    PhoneChangeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
      required:
      - code
      - phone
    PublicProfile:
      type: object
      description: A user's public page. isBlocked is true when the caller has blocked
        that user.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        activeListingCount:
          type: integer
          readOnly: true
        isBlocked:
          type: boolean
          readOnly: true
      required:
      - activeListingCount
      - createdAt
      - displayName
      - id
      - isBlocked
    PublicUser:
      type: object
      description: What any user may see of another. A deleted user has an empty name.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - displayName
      - id
    ReadOnlyReason:
      enum:
      - user_deleted
      - user_blocked
      - user_unavailable
      - listing_removed
      type: string
    ReadReceipt:
      type: object
      description: The reader has read the other party's messages up to and including
        this one.
      properties:
        conversationId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        sequence:
          type: integer
        readerId:
          type: string
          format: uuid
        readAt:
          type: string
          format: date-time
      required:
      - conversationId
      - messageId
      - readAt
      - readerId
      - sequence
    RentPeriod:
      enum:
      - monthly
      - yearly
      type: string
    ResolvedLocation:
      type: object
      properties:
        cityId:
          type: string
        districtId:
          type: string
      required:
      - cityId
      - districtId
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInRequest:
      type: object
      properties:
        identifier:
          type: string
          minLength: 1
          maxLength: 254
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: ar
        code:
          type: string
          minLength: 1
      required:
      - code
      - identifier
    SocketAuthRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
      required:
      - token
    SocketError:
      type: object
      properties:
        id:
          type: string
          format: uuid
          nullable: true
          description: The id in the refused frame's data.
        code:
          type: string
        detail:
          type: string
      required:
      - code
      - detail
      - id
    Theme:
      enum:
      - system
      - light
      - dark
      type: string
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
          nullable: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        role:
          allOf:
          - $ref: '#/components/schemas/UserRole'
          readOnly: true
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          readOnly: true
        theme:
          allOf:
          - $ref: '#/components/schemas/Theme'
          readOnly: true
        digits:
          allOf:
          - $ref: '#/components/schemas/Digits'
          readOnly: true
        fallbackNotificationsEnabled:
          type: boolean
          readOnly: true
          description: Send unacknowledged notifications by email or SMS.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - digits
      - displayName
      - email
      - fallbackNotificationsEnabled
      - id
      - locale
      - phone
      - role
      - theme
    UserBlock:
      type: object
      properties:
        id:
          type: string
          readOnly: true
        user:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - user
    UserRole:
      enum:
      - user
      - coordinator
      type: string
    ApiError:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    ApiError:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
