openapi: 3.0.3
info:
  title: Saheli API
  version: 1.0.0
  description: |
    The contract between the app and the server. Go and TypeScript types are generated from it.

    An operation requires a session unless it declares `security: []`. `x-role` names a role that
    the user must hold, and `x-allow-suspended` admits a suspended user. Another user's resource
    is a 404. A create that carries a client `id` can be repeated and returns the first result.
    Money is integer rupees. String lengths count Unicode code points, and `format: nonblank`
    requires a visible character. The payloads of `GET /ws` are `ClientEvents` and `ServerEvents`.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that the instance can serve traffic.
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getConfig
      summary: Returns the support contacts and the figures that the app explains.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Config' }
        default: { $ref: '#/components/responses/Error' }
  /ws:
    get:
      operationId: openSocket
      summary: Upgrades to the event socket, whose first frame carries the token.
      tags: [plain]
      security: []
      responses:
        '101':
          description: Switching protocols
        default: { $ref: '#/components/responses/Error' }
  /share/{token}:
    get:
      operationId: getSharePage
      summary: Renders the live page of a shared trip.
      tags: [plain]
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
        - name: lang
          in: query
          description: Either en or ur. It overrides Accept-Language.
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        '404':
          description: The same page for a revoked, an expired and an unknown link.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /share-assets/{name}:
    get:
      operationId: getShareAsset
      summary: Returns a style sheet, script, image or font of the share page.
      tags: [plain]
      security: []
      parameters:
        - { name: name, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Error' }
  /auth/codes:
    post:
      operationId: sendCode
      summary: Sends a sign-in code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeReceipt' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions:
    post:
      operationId: createSession
      summary: Exchanges a sign-in code for a session token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions/current:
    delete:
      operationId: deleteSession
      summary: Revokes the session and closes its sockets.
      x-allow-suspended: true
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      summary: Returns the signed-in user.
      x-allow-suspended: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Completes registration, renames the user or switches her role.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      summary: Closes the account and erases its personal data.
      x-allow-suspended: true
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /me/state:
    get:
      operationId: getState
      summary: Returns everything that decides which screen the app shows.
      x-allow-suspended: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/State' }
        default: { $ref: '#/components/responses/Error' }
  /me/places:
    get:
      operationId: listSavedPlaces
      summary: Lists her saved places.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedPlacePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: savePlace
      summary: Creates a saved place, or replaces the one with the same id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedPlace' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedPlace' }
        default: { $ref: '#/components/responses/Error' }
  /me/places/{id}:
    delete:
      operationId: deleteSavedPlace
      summary: Deletes a saved place.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /places/search:
    get:
      operationId: searchPlaces
      summary: Searches the place list, ranked by match and distance.
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, maxLength: 100 } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlacePage' }
        default: { $ref: '#/components/responses/Error' }
  /places/reverse:
    get:
      operationId: reverseGeocode
      summary: Describes a point by the closest known place.
      x-allow-suspended: true
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReversePlace' }
        default: { $ref: '#/components/responses/Error' }
  /routes:
    post:
      operationId: planRoute
      summary: Returns the route and fare estimates between two points.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /requests:
    post:
      operationId: createRequest
      summary: Books a ride.
      x-role: passenger
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RideRequestInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RideRequest' }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}:
    get:
      operationId: getRequest
      summary: Returns one of her requests in any status.
      x-role: passenger
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RideRequest' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: raiseFare
      summary: Raises the offered fare of an open request.
      x-role: passenger
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FareInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RideRequest' }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/cancel:
    post:
      operationId: cancelRequest
      summary: Cancels an open request.
      x-role: passenger
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RideRequest' }
        default: { $ref: '#/components/responses/Error' }
  /requests/{id}/offers:
    post:
      operationId: sendOffer
      summary: Offers a price for a request.
      x-role: captain
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        default: { $ref: '#/components/responses/Error' }
  /offers/{id}/accept:
    post:
      operationId: acceptOffer
      summary: Accepts an offer. Repeating it returns the same trip.
      x-role: passenger
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /offers/{id}/decline:
    post:
      operationId: declineOffer
      summary: Declines an offer.
      x-role: passenger
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /trips:
    get:
      operationId: listTrips
      summary: Lists her trips in her active role, newest first.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripPage' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}:
    get:
      operationId: getTrip
      summary: Returns one of her trips.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/route:
    get:
      operationId: getTripRoute
      summary: Returns the steps from the captain's position to the next stop of an active trip.
      x-role: captain
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripRoute' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/stage:
    post:
      operationId: advanceTrip
      summary: Moves a trip to its next stage. Repeating a reached stage changes nothing.
      x-role: captain
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StageInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/cancel:
    post:
      operationId: cancelTrip
      summary: Cancels a trip, or ends it early once it has started.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancelInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/messages:
    get:
      operationId: listMessages
      summary: Lists the chat of a trip, newest first.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      summary: Sends a chat message.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/messages/read:
    post:
      operationId: markMessagesRead
      summary: Marks the other party's messages as read.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/rating:
    post:
      operationId: rateTrip
      summary: Rates a completed trip.
      x-role: passenger
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Rating' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/rating/skip:
    post:
      operationId: skipRating
      summary: Counts a skipped rating prompt.
      x-role: passenger
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/share:
    post:
      operationId: shareTrip
      summary: Creates a link to the live page of an active trip.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeTripShares
      summary: Revokes every link that she created for the trip.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/sos:
    post:
      operationId: raiseSos
      summary: Opens an urgent report. Repeating it updates the position of the same report, and reopens it.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SosInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
  /uploads:
    post:
      operationId: uploadPhoto
      summary: Stores a profile photo or a selfie.
      tags: [plain]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/UploadInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Error' }
  /uploads/{id}:
    get:
      operationId: getPhoto
      summary: Returns a stored photo to a user who may see it.
      tags: [plain]
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /captain/application:
    get:
      operationId: getApplication
      summary: Returns her captain application.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: submitApplication
      summary: Submits her captain application for review.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
  /captain/availability:
    put:
      operationId: setAvailability
      summary: Goes online at a position, or goes offline.
      x-role: captain
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CaptainState' }
        default: { $ref: '#/components/responses/Error' }
  /captain/pings:
    post:
      operationId: sendPing
      summary: Records a position when the socket is not available.
      x-role: captain
      x-allow-suspended: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PingInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /captain/requests:
    get:
      operationId: listRequestCards
      summary: Lists the open requests that she can offer on, nearest first.
      x-role: captain
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestCardPage' }
        default: { $ref: '#/components/responses/Error' }
  /captain/performance:
    get:
      operationId: getPerformance
      summary: Returns the figures of one week.
      x-role: captain
      parameters:
        - { name: weeksAgo, in: query, schema: { type: integer, minimum: 0, maximum: 520 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Performance' }
        default: { $ref: '#/components/responses/Error' }
  /wallet:
    get:
      operationId: getWallet
      summary: Returns her balance.
      x-role: captain
      x-allow-suspended: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/transactions:
    get:
      operationId: listWalletTransactions
      summary: Lists her ledger, newest first.
      x-role: captain
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletTransactionPage' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/transactions/{id}:
    get:
      operationId: getWalletTransaction
      summary: Returns one ledger row.
      x-role: captain
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletTransaction' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/topups:
    post:
      operationId: createTopup
      summary: Starts a top-up, which stays pending until the provider confirms it.
      x-role: captain
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TopupInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletTransaction' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/callbacks/{provider}:
    get:
      operationId: receiveQueryCallback
      summary: Receives a provider callback in the query and starts a status inquiry.
      tags: [plain]
      security: []
      parameters:
        - { name: provider, in: path, required: true, schema: { $ref: '#/components/schemas/WalletProvider' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: receiveBodyCallback
      summary: Receives a provider callback in the body and starts a status inquiry.
      tags: [plain]
      security: []
      parameters:
        - { name: provider, in: path, required: true, schema: { $ref: '#/components/schemas/WalletProvider' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    get:
      operationId: listReports
      summary: Lists her reports, newest first.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReport
      summary: Reports a problem.
      x-allow-suspended: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}:
    get:
      operationId: getReport
      summary: Returns one of her reports with its thread.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportThread' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/replies:
    post:
      operationId: replyToReport
      summary: Adds her reply, which reopens a report closed within 7 days.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplyInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportThread' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/read:
    post:
      operationId: markReportRead
      summary: Marks the replies of a report as read.
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /review/reports:
    get:
      operationId: listReviewReports
      summary: Lists the queue as urgent, then safety, then oldest first.
      description: Closed reports are listed latest first. Without `status`, a search covers every status and a plain list the unclosed ones.
      x-role: reviewer
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ReportStatus' } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ReportCategory' } }
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewReportPage' }
        default: { $ref: '#/components/responses/Error' }
  /review/reports/{id}:
    get:
      operationId: getReviewCase
      summary: Returns a report with its trip, parties and audit trail.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewCase' }
        default: { $ref: '#/components/responses/Error' }
  /review/reports/{id}/messages:
    get:
      operationId: listReviewMessages
      summary: Lists the chat of a report's trip and audits the view.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
  /review/reports/{id}/take:
    post:
      operationId: takeReport
      summary: Assigns a report to the reviewer.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TakeInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /review/reports/{id}/replies:
    post:
      operationId: answerReport
      summary: Replies to a report, and optionally closes it.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnswerInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /review/reports/{id}/calls:
    post:
      operationId: startCall
      summary: Returns a party's phone number and audits the call.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CallInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallTarget' }
        default: { $ref: '#/components/responses/Error' }
  /review/reports/{id}/end-trip:
    post:
      operationId: endReportedTrip
      summary: Ends a report's trip without fare or commission.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /review/users/{id}/suspend:
    post:
      operationId: suspendUser
      summary: Suspends an account.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountActionInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /review/users/{id}/reinstate:
    post:
      operationId: reinstateUser
      summary: Lifts a suspension.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountActionInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /review/users/{id}/wallet-adjustments:
    post:
      operationId: adjustWallet
      summary: Adds a correction to the ledger of a captain.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AdjustmentInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletTransaction' }
        default: { $ref: '#/components/responses/Error' }
  /review/captains:
    get:
      operationId: listReviewCaptains
      summary: Lists the captains in one queue.
      x-role: reviewer
      parameters:
        - { name: queue, in: query, schema: { $ref: '#/components/schemas/CaptainQueue' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewCaptainPage' }
        default: { $ref: '#/components/responses/Error' }
  /review/captains/{id}:
    get:
      operationId: getReviewCaptain
      summary: Returns an application and audits the view of its CNIC.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewApplication' }
        default: { $ref: '#/components/responses/Error' }
  /review/captains/{id}/approve:
    post:
      operationId: approveCaptain
      summary: Approves the application that the reviewer saw.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApprovalInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /review/captains/{id}/reject:
    post:
      operationId: rejectCaptain
      summary: Rejects the application that the reviewer saw.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RejectionInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /review/bonuses:
    get:
      operationId: listBonuses
      summary: Lists the bonus rules, newest first.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BonusPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBonus
      summary: Creates a bonus rule.
      x-role: reviewer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BonusInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bonus' }
        default: { $ref: '#/components/responses/Error' }
  /review/bonuses/{id}:
    put:
      operationId: updateBonus
      summary: Edits a bonus rule and pays the captains who now meet it.
      x-role: reviewer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BonusRule' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bonus' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100 } }
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    # Errors
    ErrorCode:
      type: string
      enum:
        - INTERNAL
        - UNAVAILABLE
        - NOT_FOUND
        - UNAUTHENTICATED
        - FORBIDDEN
        - ACCOUNT_SUSPENDED
        - RATE_LIMITED
        - BODY_TOO_LARGE
        - INVALID_INPUT
        - TEXT_BLANK
        - TEXT_TOO_LONG
        - ID_CONFLICT
        - PHONE_INVALID
        - PHONE_LANDLINE
        - PHONE_FOREIGN
        - CHANNEL_UNAVAILABLE
        - CODE_RESEND_TOO_SOON
        - CODE_LIMIT_REACHED
        - CODE_SEND_FAILED
        - CODE_INCORRECT
        - CODE_EXPIRED
        - CODE_LOCKED
        - REGISTRATION_INCOMPLETE
        - ROLE_NOT_ACTIVE
        - SAVED_PLACE_LIMIT_REACHED
        - POINT_OUTSIDE_PAKISTAN
        - ROUTE_TOO_SHORT
        - ROUTE_TOO_LONG
        - FARE_OUT_OF_RANGE
        - REQUEST_NOT_FOUND
        - REQUEST_ALREADY_OPEN
        - REQUEST_CLOSED
        - OFFER_PRICE_OUT_OF_RANGE
        - OFFER_NOT_FOUND
        - OFFER_ALREADY_OUTSTANDING
        - OFFER_EXPIRED
        - OFFER_CLOSED
        - CAPTAIN_UNAVAILABLE
        - CAPTAIN_NOT_APPROVED
        - CAPTAIN_OFFLINE
        - CAPTAIN_LOCKED
        - BALANCE_TOO_LOW
        - TRIP_NOT_FOUND
        - TRIP_ALREADY_ACTIVE
        - TRIP_ENDED
        - TRIP_STAGE_SKIPPED
        - TRIP_NOT_COMPLETED
        - TRIP_ALREADY_RATED
        - CANCEL_REASON_NOT_ALLOWED
        - NO_SHOW_TOO_EARLY
        - APPLICATION_NOT_FOUND
        - APPLICATION_CHANGED
        - CNIC_INVALID
        - CNIC_TAKEN
        - PLATE_INVALID
        - VEHICLE_YEAR_INVALID
        - CAPTAIN_TOO_YOUNG
        - BIRTH_DATE_INVALID
        - PHOTO_NOT_FOUND
        - PHOTO_INVALID
        - PHOTO_TOO_LARGE
        - TOPUP_AMOUNT_OUT_OF_RANGE
        - TOPUP_PENDING_LIMIT_REACHED
        - PROVIDER_UNAVAILABLE
        - BONUS_PERIOD_INVALID
        - REPORT_NOT_FOUND
        - REPORT_REOPEN_EXPIRED
        - REPORT_ALREADY_TAKEN
        - REPORT_NOT_TAKEN
        - REPORT_CLOSED
        - SOS_EXPIRED
        - REVIEW_CONFLICT_OF_INTEREST
    ErrorDetail:
      description: The app translates `code`; `message` is technical.
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        # Dotted path of the refused input, such as vehicle.plate.
        field: { type: string }
        retryAfterS: { type: integer }
        minimum: { type: integer }
        maximum: { type: integer }
        remainingAttempts: { type: integer }
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
    # Configuration
    FareRate:
      type: object
      required: [base, perKm, perMinute, minimum]
      properties:
        base: { type: number, format: double }
        perKm: { type: number, format: double }
        perMinute: { type: number, format: double }
        minimum: { type: integer }
    FareRates:
      type: object
      required: [car, rickshaw]
      properties:
        car: { $ref: '#/components/schemas/FareRate' }
        rickshaw: { $ref: '#/components/schemas/FareRate' }
    Config:
      type: object
      required: [helplinePhone, whatsappPhone, channels, walletProviders, fareRates, commissionPercent, minimumBalance, minimumTopup, maximumTopup, minimumCaptainAge, matchRadiusM, offerDurationS, requestDurationS, noShowWaitS, detourFactor, speedKmh]
      properties:
        helplinePhone: { type: string }
        whatsappPhone: { type: string }
        channels: { type: array, items: { $ref: '#/components/schemas/Channel' } }
        walletProviders: { type: array, items: { $ref: '#/components/schemas/WalletProvider' } }
        fareRates: { $ref: '#/components/schemas/FareRates' }
        commissionPercent: { type: integer }
        minimumBalance: { type: integer }
        minimumTopup: { type: integer }
        maximumTopup: { type: integer }
        minimumCaptainAge: { type: integer }
        matchRadiusM: { type: integer }
        offerDurationS: { type: integer }
        requestDurationS: { type: integer }
        noShowWaitS: { type: integer }
        detourFactor: { type: number, format: double }
        speedKmh: { type: number, format: double }
    # Sign-in and account
    Channel:
      type: string
      enum: [sms, whatsapp]
    Role:
      type: string
      enum: [passenger, captain, reviewer]
    CodeInput:
      type: object
      required: [phone, channel]
      properties:
        phone: { type: string, maxLength: 64 }
        channel: { $ref: '#/components/schemas/Channel' }
    CodeReceipt:
      type: object
      required: [phone, resendAfterS, expiresInS]
      properties:
        # The number in E.164 form.
        phone: { type: string }
        resendAfterS: { type: integer }
        expiresInS: { type: integer }
    SessionInput:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, maxLength: 64 }
        code: { type: string, maxLength: 32 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Gender:
      type: string
      enum: [female]
    User:
      type: object
      required: [id, phone, name, roles, createdAt]
      properties:
        id: { type: string, format: uuid }
        phone: { type: string }
        name: { type: string }
        genderDeclared: { $ref: '#/components/schemas/Gender' }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        # Absent until she has completed role choice.
        activeRole: { $ref: '#/components/schemas/Role' }
        # Present only while the account is suspended, and empty if the reason was erased.
        suspensionReason: { type: string }
        createdAt: { type: string, format: date-time }
    UserInput:
      type: object
      properties:
        name: { type: string, format: nonblank, maxLength: 60 }
        genderDeclared: { $ref: '#/components/schemas/Gender' }
        activeRole: { $ref: '#/components/schemas/Role' }
    State:
      type: object
      required: [serverTime, user, offers, unreadReportCount]
      properties:
        serverTime: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        # Her open request.
        request: { $ref: '#/components/schemas/RideRequest' }
        # A passenger's outstanding offers, or a captain's own outstanding offer.
        offers: { type: array, items: { $ref: '#/components/schemas/Offer' } }
        # Her active trip.
        trip: { $ref: '#/components/schemas/Trip' }
        # Her latest trip in her active role, if it ended within 24 hours.
        lastTrip: { $ref: '#/components/schemas/Trip' }
        # Present once she has submitted a captain application.
        captain: { $ref: '#/components/schemas/CaptainState' }
        unreadReportCount: { type: integer }
    SavedPlaceKind:
      type: string
      enum: [home, work, other]
    SavedPlace:
      type: object
      required: [id, kind, label, lat, lng, address]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SavedPlaceKind' }
        label: { type: string, format: nonblank, maxLength: 40 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, format: nonblank, maxLength: 200 }
    SavedPlacePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedPlace' } }
        nextCursor: { type: string }
    # Places and routes
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Point:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Location:
      type: object
      required: [lat, lng, address]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        # Empty when the server shows an area and knows no name for it.
        address: { type: string, maxLength: 200 }
        # Set only by the server, on an area name.
        addressUr: { type: string, maxLength: 200 }
    PlaceCategory:
      type: string
      enum:
        - area
        - town
        - market
        - mall
        - hospital
        - university
        - station
        - airport
        - park
        - mosque
        - landmark
    Place:
      type: object
      required: [name, address, category, lat, lng, approximate]
      properties:
        name: { type: string }
        nameUr: { type: string }
        address: { type: string }
        addressUr: { type: string }
        category: { $ref: '#/components/schemas/PlaceCategory' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        # The position has no published source, so the passenger confirms the pin.
        approximate: { type: boolean }
        distanceM: { type: integer }
    PlacePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
        nextCursor: { type: string }
    ReversePlace:
      description: The field `place` is absent when no known place is close enough to name.
      type: object
      properties:
        place: { $ref: '#/components/schemas/Place' }
    VehicleType:
      type: string
      enum: [car, rickshaw]
    Direction:
      type: string
      enum: [north, north_east, east, south_east, south, south_west, west, north_west]
    RouteStep:
      type: object
      required: [direction, distanceM]
      properties:
        direction: { $ref: '#/components/schemas/Direction' }
        distanceM: { type: integer }
        placeName: { type: string }
        placeNameUr: { type: string }
    Fares:
      type: object
      required: [car, rickshaw]
      properties:
        car: { type: integer }
        rickshaw: { type: integer }
    RouteInput:
      type: object
      required: [pickup, dropoff]
      properties:
        pickup: { $ref: '#/components/schemas/Point' }
        dropoff: { $ref: '#/components/schemas/Point' }
    Route:
      type: object
      required: [distanceM, durationS, polyline, steps, fares, maximumFares]
      properties:
        distanceM: { type: integer }
        durationS: { type: integer }
        polyline: { type: array, items: { $ref: '#/components/schemas/Point' } }
        steps: { type: array, items: { $ref: '#/components/schemas/RouteStep' } }
        fares: { $ref: '#/components/schemas/Fares' }
        maximumFares: { $ref: '#/components/schemas/Fares' }
    TripRoute:
      type: object
      required: [distanceM, durationS, steps]
      properties:
        distanceM: { type: integer }
        durationS: { type: integer }
        steps: { type: array, items: { $ref: '#/components/schemas/RouteStep' } }
    # Requests and offers
    RequestStatus:
      type: string
      enum: [open, matched, expired, cancelled]
    RideRequestInput:
      type: object
      required: [id, pickup, dropoff, vehicleType, offeredFare]
      properties:
        id: { type: string, format: uuid }
        pickup: { $ref: '#/components/schemas/Location' }
        dropoff: { $ref: '#/components/schemas/Location' }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        offeredFare: { type: integer }
        pickupNote: { type: string, maxLength: 120 }
    FareInput:
      type: object
      required: [offeredFare]
      properties:
        offeredFare: { type: integer }
    RideRequest:
      type: object
      required: [id, pickup, dropoff, pickupNote, vehicleType, distanceM, durationS, estimateFare, offeredFare, maximumFare, status, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        pickup: { $ref: '#/components/schemas/Location' }
        dropoff: { $ref: '#/components/schemas/Location' }
        pickupNote: { type: string }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        distanceM: { type: integer }
        durationS: { type: integer }
        estimateFare: { type: integer }
        offeredFare: { type: integer }
        maximumFare: { type: integer }
        status: { $ref: '#/components/schemas/RequestStatus' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    RequestCard:
      description: A request as a captain sees it, with area names and approximate points.
      type: object
      required: [id, pickup, dropoff, vehicleType, distanceM, durationS, pickupDistanceM, offeredFare, minimumPrice, maximumPrice, expiresAt]
      properties:
        id: { type: string, format: uuid }
        pickup: { $ref: '#/components/schemas/Location' }
        dropoff: { $ref: '#/components/schemas/Location' }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        distanceM: { type: integer }
        durationS: { type: integer }
        pickupDistanceM: { type: integer }
        offeredFare: { type: integer }
        minimumPrice: { type: integer }
        maximumPrice: { type: integer }
        expiresAt: { type: string, format: date-time }
    RequestCardPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RequestCard' } }
        nextCursor: { type: string }
    Vehicle:
      type: object
      required: [type, make, model, colour, plate, year]
      properties:
        type: { $ref: '#/components/schemas/VehicleType' }
        make: { type: string }
        model: { type: string }
        colour: { type: string }
        plate: { type: string }
        year: { type: integer }
    CaptainSummary:
      type: object
      required: [id, name, ratingCount, vehicle]
      properties:
        id: { type: string, format: uuid }
        # Empty once her account is erased.
        name: { type: string }
        # A path on this server that requires the session token.
        photoUrl: { type: string }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        vehicle: { $ref: '#/components/schemas/Vehicle' }
    OfferStatus:
      type: string
      enum: [sent, accepted, declined, expired]
    OfferInput:
      type: object
      required: [price]
      properties:
        price: { type: integer }
    Offer:
      type: object
      required: [id, requestId, captain, price, etaS, status, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        captain: { $ref: '#/components/schemas/CaptainSummary' }
        price: { type: integer }
        etaS: { type: integer }
        status: { $ref: '#/components/schemas/OfferStatus' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    # Trips
    TripStatus:
      type: string
      enum: [heading, arrived, on_trip, completed, cancelled]
    CancelReason:
      description: man_present, not_person_in_photo and felt_unsafe are safety reasons, which only their author and reviewers see.
      type: string
      enum:
        - changed_plans
        - captain_too_far
        - wrong_pickup
        - captain_asked
        - vehicle_problem
        - passenger_unreachable
        - no_show
        - man_present
        - not_person_in_photo
        - felt_unsafe
        - other
    RatingTag:
      type: string
      enum:
        - felt_safe
        - clean_vehicle
        - on_time
        - polite
        - careful_driving
        - late
        - rude
        - unsafe_driving
        - unclean_vehicle
        - asked_for_more
    Rating:
      type: object
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        tags: { type: array, maxItems: 10, uniqueItems: true, items: { $ref: '#/components/schemas/RatingTag' } }
        comment: { type: string, maxLength: 300 }
    PassengerSummary:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        # Empty once her account is erased.
        name: { type: string }
    CaptainPosition:
      type: object
      required: [tripId, lat, lng, heading, recordedAt]
      properties:
        tripId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        heading: { type: number, format: double }
        recordedAt: { type: string, format: date-time }
    Trip:
      description: A trip as the viewer may see it.
      type: object
      required: [id, requestId, status, passenger, captain, distanceM, durationS, fare, commission, unreadMessageCount, isShared, ratingSkipCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TripStatus' }
        passenger: { $ref: '#/components/schemas/PassengerSummary' }
        captain: { $ref: '#/components/schemas/CaptainSummary' }
        # An area in the captain's view of an ended trip; absent after erasure.
        pickup: { $ref: '#/components/schemas/Location' }
        dropoff: { $ref: '#/components/schemas/Location' }
        pickupNote: { type: string }
        # The 4-digit code, while the trip is active.
        code: { type: string }
        distanceM: { type: integer }
        durationS: { type: integer }
        fare: { type: integer }
        # Owed only when the trip is completed.
        commission: { type: integer }
        cashCollected: { type: boolean }
        captainPosition: { $ref: '#/components/schemas/CaptainPosition' }
        unreadMessageCount: { type: integer }
        # The viewer has a live share link.
        isShared: { type: boolean }
        rating: { $ref: '#/components/schemas/Rating' }
        ratingSkipCount: { type: integer }
        cancelledBy: { $ref: '#/components/schemas/Role' }
        cancelReason: { $ref: '#/components/schemas/CancelReason' }
        createdAt: { type: string, format: date-time }
        arrivedAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    TripPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Trip' } }
        nextCursor: { type: string }
    StageInput:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/TripStatus' }
        # Read on completion; false opens an unpaid-fare report.
        cashCollected: { type: boolean }
    CancelInput:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/CancelReason' }
    MessageInput:
      type: object
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, format: nonblank, maxLength: 500 }
    Message:
      type: object
      required: [id, tripId, senderId, body, sentAt]
      properties:
        id: { type: string, format: uuid }
        tripId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        body: { type: string }
        sentAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }
    ShareLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
    # Captains
    UploadKind:
      type: string
      enum: [photo, selfie]
    UploadInput:
      type: object
      required: [kind, file]
      properties:
        kind: { $ref: '#/components/schemas/UploadKind' }
        file: { type: string, format: binary }
    Upload:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
    CaptainStatus:
      type: string
      enum: [pending, approved, rejected, suspended]
    VehicleInput:
      type: object
      required: [type, make, model, colour, plate, year]
      properties:
        type: { $ref: '#/components/schemas/VehicleType' }
        make: { type: string, format: nonblank, maxLength: 40 }
        model: { type: string, format: nonblank, maxLength: 40 }
        colour: { type: string, format: nonblank, maxLength: 30 }
        plate: { type: string, maxLength: 32 }
        year: { type: integer }
    ApplicationInput:
      type: object
      required: [name, cnic, dob, photoId, selfieId, vehicle]
      properties:
        name: { type: string, format: nonblank, maxLength: 60 }
        cnic: { type: string, maxLength: 40 }
        dob: { type: string, format: date }
        photoId: { type: string, format: uuid }
        selfieId: { type: string, format: uuid }
        vehicle: { $ref: '#/components/schemas/VehicleInput' }
    Application:
      type: object
      required: [name, cnic, dob, photo, selfie, vehicle, status, submittedAt]
      properties:
        name: { type: string }
        cnic: { type: string }
        dob: { type: string, format: date }
        photo: { $ref: '#/components/schemas/Upload' }
        selfie: { $ref: '#/components/schemas/Upload' }
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        status: { $ref: '#/components/schemas/CaptainStatus' }
        rejectReason: { type: string }
        submittedAt: { type: string, format: date-time }
    CaptainState:
      type: object
      required: [status, vehicleType, online, balance, todayEarnings]
      properties:
        status: { $ref: '#/components/schemas/CaptainStatus' }
        rejectReason: { type: string }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        photoUrl: { type: string }
        online: { type: boolean }
        # Present while the cancellation lock lasts.
        lockedUntil: { type: string, format: date-time }
        # Time of her latest stored position.
        lastPingAt: { type: string, format: date-time }
        balance: { type: integer }
        todayEarnings: { type: integer }
    AvailabilityInput:
      description: The fields `lat` and `lng` are required to go online.
      type: object
      required: [online]
      properties:
        online: { type: boolean }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    PingInput:
      type: object
      required: [lat, lng, heading, ageMs]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        heading: { type: number, format: double, minimum: 0, maximum: 360 }
        # Age of the fix, from which the server derives recordedAt.
        ageMs: { type: integer, minimum: 0, maximum: 3600000 }
    DayEarnings:
      type: object
      required: [date, earnings, tripCount]
      properties:
        date: { type: string, format: date }
        earnings: { type: integer }
        tripCount: { type: integer }
    BonusProgress:
      type: object
      required: [id, title, targetTrips, completedTrips, reward, periodStart, periodEnd, paid]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        targetTrips: { type: integer }
        completedTrips: { type: integer }
        reward: { type: integer }
        periodStart: { type: string, format: date-time }
        periodEnd: { type: string, format: date-time }
        paid: { type: boolean }
    Performance:
      description: A rate is between 0 and 1, and is absent when the week has no data for it.
      type: object
      required: [weekStart, hasEarlierWeeks, earnings, tripCount, days, bonuses]
      properties:
        weekStart: { type: string, format: date }
        hasEarlierWeeks: { type: boolean }
        earnings: { type: integer }
        tripCount: { type: integer }
        days: { type: array, items: { $ref: '#/components/schemas/DayEarnings' } }
        acceptanceRate: { type: number, format: double }
        completionRate: { type: number, format: double }
        ratingAvg: { type: number, format: double }
        bonuses: { type: array, items: { $ref: '#/components/schemas/BonusProgress' } }
    # Wallet
    WalletProvider:
      type: string
      enum: [jazzcash, easypaisa]
    TransactionType:
      type: string
      enum: [topup, commission, bonus, adjustment]
    TransactionStatus:
      type: string
      enum: [pending, success, failed]
    TopupFailure:
      type: string
      enum:
        - insufficient_funds
        - account_not_found
        - limit_exceeded
        - wrong_pin
        - cancelled
        - expired
        - amount_mismatch
        - provider_error
    Wallet:
      type: object
      required: [balance]
      properties:
        balance: { type: integer }
    TopupInput:
      type: object
      required: [id, amount, provider, phone]
      properties:
        id: { type: string, format: uuid }
        amount: { type: integer }
        provider: { $ref: '#/components/schemas/WalletProvider' }
        phone: { type: string, maxLength: 64 }
        cnicLast6: { type: string, maxLength: 32 }
    WalletTransaction:
      type: object
      required: [id, type, amount, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TransactionType' }
        amount: { type: integer }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        provider: { $ref: '#/components/schemas/WalletProvider' }
        providerRef: { type: string }
        failure: { $ref: '#/components/schemas/TopupFailure' }
        tripId: { type: string, format: uuid }
        # The title of a bonus, or the reason for an adjustment.
        note: { type: string }
        createdAt: { type: string, format: date-time }
    WalletTransactionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WalletTransaction' } }
        nextCursor: { type: string }
    # Support
    ReportCategory:
      type: string
      enum: [safety, behaviour, fare, lost_item, wallet, account, app, other]
    ReportStatus:
      type: string
      enum: [open, in_review, closed]
    ReportSource:
      type: string
      enum: [form, sos, safety_cancellation, early_end, unpaid_fare]
    SosInput:
      description: The position is absent when the phone has no fix.
      type: object
      properties:
        # Time since she pressed the button, so that an alert delayed by the network is accepted.
        ageS: { type: integer, minimum: 0, maximum: 31536000 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    ReportInput:
      type: object
      required: [id, category, description]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ReportCategory' }
        tripId: { type: string, format: uuid }
        description: { type: string, format: nonblank, maxLength: 2000 }
    Report:
      type: object
      required: [id, reference, category, source, status, description, hasUnreadReply, createdAt]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        category: { $ref: '#/components/schemas/ReportCategory' }
        source: { $ref: '#/components/schemas/ReportSource' }
        status: { $ref: '#/components/schemas/ReportStatus' }
        tripId: { type: string, format: uuid }
        # Empty unless source is form.
        description: { type: string }
        cancelReason: { $ref: '#/components/schemas/CancelReason' }
        hasUnreadReply: { type: boolean }
        createdAt: { type: string, format: date-time }
        takenAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string }
    ReplyInput:
      type: object
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, format: nonblank, maxLength: 2000 }
    Reply:
      type: object
      required: [id, fromSupport, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        fromSupport: { type: boolean }
        body: { type: string }
        createdAt: { type: string, format: date-time }
    ReportThread:
      type: object
      required: [report, replies, canReply]
      properties:
        report: { $ref: '#/components/schemas/Report' }
        replies: { type: array, items: { $ref: '#/components/schemas/Reply' } }
        canReply: { type: boolean }
    # Reviewer: reports
    UserSummary:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    ReviewReport:
      type: object
      required: [report, author]
      properties:
        report: { $ref: '#/components/schemas/Report' }
        author: { $ref: '#/components/schemas/UserSummary' }
        otherParty: { $ref: '#/components/schemas/UserSummary' }
        assignee: { $ref: '#/components/schemas/UserSummary' }
        position: { $ref: '#/components/schemas/Location' }
    ReportCounts:
      type: object
      required: [open, inReview, urgent]
      properties:
        # SOS alerts that nobody has taken, whatever the category filter.
        urgent: { type: integer }
        open: { type: integer }
        inReview: { type: integer }
    ReviewReportPage:
      type: object
      required: [items, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReviewReport' } }
        nextCursor: { type: string }
        counts: { $ref: '#/components/schemas/ReportCounts' }
    ReviewParty:
      type: object
      required: [id, name, role, isDeleted, lateCancellationCount, earlierReports]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        suspensionReason: { type: string }
        isDeleted: { type: boolean }
        balance: { type: integer }
        lateCancellationCount: { type: integer }
        earlierReports: { type: array, items: { $ref: '#/components/schemas/ReviewReport' } }
    AuditAction:
      type: string
      enum:
        - take_report
        - take_over_report
        - answer_report
        - close_report
        - view_chat
        - call_user
        - end_trip
        - suspend_user
        - reinstate_user
        - adjust_wallet
        - view_cnic
        - approve_captain
        - reject_captain
        - create_bonus
        - update_bonus
    AuditEntry:
      type: object
      required: [id, action, reviewerName, note, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        reviewerName: { type: string }
        subjectName: { type: string }
        note: { type: string }
        amount: { type: integer }
        createdAt: { type: string, format: date-time }
    ReviewCase:
      type: object
      required: [summary, replies, parties, pings, auditEntries]
      properties:
        summary: { $ref: '#/components/schemas/ReviewReport' }
        replies: { type: array, items: { $ref: '#/components/schemas/Reply' } }
        parties: { type: array, items: { $ref: '#/components/schemas/ReviewParty' } }
        trip: { $ref: '#/components/schemas/Trip' }
        pings: { type: array, items: { $ref: '#/components/schemas/Point' } }
        auditEntries: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
    TakeInput:
      type: object
      properties:
        takeOver: { type: boolean }
    AnswerInput:
      type: object
      required: [id, body]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, format: nonblank, maxLength: 2000 }
        close: { type: boolean }
    CallInput:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    CallTarget:
      type: object
      required: [phone]
      properties:
        phone: { type: string }
    ReasonInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, format: nonblank, maxLength: 300 }
    AccountActionInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, format: nonblank, maxLength: 300 }
        reportId: { type: string, format: uuid }
    AdjustmentInput:
      type: object
      required: [id, amount, reason]
      properties:
        id: { type: string, format: uuid }
        amount: { type: integer, minimum: -25000, maximum: 25000 }
        reason: { type: string, format: nonblank, maxLength: 300 }
        reportId: { type: string, format: uuid }
    # Reviewer: captains
    CaptainQueue:
      type: string
      enum: [pending, flagged, approved, suspended]
    ReviewCaptain:
      type: object
      required: [captain, status, isFlagged, submittedAt]
      properties:
        captain: { $ref: '#/components/schemas/CaptainSummary' }
        status: { $ref: '#/components/schemas/CaptainStatus' }
        # Average of the last 14 days.
        recentRatingAvg: { type: number, format: double }
        # She is approved, and recentRatingAvg is below 3.5.
        isFlagged: { type: boolean }
        submittedAt: { type: string, format: date-time }
    CaptainCounts:
      type: object
      required: [pending, flagged]
      properties:
        pending: { type: integer }
        flagged: { type: integer }
    ReviewCaptainPage:
      type: object
      required: [items, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReviewCaptain' } }
        nextCursor: { type: string }
        counts: { $ref: '#/components/schemas/CaptainCounts' }
    ReviewApplication:
      type: object
      required: [summary, application, auditEntries]
      properties:
        summary: { $ref: '#/components/schemas/ReviewCaptain' }
        application: { $ref: '#/components/schemas/Application' }
        suspensionReason: { type: string }
        auditEntries: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
    ApprovalInput:
      type: object
      required: [submittedAt]
      properties:
        submittedAt: { type: string, format: date-time }
    RejectionInput:
      type: object
      required: [submittedAt, reason]
      properties:
        submittedAt: { type: string, format: date-time }
        reason: { type: string, format: nonblank, maxLength: 300 }
    # Reviewer: bonuses
    BonusRule:
      description: A trip counts when periodStart <= endedAt < periodEnd.
      type: object
      required: [title, targetTrips, reward, periodStart, periodEnd]
      properties:
        title: { type: string, format: nonblank, maxLength: 60 }
        targetTrips: { type: integer, minimum: 1, maximum: 1000 }
        reward: { type: integer, minimum: 1, maximum: 25000 }
        periodStart: { type: string, format: date-time }
        periodEnd: { type: string, format: date-time }
    BonusInput:
      type: object
      required: [id, rule]
      properties:
        id: { type: string, format: uuid }
        rule: { $ref: '#/components/schemas/BonusRule' }
    Bonus:
      type: object
      required: [id, rule, paidCount]
      properties:
        id: { type: string, format: uuid }
        rule: { $ref: '#/components/schemas/BonusRule' }
        paidCount: { type: integer }
    BonusPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bonus' } }
        nextCursor: { type: string }
    # Socket
    EmptyPayload:
      type: object
    AuthPayload:
      type: object
      required: [token]
      properties:
        token: { type: string }
    ClockPayload:
      type: object
      required: [serverTime]
      properties:
        serverTime: { type: string, format: date-time }
    RequestClosedPayload:
      type: object
      required: [requestId, status]
      properties:
        requestId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RequestStatus' }
    OfferEndedPayload:
      type: object
      required: [offerId, requestId]
      properties:
        offerId: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
    OfferAcceptedPayload:
      type: object
      required: [offerId, requestId, tripId]
      properties:
        offerId: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        tripId: { type: string, format: uuid }
    TripStagePayload:
      type: object
      required: [tripId, status]
      properties:
        tripId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TripStatus' }
    TripPayload:
      type: object
      required: [tripId]
      properties:
        tripId: { type: string, format: uuid }
    ReportPayload:
      type: object
      required: [reportId]
      properties:
        reportId: { type: string, format: uuid }
    NotificationKind:
      type: string
      enum:
        - request
        - offer
        - match
        - arrival
        - message
        - trip_cancelled
        - report_reply
        - application_reviewed
        - sos
    Notification:
      description: The app words it, and shows it when it is in the background.
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/NotificationKind' }
        tripId: { type: string, format: uuid }
        reportId: { type: string, format: uuid }
        amount: { type: integer }
    ClientEvents:
      description: The `data` of each `{type, data}` frame that the app sends, by `type`.
      type: object
      required: [auth, heartbeat, ping]
      properties:
        # The first frame. A refused or revoked token closes the socket with code 4401.
        auth: { $ref: '#/components/schemas/AuthPayload' }
        # Sent every 20 s; the server answers it, and closes a socket that is silent for 60 s.
        heartbeat: { $ref: '#/components/schemas/EmptyPayload' }
        ping: { $ref: '#/components/schemas/PingInput' }
    ServerEvents:
      description: The `data` of each `{type, data}` frame that the server sends, by `type`.
      type: object
      required: [auth.ok, heartbeat, error, state.stale, notification, ping, request.new, request.closed, offer.sent, offer.expired, offer.declined, offer.accepted, trip.stage, message.new, message.read, report.updated, wallet.updated, account.updated, review.updated]
      properties:
        auth.ok: { $ref: '#/components/schemas/ClockPayload' }
        heartbeat: { $ref: '#/components/schemas/EmptyPayload' }
        # A client frame was refused.
        error: { $ref: '#/components/schemas/ErrorDetail' }
        # Events may have been lost, so the app refetches.
        state.stale: { $ref: '#/components/schemas/EmptyPayload' }
        notification: { $ref: '#/components/schemas/Notification' }
        ping: { $ref: '#/components/schemas/CaptainPosition' }
        # Also sent when the fare is raised; it replaces the card with the same id.
        request.new: { $ref: '#/components/schemas/RequestCard' }
        request.closed: { $ref: '#/components/schemas/RequestClosedPayload' }
        offer.sent: { $ref: '#/components/schemas/Offer' }
        offer.expired: { $ref: '#/components/schemas/OfferEndedPayload' }
        offer.declined: { $ref: '#/components/schemas/OfferEndedPayload' }
        offer.accepted: { $ref: '#/components/schemas/OfferAcceptedPayload' }
        trip.stage: { $ref: '#/components/schemas/TripStagePayload' }
        message.new: { $ref: '#/components/schemas/Message' }
        message.read: { $ref: '#/components/schemas/TripPayload' }
        report.updated: { $ref: '#/components/schemas/ReportPayload' }
        wallet.updated: { $ref: '#/components/schemas/EmptyPayload' }
        # Her roles, suspension, application or availability changed.
        account.updated: { $ref: '#/components/schemas/EmptyPayload' }
        # Sent to every reviewer when a queue or case changes.
        review.updated: { $ref: '#/components/schemas/EmptyPayload' }
