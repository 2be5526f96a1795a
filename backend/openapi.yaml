openapi: 3.0.3
info:
  title: Walboord API
  version: 1.0.0
paths:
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
  /api/notifications/{id}/mark-read:
    post:
      operationId: notifications_mark_read_create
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
components:
  schemas:
    ActionEnum:
      enum:
      - created
      - updated
      - deleted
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
          $ref: '#/components/schemas/ActionEnum'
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
    LanguageEnum:
      enum:
      - nl
      - en
      - de
      type: string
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
      required:
      - active
      - company
      - companyId
      - email
      - id
      - language
      - name
      - notificationsEnabled
      - phone
      - pushTokens
      - role
    RankEnum:
      enum:
      - helmsman
      - boatman
      - deckhand
      - apprentice
      - engineer
      type: string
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
