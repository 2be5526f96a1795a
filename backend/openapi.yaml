openapi: 3.0.3
info:
  title: Walboord API
  version: 1.1.1
paths:
  /api/absences:
    get:
      operationId: absences_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: isFinished
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - declined
          - requested
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - absences
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAbsenceList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: absences_create
      description: An absence from the office is approved; others can only request
        own leave.
      tags:
      - absences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AbsenceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceOutcome'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceOutcome'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/absences/{id}:
    get:
      operationId: absences_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - absences
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Absence'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: absences_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - absences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAbsenceRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceOutcome'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: absences_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - absences
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/absences/{id}/approve:
    post:
      operationId: absences_approve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - absences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AbsenceApprovalRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceOutcome'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/absences/{id}/decline:
    post:
      operationId: absences_decline_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - absences
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceOutcome'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/airports:
    get:
      operationId: airports_retrieve
      description: Up to ten airports, those with scheduled flights first. An exact
        code is included.
      parameters:
      - in: query
        name: search
        schema:
          type: string
          minLength: 1
          maxLength: 100
        description: A code, a city or an airport name.
        required: true
      tags:
      - airports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AirportList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/assignments:
    get:
      operationId: assignments_list
      description: Ordered by start; with `isFinished=true`, the latest comes first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: isFinished
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: vesselId
        schema:
          type: string
          format: uuid
      tags:
      - assignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssignmentList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: assignments_create
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/assignments/{id}:
    get:
      operationId: assignments_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - assignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: assignments_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: query
        name: scope
        schema:
          enum:
          - this
          - following
          type: string
          default: this
          minLength: 1
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAssignmentRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: assignments_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: query
        name: scope
        schema:
          enum:
          - this
          - following
          type: string
          default: this
          minLength: 1
      tags:
      - assignments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/assignments/{id}/acknowledge:
    post:
      operationId: assignments_acknowledge_create
      description: Record that the assigned person has seen the assignment. It keeps
        its `updatedAt`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgementRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assignment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/assignments/{id}/dismiss-warning:
    post:
      operationId: assignments_dismiss_warning_create
      description: Hide the warnings with `code` until the assignment's person or
        times change.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WarningDismissalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/assignments/{id}/shipmates:
    get:
      operationId: assignments_shipmates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - assignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShipmateList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/auth/request-code:
    post:
      operationId: auth_request_code_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignOutRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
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
        default:
          $ref: '#/components/responses/Error'
  /api/availability:
    get:
      operationId: availability_retrieve
      description: Every active person, with what occupies them between `start` and
        `end`.
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: excludeAssignmentId
        schema:
          type: string
          format: uuid
      - in: query
        name: start
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - availability
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailabilityList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/board:
    get:
      operationId: board_retrieve
      parameters:
      - in: query
        name: days
        schema:
          type: integer
          maximum: 400
          minimum: 1
          default: 60
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Today by default.
      tags:
      - board
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/bunker-readings:
    get:
      operationId: bunker_readings_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: vesselId
        schema:
          type: string
          format: uuid
      tags:
      - bunker-readings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBunkerReadingList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: bunker_readings_create
      tags:
      - bunker-readings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BunkerReadingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BunkerReading'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BunkerReading'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/bunker-readings/{id}:
    get:
      operationId: bunker_readings_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - bunker-readings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BunkerReading'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: bunker_readings_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - bunker-readings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBunkerReadingRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BunkerReading'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: bunker_readings_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - bunker-readings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/bunker-status:
    get:
      operationId: bunker_status_retrieve
      description: The latest level and 30-day consumption of each vessel that the
        user may read.
      tags:
      - bunker-status
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FleetBunkerStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/calendar-feed:
    get:
      operationId: calendar_feed_retrieve
      description: The signed-in user's secret iCalendar URL, or null while the feed
        is off.
      tags:
      - calendar-feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: calendar_feed_create
      description: Enable the feed at a new URL. An earlier URL stops working.
      tags:
      - calendar-feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: calendar_feed_destroy
      tags:
      - calendar-feed
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/calendars/{token}.ics:
    get:
      operationId: calendars_.ics_retrieve
      description: Serve a feed to a calendar app, which can send no token but the
        one in the URL.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - calendars
      security:
      - {}
      responses:
        '200':
          content:
            text/calendar:
              schema:
                type: string
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/certificates:
    get:
      operationId: certificates_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - expired
          - expiring
          - valid
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - certificates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCertificateList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: certificates_create
      tags:
      - certificates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CertificateRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CertificateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/certificates/{id}:
    get:
      operationId: certificates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - certificates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: certificates_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - certificates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCertificateRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PatchedCertificateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: certificates_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - certificates
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/certificates/{id}/scan:
    get:
      operationId: certificates_scan_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - original
          - preview
          - thumbnail
          type: string
          default: original
          minLength: 1
      tags:
      - certificates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            image/heic:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/changes:
    get:
      operationId: changes_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: recordId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - changes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChangeRecordList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/company:
    get:
      operationId: company_retrieve
      tags:
      - company
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: company_partial_update
      tags:
      - company
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCompanyRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/crew-changes:
    get:
      operationId: crew_changes_retrieve
      description: Who leaves and who boards, by day and vessel. A captain gets the
        current vessel.
      parameters:
      - in: query
        name: days
        schema:
          type: integer
          maximum: 400
          minimum: 1
          default: 60
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Today by default.
      - in: query
        name: vesselId
        schema:
          type: string
          format: uuid
      tags:
      - crew-changes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CrewChangeList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/crew-changes/location:
    post:
      operationId: crew_changes_location_create
      tags:
      - crew-changes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrewChangeLocationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/crew-changes/move:
    post:
      operationId: crew_changes_move_create
      description: Shift the ends of the leavers and the starts of the joiners together,
        or none of them.
      tags:
      - crew-changes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrewChangeMoveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/dashboard:
    get:
      operationId: dashboard_retrieve
      description: Everything on the office's home screen.
      tags:
      - dashboard
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/devices:
    get:
      operationId: devices_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/devices/{id}:
    delete:
      operationId: devices_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/expenses:
    get:
      operationId: expenses_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - paid
          - rejected
          - submitted
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: vesselId
        schema:
          type: string
          format: uuid
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExpenseList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: expenses_create
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ExpenseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/{id}:
    get:
      operationId: expenses_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: expenses_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedReimbursementRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PatchedReimbursementRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: expenses_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/{id}/approve:
    post:
      operationId: expenses_approve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/{id}/mark-paid:
    post:
      operationId: expenses_mark_paid_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/{id}/receipt:
    get:
      operationId: expenses_receipt_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - original
          - preview
          - thumbnail
          type: string
          default: original
          minLength: 1
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            image/heic:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/{id}/reject:
    post:
      operationId: expenses_reject_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/batch-approve:
    post:
      operationId: expenses_batch_approve_create
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseBatchRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ExpenseBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/batch-mark-paid:
    post:
      operationId: expenses_batch_mark_paid_create
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseBatchRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ExpenseBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/batch-reject:
    post:
      operationId: expenses_batch_reject_create
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BatchRejectionRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/BatchRejectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/expenses/summary:
    get:
      operationId: expenses_summary_retrieve
      description: Counts and totals by status. Paid and rejected claims count for
        30 days.
      parameters:
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - paid
          - rejected
          - submitted
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: vesselId
        schema:
          type: string
          format: uuid
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpenseSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/exports/bunker:
    get:
      operationId: exports_bunker_retrieve
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/exports/days-on-board:
    get:
      operationId: exports_days_on_board_retrieve
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/exports/expenses:
    get:
      operationId: exports_expenses_retrieve
      parameters:
      - in: query
        name: dateBasis
        schema:
          enum:
          - spent
          - paid
          type: string
          default: spent
          minLength: 1
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: fileFormat
        schema:
          enum:
          - xlsx
          - csv
          type: string
          default: xlsx
          minLength: 1
      - in: query
        name: includesReceipts
        schema:
          type: boolean
          default: false
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: status
        schema:
          enum:
          - submitted
          - approved
          - rejected
          - paid
          type: string
          minLength: 1
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/exports/plan:
    get:
      operationId: exports_plan_retrieve
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/gap-fills:
    post:
      operationId: gap_fills_create
      description: Start the solver on the gaps of the next 60 days. It saves no assignment.
      tags:
      - gap-fills
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GapFillStartRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GapFill'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GapFill'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/gap-fills/{id}:
    get:
      operationId: gap_fills_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - gap-fills
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GapFill'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/gap-fills/{id}/apply:
    post:
      operationId: gap_fills_apply_create
      description: Save the chosen proposals, or refuse with `proposals_outdated`
        and save none.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - gap-fills
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GapFillApplicationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GapFill'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/gap-fills/{id}/cancel:
    post:
      operationId: gap_fills_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - gap-fills
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GapFill'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/gap-fills/{id}/coverage:
    get:
      operationId: gap_fills_coverage_retrieve
      description: The coverage of each vessel with a gap, now and with the proposals.
      parameters:
      - in: query
        name: excluded
        schema:
          type: array
          items:
            type: integer
            minimum: 0
        description: The indexes of the proposals to leave out.
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - gap-fills
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoverageComparison'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/health:
    get:
      operationId: health_retrieve
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/imports/commit:
    post:
      operationId: imports_commit_create
      description: Save every row or, if one has an error, none. A repeat changes
        nothing.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportCommitRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/imports/preview:
    post:
      operationId: imports_preview_create
      description: Tell what each row would do. Nothing is saved.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportSourceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/imports/template:
    get:
      operationId: imports_template_retrieve
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - vessels
          - people
          - assignments
          type: string
          minLength: 1
        required: true
      - in: query
        name: language
        schema:
          enum:
          - nl
          - en
          - de
          type: string
          minLength: 1
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: read
        schema:
          type: boolean
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/{id}:
    get:
      operationId: notifications_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: notifications_partial_update
      description: Mark the notification as read or unread.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedReadStateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/mark-all-read:
    post:
      operationId: notifications_mark_all_read_create
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/notifications/unread-count:
    get:
      operationId: notifications_unread_count_retrieve
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/out-of-service-periods:
    get:
      operationId: out_of_service_periods_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: isFinished
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: vesselId
        schema:
          type: string
          format: uuid
      tags:
      - out-of-service-periods
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOutOfServicePeriodList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: out_of_service_periods_create
      tags:
      - out-of-service-periods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OutOfServicePeriodRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OutOfServicePeriod'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OutOfServicePeriod'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/out-of-service-periods/{id}:
    get:
      operationId: out_of_service_periods_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - out-of-service-periods
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OutOfServicePeriod'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: out_of_service_periods_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - out-of-service-periods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOutOfServicePeriodRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OutOfServicePeriod'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: out_of_service_periods_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - out-of-service-periods
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/rotations:
    post:
      operationId: rotations_create
      tags:
      - rotations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RotationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedRotation'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedRotation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/rotations/preview:
    post:
      operationId: rotations_preview_create
      description: The periods that the rotation would create, with their conflicts.
        It saves nothing.
      tags:
      - rotations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RotationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RotationPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/schedule:
    get:
      operationId: schedule_retrieve
      description: The signed-in user's current and future assignments, in order.
      tags:
      - schedule
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tasks:
    get:
      operationId: tasks_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isOverdue
        schema:
          type: boolean
      - in: query
        name: isUnfinished
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - done
          - in_progress
          - open
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: The assignee.
      - in: query
        name: vesselId
        schema:
          type: string
          format: uuid
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: tasks_create
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTaskRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewTaskRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tasks/{id}:
    get:
      operationId: tasks_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: tasks_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PatchedTaskRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: tasks_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/tasks/{id}/comments:
    post:
      operationId: tasks_comments_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskEventRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TaskEventRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskEvent'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskEvent'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tasks/{id}/events:
    get:
      operationId: tasks_events_retrieve
      description: The comments and status changes of a task, oldest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskHistory'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tasks/{id}/photos:
    post:
      operationId: tasks_photos_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTaskPhotosRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewTaskPhotosRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tasks/{id}/photos/{photo}:
    get:
      operationId: tasks_photos_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: path
        name: photo
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - original
          - preview
          - thumbnail
          type: string
          default: original
          minLength: 1
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            image/heic:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: tasks_photos_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: path
        name: photo
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/tickets:
    get:
      operationId: tickets_list
      parameters:
      - in: query
        name: assignmentId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: fromAssignmentId
        schema:
          type: string
          format: uuid
        description: This assignment and the person's later ones of its rotation.
      - in: query
        name: isUpcoming
        schema:
          type: boolean
        description: Until a day after the arrival.
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - confirmed
          - draft
        description: |+
          Confirmed by default.

      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: vesselId
        schema:
          type: string
          format: uuid
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTicketList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: tickets_create
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketCreationRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TicketCreationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tickets/{id}:
    get:
      operationId: tickets_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: tickets_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTicketEditRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PatchedTicketEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: tickets_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/tickets/{id}/confirm:
    post:
      operationId: tickets_confirm_create
      description: Save one ticket for each leg, sharing the draft's file, and notify
        the passenger once.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmationRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ConfirmationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConfirmedTickets'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tickets/{id}/extract:
    post:
      operationId: tickets_extract_create
      description: Start reading a draft's file. Poll the ticket for `extraction`
        and `suggestion`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tickets/{id}/file:
    get:
      operationId: tickets_file_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - original
          - preview
          - thumbnail
          type: string
          default: original
          minLength: 1
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            image/heic:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/tickets/check:
    post:
      operationId: tickets_check_create
      description: The warnings that a flight would get on an assignment. It saves
        nothing.
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlightCheckRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FlightCheckRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlightWarnings'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/users:
    get:
      operationId: users_list
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: role
        schema:
          type: string
          enum:
          - captain
          - crew
          - office
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: users_create
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/users/{id}:
    get:
      operationId: users_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: users_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/users/{id}/anonymize:
    post:
      operationId: users_anonymize_create
      description: Irreversibly remove what identifies a deactivated person.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/users/{id}/export:
    get:
      operationId: users_export_retrieve
      description: Download the person's records and files.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/users/{id}/invite:
    post:
      operationId: users_invite_create
      description: Send the invitation again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/users/{id}/sign-out:
    post:
      operationId: users_sign_out_create
      description: Sign the person out on every device.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/users/{id}/work-summary:
    get:
      operationId: users_work_summary_retrieve
      description: Days on board in the previous, current and next year, and open
        warnings.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/vessels:
    get:
      operationId: vessels_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - vessels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVesselList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: vessels_create
      tags:
      - vessels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VesselRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vessel'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vessel'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/vessels/{id}:
    get:
      operationId: vessels_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - vessels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vessel'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: vessels_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - vessels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVesselRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vessel'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: vessels_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - vessels
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /api/vessels/{id}/bunker-summary:
    get:
      operationId: vessels_bunker_summary_retrieve
      description: Readings and consumption, oldest first. The default period is the
        last 90 days.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date-time
      tags:
      - vessels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BunkerSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/vessels/{id}/candidates:
    get:
      operationId: vessels_candidates_retrieve
      description: The 20 free people who best suit a gap, best first.
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: roleOnBoard
        schema:
          enum:
          - captain
          - crew
          type: string
          minLength: 1
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - vessels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CandidateList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/vessels/{id}/coverage:
    get:
      operationId: vessels_coverage_retrieve
      description: The crew count and warnings of each of the next 60 days.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vessels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Coverage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /api/vessels/{id}/plan:
    get:
      operationId: vessels_plan_retrieve
      parameters:
      - in: query
        name: days
        schema:
          type: integer
          maximum: 400
          minimum: 1
          default: 60
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Today by default.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vessels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VesselPlan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Absence:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
          description: The signed-in user by default.
        userName:
          type: string
          readOnly: true
        kind:
          $ref: '#/components/schemas/AbsenceKindEnum'
        status:
          allOf:
          - $ref: '#/components/schemas/AbsenceStatusEnum'
          readOnly: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - companyId
      - createdAt
      - endDate
      - id
      - kind
      - startDate
      - status
      - updatedAt
      - userId
      - userName
    AbsenceApprovalRequest:
      type: object
      properties:
        assignmentAction:
          allOf:
          - $ref: '#/components/schemas/AssignmentActionEnum'
          writeOnly: true
          description: keep by default.
    AbsenceKindEnum:
      enum:
      - leave
      - sick
      - training
      type: string
    AbsenceOutcome:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
          description: The signed-in user by default.
        userName:
          type: string
          readOnly: true
        id:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        kind:
          $ref: '#/components/schemas/AbsenceKindEnum'
        status:
          allOf:
          - $ref: '#/components/schemas/AbsenceStatusEnum'
          readOnly: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        vacatedPositions:
          type: array
          items:
            $ref: '#/components/schemas/VacatedPosition'
      required:
      - companyId
      - createdAt
      - endDate
      - id
      - kind
      - startDate
      - status
      - updatedAt
      - userId
      - userName
      - vacatedPositions
    AbsenceRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
          description: The signed-in user by default.
        kind:
          $ref: '#/components/schemas/AbsenceKindEnum'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        assignmentAction:
          allOf:
          - $ref: '#/components/schemas/AssignmentActionEnum'
          writeOnly: true
          description: keep by default.
      required:
      - endDate
      - kind
      - startDate
    AbsenceStatusEnum:
      enum:
      - requested
      - approved
      - declined
      type: string
    AcknowledgementRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
          description: The version that the user has seen.
    Airport:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        city:
          type: string
        timeZone:
          type: string
      required:
      - city
      - code
      - name
      - timeZone
    AirportList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Airport'
      required:
      - results
    Assignment:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        vesselName:
          type: string
          readOnly: true
        userId:
          type: string
          format: uuid
        userName:
          type: string
          readOnly: true
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 2000
        rotationId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        acknowledgedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - acknowledgedAt
      - companyId
      - createdAt
      - end
      - id
      - note
      - roleOnBoard
      - rotationId
      - start
      - updatedAt
      - userId
      - userName
      - vesselId
      - vesselName
    AssignmentActionEnum:
      enum:
      - keep
      - shorten
      - split
      type: string
    AssignmentDetail:
      type: object
      properties:
        companyId:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        vesselName:
          type: string
          readOnly: true
        userId:
          type: string
          format: uuid
        userName:
          type: string
          readOnly: true
        id:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 2000
        rotationId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        acknowledgedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        userPhone:
          type: string
        userHasEmail:
          type: boolean
        travelsByAir:
          type: boolean
        startLocation:
          type: string
        endLocation:
          type: string
        relieves:
          allOf:
          - $ref: '#/components/schemas/Counterpart'
          nullable: true
        relievedBy:
          allOf:
          - $ref: '#/components/schemas/Counterpart'
          nullable: true
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/Reason'
      required:
      - acknowledgedAt
      - companyId
      - createdAt
      - end
      - endLocation
      - id
      - note
      - relievedBy
      - relieves
      - roleOnBoard
      - rotationId
      - start
      - startLocation
      - travelsByAir
      - updatedAt
      - userHasEmail
      - userId
      - userName
      - userPhone
      - vesselId
      - vesselName
      - warnings
    AssignmentRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 2000
      required:
      - end
      - roleOnBoard
      - start
      - userId
      - vesselId
    AssignmentWarning:
      type: object
      properties:
        assignmentId:
          type: string
        userId:
          type: string
        userName:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reason:
          $ref: '#/components/schemas/Reason'
      required:
      - assignmentId
      - end
      - reason
      - start
      - userId
      - userName
    Availability:
      type: object
      properties:
        userId:
          type: string
        name:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
        rank:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RankEnum'
          - $ref: '#/components/schemas/NullEnum'
        conflict:
          allOf:
          - $ref: '#/components/schemas/Conflict'
          nullable: true
      required:
      - conflict
      - name
      - rank
      - role
      - userId
    AvailabilityList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Availability'
      required:
      - results
    BatchRejectionRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - ids
      - reason
    Board:
      type: object
      properties:
        startDate:
          type: string
          format: date
        dayCount:
          type: integer
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/BoardAssignment'
        absences:
          type: array
          items:
            $ref: '#/components/schemas/BoardAbsence'
        vessels:
          type: array
          items:
            $ref: '#/components/schemas/BoardVessel'
        people:
          type: array
          items:
            $ref: '#/components/schemas/BoardPerson'
      required:
      - absences
      - assignments
      - dayCount
      - people
      - startDate
      - vessels
    BoardAbsence:
      type: object
      properties:
        id:
          type: string
        userId:
          type: string
        kind:
          $ref: '#/components/schemas/AbsenceKindEnum'
        status:
          $ref: '#/components/schemas/AbsenceStatusEnum'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - id
      - kind
      - startDate
      - status
      - userId
    BoardAssignment:
      type: object
      properties:
        id:
          type: string
        vesselId:
          type: string
        userId:
          type: string
        userName:
          type: string
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        ticketMark:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/TicketMarkEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - end
      - id
      - roleOnBoard
      - start
      - ticketMark
      - updatedAt
      - userId
      - userName
      - vesselId
    BoardPerson:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
        rank:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RankEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - id
      - name
      - rank
      - role
    BoardVessel:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        minCrew:
          type: integer
        minCaptains:
          type: integer
        coverage:
          type: array
          items:
            $ref: '#/components/schemas/CoverageRange'
        gaps:
          type: array
          items:
            $ref: '#/components/schemas/Gap'
      required:
      - coverage
      - gaps
      - id
      - minCaptains
      - minCrew
      - name
    BunkerInterval:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        litresPerDay:
          type: number
          format: double
          nullable: true
        isRefuel:
          type: boolean
      required:
      - end
      - isRefuel
      - litresPerDay
      - start
    BunkerReading:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        clientId:
          type: string
          maxLength: 100
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
        levelLitres:
          type: integer
          maximum: 2000000
          minimum: 0
        counterReading:
          type: integer
          maximum: 999999999
          minimum: 0
          nullable: true
        takenAt:
          type: string
          format: date-time
        isBackDated:
          type: boolean
          readOnly: true
      required:
      - clientId
      - companyId
      - counterReading
      - createdAt
      - id
      - isBackDated
      - levelLitres
      - takenAt
      - updatedAt
      - userId
      - vesselId
    BunkerReadingRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        levelLitres:
          type: integer
          maximum: 2000000
          minimum: 0
        counterReading:
          type: integer
          maximum: 999999999
          minimum: 0
          nullable: true
        takenAt:
          type: string
          format: date-time
      required:
      - levelLitres
      - vesselId
    BunkerStatus:
      type: object
      properties:
        levelLitres:
          type: integer
          nullable: true
        averageLitresPerDay:
          type: number
          format: double
          nullable: true
        emptyAt:
          type: string
          format: date-time
          nullable: true
        vesselId:
          type: string
          format: uuid
        vesselName:
          type: string
        lastBunkerAt:
          type: string
          format: date-time
          nullable: true
        bunkerReminderDays:
          type: integer
        isOverdue:
          type: boolean
      required:
      - averageLitresPerDay
      - bunkerReminderDays
      - emptyAt
      - isOverdue
      - lastBunkerAt
      - levelLitres
      - vesselId
      - vesselName
    BunkerSummary:
      type: object
      properties:
        averageLitresPerDay:
          type: number
          format: double
          nullable: true
        readings:
          type: array
          items:
            $ref: '#/components/schemas/SummaryReading'
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/BunkerInterval'
      required:
      - averageLitresPerDay
      - intervals
      - readings
    CalendarFeed:
      type: object
      properties:
        url:
          type: string
          nullable: true
      required:
      - url
    Candidate:
      type: object
      properties:
        userId:
          type: string
        name:
          type: string
        phone:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
        rank:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RankEnum'
          - $ref: '#/components/schemas/NullEnum'
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/Reason'
      required:
      - name
      - phone
      - rank
      - reasons
      - role
      - userId
    CandidateList:
      type: object
      properties:
        eligibleCount:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
      required:
      - eligibleCount
      - results
    Certificate:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
        userName:
          type: string
          readOnly: true
        kind:
          $ref: '#/components/schemas/CertificateKindEnum'
        name:
          type: string
          maxLength: 100
        expiresOn:
          type: string
          format: date
        status:
          allOf:
          - $ref: '#/components/schemas/CertificateStatusEnum'
          readOnly: true
        scanContentType:
          type: string
          readOnly: true
          nullable: true
      required:
      - companyId
      - createdAt
      - expiresOn
      - id
      - kind
      - name
      - scanContentType
      - status
      - updatedAt
      - userId
      - userName
    CertificateKindEnum:
      enum:
      - qualification
      - medical
      - adn
      - radar
      - other
      type: string
    CertificateRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/CertificateKindEnum'
        name:
          type: string
          maxLength: 100
        expiresOn:
          type: string
          format: date
        scan:
          type: string
          format: binary
          writeOnly: true
          nullable: true
          description: null removes it.
      required:
      - expiresOn
      - kind
      - userId
    CertificateStatusEnum:
      enum:
      - valid
      - expiring
      - expired
      type: string
    ChangeRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        resource:
          type: string
          maxLength: 50
        recordId:
          type: string
          format: uuid
        actorId:
          type: string
          format: uuid
        actorName:
          type: string
        action:
          $ref: '#/components/schemas/ChangeRecordActionEnum'
        changes:
          type: array
          items:
            $ref: '#/components/schemas/FieldChange'
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - action
      - actorId
      - actorName
      - changes
      - createdAt
      - id
      - recordId
      - resource
    ChangeRecordActionEnum:
      enum:
      - created
      - updated
      - deleted
      type: string
    CodePageEnum:
      enum:
      - cp1252
      - cp1250
      type: string
    Company:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        timeZone:
          type: string
          maxLength: 64
        subscriptionActive:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - name
      - phone
      - subscriptionActive
      - timeZone
    CompanyRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - name
    ConfirmationRequest:
      type: object
      properties:
        legs:
          type: array
          items:
            $ref: '#/components/schemas/LegRequest'
          maxItems: 20
          minItems: 1
      required:
      - legs
    ConfirmedTickets:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
      required:
      - results
    Conflict:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ConflictCodeEnum'
        userName:
          type: string
        vesselName:
          type: string
          nullable: true
        absenceKind:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/AbsenceKindEnum'
          - $ref: '#/components/schemas/NullEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - absenceKind
      - code
      - end
      - start
      - userName
      - vesselName
    ConflictCodeEnum:
      enum:
      - assignment_overlap
      - absence_overlap
      type: string
    Counterpart:
      type: object
      properties:
        assignmentId:
          type: string
        name:
          type: string
        phone:
          type: string
      required:
      - assignmentId
      - name
      - phone
    Coverage:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/CoverageDay'
      required:
      - days
    CoverageComparison:
      type: object
      properties:
        startDate:
          type: string
          format: date
        dayCount:
          type: integer
        warningDaysBefore:
          type: integer
        warningDaysAfter:
          type: integer
        vessels:
          type: array
          items:
            $ref: '#/components/schemas/VesselComparison'
      required:
      - dayCount
      - startDate
      - vessels
      - warningDaysAfter
      - warningDaysBefore
    CoverageDay:
      type: object
      properties:
        date:
          type: string
          format: date
        crewCount:
          type: integer
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/CoverageKindEnum'
      required:
      - crewCount
      - date
      - warnings
    CoverageKindEnum:
      enum:
      - no_captain
      - understaffed
      - handover_gap
      - no_adn
      - out_of_service
      type: string
    CoverageRange:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/CoverageKindEnum'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        missingCount:
          type: integer
      required:
      - endDate
      - kind
      - missingCount
      - startDate
    CrewChange:
      type: object
      properties:
        vesselId:
          type: string
        vesselName:
          type: string
        date:
          type: string
          format: date
        location:
          type: string
        joiners:
          type: array
          items:
            $ref: '#/components/schemas/CrewChangeParticipant'
        leavers:
          type: array
          items:
            $ref: '#/components/schemas/CrewChangeParticipant'
      required:
      - date
      - joiners
      - leavers
      - location
      - vesselId
      - vesselName
    CrewChangeList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CrewChange'
      required:
      - results
    CrewChangeLocationRequest:
      type: object
      properties:
        vesselId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        location:
          type: string
          maxLength: 200
      required:
      - date
      - location
      - vesselId
    CrewChangeMoveRequest:
      type: object
      properties:
        leaverIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        joinerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        time:
          type: string
          format: date-time
          description: The new time of the earliest of them.
      required:
      - joinerIds
      - leaverIds
      - time
    CrewChangeParticipant:
      type: object
      properties:
        ticketMark:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/TicketMarkEnum'
          - $ref: '#/components/schemas/NullEnum'
        flightNo:
          type: string
          nullable: true
        assignmentId:
          type: string
        userId:
          type: string
        userName:
          type: string
        phone:
          type: string
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        time:
          type: string
          format: date-time
        travelsByAir:
          type: boolean
        isAcknowledged:
          type: boolean
        awaitsAcknowledgement:
          type: boolean
        counterpartName:
          type: string
          nullable: true
        hasNoRelief:
          type: boolean
      required:
      - assignmentId
      - awaitsAcknowledgement
      - counterpartName
      - flightNo
      - hasNoRelief
      - isAcknowledged
      - phone
      - roleOnBoard
      - ticketMark
      - time
      - travelsByAir
      - userId
      - userName
    CurrencyTotal:
      type: object
      properties:
        currency:
          type: string
        amount:
          type: string
          format: decimal
      required:
      - amount
      - currency
    Dashboard:
      type: object
      properties:
        today:
          type: string
          format: date
        dayCount:
          type: integer
        peopleCount:
          type: integer
        hasAssignments:
          type: boolean
        onBoardCount:
          type: integer
        crewChangeCount:
          type: integer
        vesselsNeedingCrewCount:
          type: integer
        absenceRequestCount:
          type: integer
        pendingExpenseCount:
          type: integer
        overdueTaskCount:
          type: integer
        vessels:
          type: array
          items:
            $ref: '#/components/schemas/DashboardVessel'
      required:
      - absenceRequestCount
      - crewChangeCount
      - dayCount
      - hasAssignments
      - onBoardCount
      - overdueTaskCount
      - pendingExpenseCount
      - peopleCount
      - today
      - vessels
      - vesselsNeedingCrewCount
    DashboardVessel:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        minCrew:
          type: integer
        minCaptains:
          type: integer
        crewCount:
          type: integer
        captainName:
          type: string
          nullable: true
        lastBunkerAt:
          type: string
          format: date-time
          nullable: true
        isBunkerOverdue:
          type: boolean
        openTaskCount:
          type: integer
        pendingExpenseCount:
          type: integer
        coverage:
          type: array
          items:
            $ref: '#/components/schemas/CoverageRange'
      required:
      - captainName
      - coverage
      - crewCount
      - id
      - isBunkerOverdue
      - lastBunkerAt
      - minCaptains
      - minCrew
      - name
      - openTaskCount
      - pendingExpenseCount
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        deviceName:
          type: string
          maxLength: 100
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    Expense:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
          readOnly: true
        userName:
          type: string
          readOnly: true
        vesselId:
          type: string
          format: uuid
          nullable: true
        vesselName:
          type: string
          readOnly: true
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        currency:
          type: string
          pattern: ^[A-Za-z]{3}$
        reimbursedEur:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        spentOn:
          type: string
          format: date
        category:
          $ref: '#/components/schemas/ExpenseCategoryEnum'
        note:
          type: string
          maxLength: 500
        receiptUrl:
          type: string
          readOnly: true
        receiptIsPdf:
          type: boolean
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ExpenseStatusEnum'
          readOnly: true
        statusChangedAt:
          type: string
          format: date-time
          readOnly: true
        rejectReason:
          type: string
          readOnly: true
          nullable: true
        decidedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        decidedByName:
          type: string
          readOnly: true
          nullable: true
        decidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        paidByName:
          type: string
          readOnly: true
          nullable: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        duplicateId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
          description: A likely duplicate. Only the office gets it.
      required:
      - amount
      - category
      - companyId
      - createdAt
      - currency
      - decidedAt
      - decidedBy
      - decidedByName
      - duplicateId
      - id
      - note
      - paidAt
      - paidByName
      - receiptIsPdf
      - receiptUrl
      - reimbursedEur
      - rejectReason
      - spentOn
      - status
      - statusChangedAt
      - updatedAt
      - userId
      - userName
      - vesselId
      - vesselName
    ExpenseBatchRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
      required:
      - ids
    ExpenseCategoryEnum:
      enum:
      - travel
      - food
      - supplies
      - other
      type: string
    ExpenseRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        currency:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{3}$
        spentOn:
          type: string
          format: date
        category:
          $ref: '#/components/schemas/ExpenseCategoryEnum'
        note:
          type: string
          maxLength: 500
        receipt:
          type: string
          format: binary
          writeOnly: true
      required:
      - amount
      - category
      - currency
      - receipt
      - spentOn
    ExpenseStatusEnum:
      enum:
      - submitted
      - approved
      - rejected
      - paid
      type: string
    ExpenseSummary:
      type: object
      properties:
        submitted:
          $ref: '#/components/schemas/StatusSummary'
        approved:
          $ref: '#/components/schemas/StatusSummary'
        paid:
          $ref: '#/components/schemas/StatusSummary'
        rejected:
          $ref: '#/components/schemas/StatusSummary'
      required:
      - approved
      - paid
      - rejected
      - submitted
    ExtractionEnum:
      enum:
      - none
      - pending
      - done
      - failed
      type: string
    FieldChange:
      type: object
      properties:
        field:
          type: string
        before:
          type: string
          nullable: true
        after:
          type: string
          nullable: true
      required:
      - after
      - before
      - field
    FileTypeEnum:
      enum:
      - pdf
      - image
      type: string
    FleetBunkerStatus:
      type: object
      properties:
        vessels:
          type: array
          items:
            $ref: '#/components/schemas/BunkerStatus'
      required:
      - vessels
    FlightCheckRequest:
      type: object
      properties:
        assignmentId:
          type: string
          format: uuid
        passengerName:
          type: string
          maxLength: 200
        departAt:
          type: string
          format: date-time
        arriveAt:
          type: string
          format: date-time
      required:
      - arriveAt
      - assignmentId
      - departAt
      - passengerName
    FlightWarningEnum:
      enum:
      - reassigned
      - passenger_differs
      - lands_after_boarding
      - departs_before_end
      type: string
    FlightWarnings:
      type: object
      properties:
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/FlightWarningEnum'
      required:
      - warnings
    Gap:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        isHandover:
          type: boolean
      required:
      - end
      - isHandover
      - roleOnBoard
      - start
    GapFill:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/GapFillStatusEnum'
        progress:
          type: number
          format: double
        coveredShare:
          type: number
          format: double
        isOptimal:
          type: boolean
        proposals:
          type: array
          items:
            $ref: '#/components/schemas/Proposal'
        openGaps:
          type: array
          items:
            $ref: '#/components/schemas/OpenGap'
      required:
      - coveredShare
      - id
      - isOptimal
      - openGaps
      - progress
      - proposals
      - status
    GapFillApplicationRequest:
      type: object
      properties:
        proposalIndexes:
          type: array
          items:
            type: integer
            minimum: 0
      required:
      - proposalIndexes
    GapFillStartRequest:
      type: object
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        vesselId:
          type: string
          format: uuid
          description: The fleet by default.
    GapFillStatusEnum:
      enum:
      - queued
      - running
      - done
      - applied
      - cancelled
      - failed
      - unavailable
      type: string
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
      required:
      - database
      - redis
    ImportChange:
      type: object
      properties:
        label:
          type: string
        before:
          type: string
        after:
          type: string
      required:
      - after
      - before
      - label
    ImportColumn:
      type: object
      properties:
        letter:
          type: string
        header:
          type: string
        sample:
          type: string
        fieldName:
          type: string
          nullable: true
      required:
      - fieldName
      - header
      - letter
      - sample
    ImportCommitRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ImportKindEnum'
        file:
          type: string
          format: binary
        sheetName:
          type: string
          minLength: 1
          description: By default the best-matching sheet.
        mapping:
          type: string
          minLength: 1
          description: The field name of each column, comma-separated; "-" ignores
            a column. By default the headers decide.
          maxLength: 2000
        codePage:
          allOf:
          - $ref: '#/components/schemas/CodePageEnum'
          description: Of a CSV file that is not Unicode. Required after `encoding_ambiguous`.
        sendsInvitations:
          type: boolean
          default: false
      required:
      - file
      - kind
    ImportCounts:
      type: object
      properties:
        create:
          type: integer
        update:
          type: integer
        unchanged:
          type: integer
        error:
          type: integer
        recipient:
          type: integer
      required:
      - create
      - error
      - recipient
      - unchanged
      - update
    ImportError:
      type: object
      properties:
        code:
          type: string
        columnLetter:
          type: string
          nullable: true
        header:
          type: string
        value:
          type: string
        choices:
          type: array
          items:
            type: string
        otherRowNumber:
          type: integer
          nullable: true
        conflict:
          allOf:
          - $ref: '#/components/schemas/Conflict'
          nullable: true
      required:
      - choices
      - code
      - columnLetter
      - conflict
      - header
      - otherRowNumber
      - value
    ImportField:
      type: object
      properties:
        name:
          type: string
        label:
          type: string
        isMissing:
          type: boolean
      required:
      - isMissing
      - label
      - name
    ImportKindEnum:
      enum:
      - vessels
      - people
      - assignments
      type: string
    ImportPreview:
      type: object
      properties:
        sheetNames:
          type: array
          items:
            type: string
        sheetName:
          type: string
        fields:
          type: array
          items:
            $ref: '#/components/schemas/ImportField'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        counts:
          $ref: '#/components/schemas/ImportCounts'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
      required:
      - columns
      - counts
      - fields
      - rows
      - sheetName
      - sheetNames
    ImportRow:
      type: object
      properties:
        number:
          type: integer
        action:
          $ref: '#/components/schemas/RowActionEnum'
        title:
          type: string
        details:
          type: array
          items:
            type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ImportChange'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportError'
      required:
      - action
      - changes
      - details
      - errors
      - number
      - title
    ImportSourceRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ImportKindEnum'
        file:
          type: string
          format: binary
        sheetName:
          type: string
          minLength: 1
          description: By default the best-matching sheet.
        mapping:
          type: string
          minLength: 1
          description: The field name of each column, comma-separated; "-" ignores
            a column. By default the headers decide.
          maxLength: 2000
        codePage:
          allOf:
          - $ref: '#/components/schemas/CodePageEnum'
          description: Of a CSV file that is not Unicode. Required after `encoding_ambiguous`.
      required:
      - file
      - kind
    LanguageEnum:
      enum:
      - nl
      - en
      - de
      type: string
    LegRequest:
      type: object
      properties:
        airline:
          type: string
          maxLength: 100
        flightNo:
          type: string
          minLength: 1
        fromAirport:
          type: string
          minLength: 1
        toAirport:
          type: string
          minLength: 1
        departAt:
          type: string
          format: date-time
          description: Without an offset, it is local to the airport.
        arriveAt:
          type: string
          format: date-time
          description: Without an offset, it is local to the airport.
        bookingRef:
          type: string
          maxLength: 30
        passengerName:
          type: string
          maxLength: 200
      required:
      - arriveAt
      - departAt
      - flightNo
      - fromAirport
      - toAirport
    NewTaskPhotosRequest:
      type: object
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        photos:
          type: array
          items:
            type: string
            format: binary
            writeOnly: true
      required:
      - photos
    NewTaskRequest:
      type: object
      description: Reads the annotations of `TaskViewSet.get_queryset`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 4000
        photos:
          type: array
          items:
            type: string
            format: binary
            writeOnly: true
        deadline:
          type: string
          format: date
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/TaskStatusEnum'
        reportedAt:
          type: string
          format: date-time
      required:
      - title
      - vesselId
    Notification:
      type: object
      description: Needs the reader's `language` and `time_zone` in its context.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/NotificationTypeEnum'
          readOnly: true
        refId:
          type: string
          format: uuid
          readOnly: true
        target:
          allOf:
          - $ref: '#/components/schemas/NotificationTargetEnum'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - companyId
      - createdAt
      - id
      - read
      - refId
      - target
      - title
      - type
      - userId
    NotificationTargetEnum:
      enum:
      - assignment
      - schedule
      - ticket
      - vessel_bunker
      - fleet_bunker
      - task
      - expense
      - expenses
      - person
      - absences
      - certificates
      type: string
    NotificationTypeEnum:
      enum:
      - new_assignment
      - assignment_changed
      - assignment_cancelled
      - new_ticket
      - ticket_changed
      - ticket_cancelled
      - bunker_reminder
      - task_updated
      - task_due
      - expense_decided
      - expense_paid
      - absence_requested
      - absence_decided
      - certificate_expiring
      type: string
    NullEnum:
      enum:
      - null
    Obstacle:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ReasonCodeEnum'
        peopleCount:
          type: integer
      required:
      - code
      - peopleCount
    OpenGap:
      type: object
      properties:
        vesselId:
          type: string
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        obstacles:
          type: array
          items:
            $ref: '#/components/schemas/Obstacle'
      required:
      - end
      - obstacles
      - roleOnBoard
      - start
      - vesselId
    OutOfServicePeriod:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        note:
          type: string
          maxLength: 200
      required:
      - companyId
      - createdAt
      - endDate
      - id
      - note
      - startDate
      - updatedAt
      - vesselId
    OutOfServicePeriodRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        note:
          type: string
          maxLength: 200
      required:
      - endDate
      - startDate
      - vesselId
    PaginatedAbsenceList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Absence'
        next:
          type: string
          nullable: true
    PaginatedAssignmentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        next:
          type: string
          nullable: true
    PaginatedBunkerReadingList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BunkerReading'
        next:
          type: string
          nullable: true
    PaginatedCertificateList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Certificate'
        next:
          type: string
          nullable: true
    PaginatedChangeRecordList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeRecord'
        next:
          type: string
          nullable: true
    PaginatedDeviceList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        next:
          type: string
          nullable: true
    PaginatedExpenseList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        next:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PaginatedOutOfServicePeriodList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OutOfServicePeriod'
        next:
          type: string
          nullable: true
    PaginatedTaskList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        next:
          type: string
          nullable: true
    PaginatedTicketList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
        next:
          type: string
          nullable: true
    PaginatedUserList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
        next:
          type: string
          nullable: true
    PaginatedVesselList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vessel'
        next:
          type: string
          nullable: true
    PatchedAbsenceRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
          description: The signed-in user by default.
        kind:
          $ref: '#/components/schemas/AbsenceKindEnum'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        assignmentAction:
          allOf:
          - $ref: '#/components/schemas/AssignmentActionEnum'
          writeOnly: true
          description: keep by default.
    PatchedAssignmentRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 2000
    PatchedBunkerReadingRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        levelLitres:
          type: integer
          maximum: 2000000
          minimum: 0
        counterReading:
          type: integer
          maximum: 999999999
          minimum: 0
          nullable: true
        takenAt:
          type: string
          format: date-time
    PatchedCertificateRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/CertificateKindEnum'
        name:
          type: string
          maxLength: 100
        expiresOn:
          type: string
          format: date
        scan:
          type: string
          format: binary
          writeOnly: true
          nullable: true
          description: null removes it.
    PatchedCompanyRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
    PatchedOutOfServicePeriodRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        note:
          type: string
          maxLength: 200
    PatchedProfileRequest:
      type: object
      description: The signed-in user.
      properties:
        language:
          $ref: '#/components/schemas/LanguageEnum'
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        notificationsEnabled:
          type: boolean
        pushTokens:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 20
    PatchedReadStateRequest:
      type: object
      properties:
        read:
          type: boolean
    PatchedReimbursementRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        reimbursedEur:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
          nullable: true
        updatedAt:
          type: string
          format: date-time
    PatchedTaskRequest:
      type: object
      description: Reads the annotations of `TaskViewSet.get_queryset`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 4000
        deadline:
          type: string
          format: date
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/TaskStatusEnum'
    PatchedTicketEditRequest:
      type: object
      properties:
        airline:
          type: string
          maxLength: 100
        flightNo:
          type: string
          minLength: 1
        fromAirport:
          type: string
          minLength: 1
        toAirport:
          type: string
          minLength: 1
        departAt:
          type: string
          format: date-time
          description: Without an offset, it is local to the airport.
        arriveAt:
          type: string
          format: date-time
          description: Without an offset, it is local to the airport.
        bookingRef:
          type: string
          maxLength: 30
        passengerName:
          type: string
          maxLength: 200
        updatedAt:
          type: string
          format: date-time
    PatchedUserRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 100
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        role:
          $ref: '#/components/schemas/RoleEnum'
        language:
          $ref: '#/components/schemas/LanguageEnum'
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        rank:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RankEnum'
          - $ref: '#/components/schemas/NullEnum'
        noticeDays:
          type: integer
          maximum: 90
          minimum: 0
        travelsByAir:
          type: boolean
        active:
          type: boolean
    PatchedVesselRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 100
        registrationNo:
          type: string
          maxLength: 30
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        minCrew:
          type: integer
          maximum: 20
          minimum: 1
        minCaptains:
          type: integer
          maximum: 20
          minimum: 1
        requiresAdn:
          type: boolean
        bunkerReminderDays:
          type: integer
          maximum: 30
          minimum: 1
    Profile:
      type: object
      description: The signed-in user.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        company:
          allOf:
          - $ref: '#/components/schemas/Company'
          readOnly: true
        name:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/RoleEnum'
          readOnly: true
        active:
          type: boolean
          readOnly: true
        language:
          $ref: '#/components/schemas/LanguageEnum'
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        notificationsEnabled:
          type: boolean
        pushTokens:
          type: array
          items:
            type: string
            maxLength: 500
          maxItems: 20
        hasAssignments:
          type: boolean
          description: Whether the user has a current or future assignment.
          readOnly: true
      required:
      - active
      - company
      - companyId
      - email
      - hasAssignments
      - id
      - language
      - name
      - notificationsEnabled
      - phone
      - pushTokens
      - role
    Proposal:
      type: object
      properties:
        vesselId:
          type: string
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        index:
          type: integer
        userId:
          type: string
        userName:
          type: string
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/Reason'
      required:
      - end
      - index
      - reasons
      - roleOnBoard
      - start
      - userId
      - userName
      - vesselId
    RankEnum:
      enum:
      - helmsman
      - boatman
      - deckhand
      - apprentice
      - engineer
      type: string
    Reason:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ReasonCodeEnum'
        isWarning:
          type: boolean
        count:
          type: integer
          nullable: true
        requiredCount:
          type: integer
          nullable: true
        certificateKind:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/CertificateKindEnum'
          - $ref: '#/components/schemas/NullEnum'
        expiresOn:
          type: string
          format: date
          nullable: true
      required:
      - certificateKind
      - code
      - count
      - expiresOn
      - isWarning
      - requiredCount
    ReasonCodeEnum:
      enum:
      - on_board
      - absent
      - not_captain
      - short_notice
      - certificate_expires
      - long_period
      - short_rest_before
      - short_rest_after
      - same_rank
      - rested
      - extends_period
      - stays_on_board
      - sailed_here
      - new_to_vessel
      type: string
    RejectionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    RequestCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    RoleEnum:
      enum:
      - office
      - captain
      - crew
      type: string
    RoleOnBoardEnum:
      enum:
      - captain
      - crew
      type: string
    RotationPeriod:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        userName:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        conflict:
          allOf:
          - $ref: '#/components/schemas/Conflict'
          nullable: true
      required:
      - conflict
      - end
      - start
      - userId
      - userName
    RotationPreview:
      type: object
      properties:
        conflictCount:
          type: integer
        periods:
          type: array
          items:
            $ref: '#/components/schemas/RotationPeriod'
      required:
      - conflictCount
      - periods
    RotationRequest:
      type: object
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        vesselId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        partnerId:
          type: string
          format: uuid
          nullable: true
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        weeksOn:
          type: integer
          maximum: 26
          minimum: 1
        weeksOff:
          type: integer
          maximum: 26
          minimum: 1
        untilDate:
          type: string
          format: date
        skipConflicts:
          type: boolean
      required:
      - roleOnBoard
      - start
      - untilDate
      - userId
      - vesselId
      - weeksOff
      - weeksOn
    RowActionEnum:
      enum:
      - create
      - update
      - unchanged
      - error
      type: string
    SavedRotation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        assignmentCount:
          type: integer
      required:
      - assignmentCount
      - id
    Schedule:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssignmentDetail'
      required:
      - results
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Profile'
      required:
      - token
      - user
    Shipmate:
      type: object
      properties:
        assignmentId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        rank:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RankEnum'
          - $ref: '#/components/schemas/NullEnum'
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        isOnBoard:
          type: boolean
      required:
      - assignmentId
      - end
      - isOnBoard
      - name
      - phone
      - rank
      - roleOnBoard
      - start
      - userId
    ShipmateList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Shipmate'
      required:
      - results
    SignOutRequest:
      type: object
      properties:
        pushToken:
          type: string
          minLength: 1
          maxLength: 500
    StatusSummary:
      type: object
      properties:
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/CurrencyTotal'
      required:
      - count
      - totals
    SuggestedField:
      type: object
      properties:
        value:
          type: string
        confidence:
          type: number
          format: double
        needsCheck:
          type: boolean
      required:
      - confidence
      - needsCheck
      - value
    SuggestedLeg:
      type: object
      properties:
        airline:
          allOf:
          - $ref: '#/components/schemas/SuggestedField'
          nullable: true
        flightNo:
          allOf:
          - $ref: '#/components/schemas/SuggestedField'
          nullable: true
        fromAirport:
          allOf:
          - $ref: '#/components/schemas/SuggestedField'
          nullable: true
        toAirport:
          allOf:
          - $ref: '#/components/schemas/SuggestedField'
          nullable: true
        departLocal:
          allOf:
          - $ref: '#/components/schemas/SuggestedField'
          nullable: true
        arriveLocal:
          allOf:
          - $ref: '#/components/schemas/SuggestedField'
          nullable: true
        isPreselected:
          type: boolean
      required:
      - airline
      - arriveLocal
      - departLocal
      - flightNo
      - fromAirport
      - isPreselected
      - toAirport
    Suggestion:
      type: object
      properties:
        passengerName:
          allOf:
          - $ref: '#/components/schemas/SuggestedField'
          nullable: true
        passengerNames:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedField'
        bookingRef:
          allOf:
          - $ref: '#/components/schemas/SuggestedField'
          nullable: true
        legs:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedLeg'
        airports:
          type: array
          items:
            $ref: '#/components/schemas/Airport'
      required:
      - airports
      - bookingRef
      - legs
      - passengerName
      - passengerNames
    SummaryReading:
      type: object
      properties:
        id:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
        levelLitres:
          type: integer
        counterReading:
          type: integer
          nullable: true
        isBackDated:
          type: boolean
        userName:
          type: string
      required:
      - counterReading
      - id
      - isBackDated
      - levelLitres
      - takenAt
      - userName
    Task:
      type: object
      description: Reads the annotations of `TaskViewSet.get_queryset`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        vesselId:
          type: string
          format: uuid
        vesselName:
          type: string
          readOnly: true
        title:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 4000
        photos:
          type: array
          items:
            type: string
          readOnly: true
          description: The path of each photo.
        deadline:
          type: string
          format: date
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        assigneeName:
          type: string
          readOnly: true
          nullable: true
        status:
          $ref: '#/components/schemas/TaskStatusEnum'
        isOverdue:
          type: boolean
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        createdByName:
          type: string
          readOnly: true
        reportedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - assigneeId
      - assigneeName
      - companyId
      - createdAt
      - createdBy
      - createdByName
      - deadline
      - description
      - id
      - isOverdue
      - photos
      - reportedAt
      - status
      - title
      - updatedAt
      - vesselId
      - vesselName
    TaskEvent:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        userName:
          type: string
          readOnly: true
        text:
          type: string
          maxLength: 2000
        status:
          readOnly: true
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/TaskStatusEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - createdAt
      - id
      - status
      - text
      - userName
    TaskEventRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    TaskHistory:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/TaskEvent'
      required:
      - events
    TaskStatusEnum:
      enum:
      - open
      - in_progress
      - done
      type: string
    Ticket:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        assignmentId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        userName:
          type: string
        status:
          allOf:
          - $ref: '#/components/schemas/TicketStatusEnum'
          readOnly: true
        fileUrl:
          type: string
          nullable: true
          readOnly: true
        fileType:
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/FileTypeEnum'
          - $ref: '#/components/schemas/NullEnum'
        fileName:
          type: string
          nullable: true
          readOnly: true
        airline:
          type: string
          maxLength: 100
        flightNo:
          type: string
          maxLength: 10
        fromAirport:
          type: string
          maxLength: 3
        fromCity:
          type: string
          readOnly: true
        fromTimeZone:
          type: string
          readOnly: true
        toAirport:
          type: string
          maxLength: 3
        toCity:
          type: string
          readOnly: true
        toTimeZone:
          type: string
          readOnly: true
        departAt:
          type: string
          format: date-time
          nullable: true
        arriveAt:
          type: string
          format: date-time
          nullable: true
        bookingRef:
          type: string
          maxLength: 30
        passengerName:
          type: string
          maxLength: 200
        isInbound:
          type: boolean
          readOnly: true
        extraction:
          allOf:
          - $ref: '#/components/schemas/ExtractionEnum'
          readOnly: true
        suggestion:
          allOf:
          - $ref: '#/components/schemas/Suggestion'
          nullable: true
          readOnly: true
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/FlightWarningEnum'
          readOnly: true
          description: Only the office gets these.
      required:
      - airline
      - arriveAt
      - assignmentId
      - bookingRef
      - companyId
      - createdAt
      - departAt
      - extraction
      - fileName
      - fileType
      - fileUrl
      - flightNo
      - fromAirport
      - fromCity
      - fromTimeZone
      - id
      - isInbound
      - passengerName
      - status
      - suggestion
      - toAirport
      - toCity
      - toTimeZone
      - updatedAt
      - userId
      - userName
      - warnings
    TicketCreationRequest:
      type: object
      description: Without flight values it creates a draft. With them it saves a
        confirmed ticket.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        airline:
          type: string
          maxLength: 100
        flightNo:
          type: string
          minLength: 1
        fromAirport:
          type: string
          minLength: 1
        toAirport:
          type: string
          minLength: 1
        departAt:
          type: string
          format: date-time
          description: Without an offset, it is local to the airport.
        arriveAt:
          type: string
          format: date-time
          description: Without an offset, it is local to the airport.
        bookingRef:
          type: string
          maxLength: 30
        passengerName:
          type: string
          maxLength: 200
        assignmentId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          writeOnly: true
      required:
      - assignmentId
    TicketMarkEnum:
      enum:
      - attached
      - warning
      - missing
      type: string
    TicketStatusEnum:
      enum:
      - draft
      - confirmed
      type: string
    TicketWarning:
      type: object
      properties:
        assignmentId:
          type: string
        userName:
          type: string
        flightNo:
          type: string
        code:
          $ref: '#/components/schemas/FlightWarningEnum'
      required:
      - assignmentId
      - code
      - flightNo
      - userName
    UnreadCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    User:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 100
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        role:
          $ref: '#/components/schemas/RoleEnum'
        language:
          $ref: '#/components/schemas/LanguageEnum'
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        rank:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RankEnum'
          - $ref: '#/components/schemas/NullEnum'
        noticeDays:
          type: integer
          maximum: 90
          minimum: 0
        travelsByAir:
          type: boolean
        active:
          type: boolean
        deactivatedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        anonymizedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - active
      - anonymizedAt
      - companyId
      - createdAt
      - deactivatedAt
      - email
      - id
      - language
      - name
      - noticeDays
      - phone
      - rank
      - role
      - travelsByAir
      - updatedAt
    UserRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 100
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        role:
          $ref: '#/components/schemas/RoleEnum'
        language:
          $ref: '#/components/schemas/LanguageEnum'
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        rank:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/RankEnum'
          - $ref: '#/components/schemas/NullEnum'
        noticeDays:
          type: integer
          maximum: 90
          minimum: 0
        travelsByAir:
          type: boolean
        active:
          type: boolean
      required:
      - name
      - role
    VacatedPosition:
      type: object
      properties:
        vesselId:
          type: string
          format: uuid
        vesselName:
          type: string
        roleOnBoard:
          $ref: '#/components/schemas/RoleOnBoardEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - roleOnBoard
      - start
      - vesselId
      - vesselName
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 30
        deviceName:
          type: string
          default: ''
          maxLength: 100
      required:
      - code
      - email
    Vessel:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 100
        registrationNo:
          type: string
          maxLength: 30
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        minCrew:
          type: integer
          maximum: 20
          minimum: 1
        minCaptains:
          type: integer
          maximum: 20
          minimum: 1
        requiresAdn:
          type: boolean
        bunkerReminderDays:
          type: integer
          maximum: 30
          minimum: 1
        lastBunkerAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        archived:
          type: boolean
          readOnly: true
      required:
      - archived
      - bunkerReminderDays
      - companyId
      - createdAt
      - id
      - lastBunkerAt
      - minCaptains
      - minCrew
      - name
      - phone
      - registrationNo
      - requiresAdn
      - updatedAt
    VesselComparison:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        before:
          type: array
          items:
            $ref: '#/components/schemas/CoverageRange'
        after:
          type: array
          items:
            $ref: '#/components/schemas/CoverageRange'
      required:
      - after
      - before
      - id
      - name
    VesselPlan:
      type: object
      properties:
        startDate:
          type: string
          format: date
        dayCount:
          type: integer
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/BoardAssignment'
        absences:
          type: array
          items:
            $ref: '#/components/schemas/BoardAbsence'
        vessel:
          $ref: '#/components/schemas/BoardVessel'
        crewChanges:
          type: array
          items:
            $ref: '#/components/schemas/CrewChange'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/AssignmentWarning'
        ticketWarnings:
          type: array
          items:
            $ref: '#/components/schemas/TicketWarning'
      required:
      - absences
      - assignments
      - crewChanges
      - dayCount
      - startDate
      - ticketWarnings
      - vessel
      - warnings
    VesselRequest:
      type: object
      description: |-
        Base of a resource's serializer. List `*RECORD_FIELDS` in `Meta.fields`.

        The viewset consumes `client_id` and `updated_at`; neither reaches `create` or `update`.
      properties:
        clientId:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 100
        registrationNo:
          type: string
          maxLength: 30
        phone:
          oneOf:
          - type: string
            pattern: ^[+(]*[0-9][0-9 ()./-]{3,}[0-9]$
            maxLength: 30
          - type: string
            maxLength: 0
        minCrew:
          type: integer
          maximum: 20
          minimum: 1
        minCaptains:
          type: integer
          maximum: 20
          minimum: 1
        requiresAdn:
          type: boolean
        bunkerReminderDays:
          type: integer
          maximum: 30
          minimum: 1
      required:
      - minCrew
      - name
    WarningDismissalRequest:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ReasonCodeEnum'
      required:
      - code
    WorkSummary:
      type: object
      properties:
        years:
          type: array
          items:
            $ref: '#/components/schemas/YearOnBoard'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/AssignmentWarning'
      required:
      - warnings
      - years
    YearOnBoard:
      type: object
      properties:
        year:
          type: integer
        sailedDayCount:
          type: integer
        plannedDayCount:
          type: integer
      required:
      - plannedDayCount
      - sailedDayCount
      - year
    ErrorItem:
      type: object
      required:
      - code
      - detail
      - attr
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
        meta:
          type: object
          additionalProperties: {}
    ErrorResponse:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorItem'
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
