openapi: 3.0.3
info:
  title: Gearproof API
  version: 0.1.0
  description: >-
    Records PPE deliveries, returns and replacements. Staff means an admin or a technician of the
    company. Accept-Language (en, pt-BR) selects the language of error messages. The optional
    X-Device header is stored in the audit log.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is running.
      security: []
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that the database and the files directory are usable.
      security: []
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /auth/registration-codes:
    post:
      operationId: createRegistrationCode
      tags: [auth]
      summary: E-mail a 6-digit registration code.
      description: >-
        The response does not reveal whether the address is registered.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /auth/register:
    post:
      operationId: registerUser
      tags: [auth]
      summary: Create an account and sign in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      summary: Sign in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Exchange a refresh token for a new token pair.
      description: >-
        A refresh token stays valid until its successor is used, so a client that lost the
        response can repeat the request. Presenting an older token revokes the session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      summary: Revoke the session of a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /auth/invitation-acceptances:
    post:
      operationId: acceptInvitation
      tags: [auth]
      summary: Join a company with an invitation code and sign in.
      description: >-
        An address that has an account supplies its password. Any other address supplies a name
        and a new password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationAcceptanceInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      summary: Read the signed-in user.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      tags: [account]
      summary: Change the language of the signed-in user's e-mail, or turn the daily digest on or off.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /companies:
    get:
      operationId: listCompanies
      tags: [companies]
      summary: List the caller's companies with their units.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CompanyList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCompany
      tags: [companies]
      summary: Create a company; the caller becomes its admin.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanyInput' }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: getCompany
      tags: [companies]
      summary: Read a company (any member).
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCompany
      tags: [companies]
      summary: Edit, archive or restore a company (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanyPatch' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/units:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    post:
      operationId: createUnit
      tags: [companies]
      summary: Add a unit (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UnitInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Unit' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/units/{unitId}:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/UnitId' }
    patch:
      operationId: updateUnit
      tags: [companies]
      summary: Rename, archive or restore a unit (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UnitPatch' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Unit' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/invitations:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listInvitations
      tags: [invitations]
      summary: List unaccepted invitations (admin; technician for employee invitations).
      parameters:
        - { name: employeeId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvitation
      tags: [invitations]
      summary: E-mail an invitation code (admin; technician for employee invitations).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/invitations/{invitationId}/resend:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/InvitationId' }
    post:
      operationId: resendInvitation
      tags: [invitations]
      summary: E-mail a new code, which replaces the previous one.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/invitations/{invitationId}/revoke:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/InvitationId' }
    post:
      operationId: revokeInvitation
      tags: [invitations]
      summary: Invalidate an invitation.
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/snapshot:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: getSnapshot
      tags: [snapshot]
      summary: Read the changes after a cursor (staff).
      description: >-
        Without a cursor the feed starts from the beginning. Without unitId it covers all units,
        in a company of up to 5,000 employees.
      parameters:
        - { $ref: '#/components/parameters/UnitFilter' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SnapshotPage' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/employees:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listEmployees
      tags: [employees]
      summary: Search employees, ordered by name (staff).
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 200 } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/EmployeeStatus' } }
        - { $ref: '#/components/parameters/UnitFilter' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmployeeList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEmployee
      tags: [employees]
      summary: Add an employee (staff).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmployeeInput' }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/employees/{employeeId}:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/EmployeeId' }
    get:
      operationId: getEmployee
      tags: [employees]
      summary: Read an employee's PPE file (staff, or that employee).
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PpeFile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateEmployee
      tags: [employees]
      summary: Replace an employee's editable fields (staff).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmployeeUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/employees/{employeeId}/timeline:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/EmployeeId' }
    get:
      operationId: listTimelineEntries
      tags: [employees]
      summary: List an employee's history, newest first (staff, or that employee).
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimelineEntryList' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/employees/{employeeId}/status-changes:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/EmployeeId' }
    post:
      operationId: createStatusChange
      tags: [employees]
      summary: Change an employee's status, or schedule the change for a future date (staff).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatusChangeInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatusChange' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/employees/{employeeId}/status-changes/{statusChangeId}/void:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/EmployeeId' }
      - { $ref: '#/components/parameters/StatusChangeId' }
    post:
      operationId: voidStatusChange
      tags: [employees]
      summary: Void the latest applied status change, or cancel a scheduled one (staff).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoidInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatusChange' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/ppe-items:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listPpeItems
      tags: [catalog]
      summary: List the catalog by name, archived items included (staff).
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PpeItemList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPpeItem
      tags: [catalog]
      summary: Add a catalog item (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PpeItemInput' }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PpeItem' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PpeItem' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/ppe-items/{ppeItemId}:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/PpeItemId' }
    put:
      operationId: updatePpeItem
      tags: [catalog]
      summary: Edit, archive or restore a catalog item (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PpeItemInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PpeItem' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    post:
      operationId: createDelivery
      tags: [deliveries]
      summary: Record a delivery or a replacement (staff).
      description: >-
        confirmMethod onsite requires the multipart form with a signature. A repeated id with
        different content answers 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliveryInput' }
          multipart/form-data:
            schema:
              type: object
              required: [delivery, signature]
              properties:
                delivery: { $ref: '#/components/schemas/DeliveryInput' }
                signature:
                  {
                    type: string,
                    format: binary,
                    description: 'PNG of at most 512 KB and 2000 × 2000 pixels.',
                  }
            encoding:
              delivery: { contentType: application/json }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Delivery' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Delivery' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries/{deliveryId}:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DeliveryId' }
    get:
      operationId: getDelivery
      tags: [deliveries]
      summary: Read a delivery (staff, or its employee).
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Delivery' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries/{deliveryId}/signature:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DeliveryId' }
    get:
      operationId: getDeliverySignature
      tags: [deliveries]
      summary: Download the signature image (staff, or its employee).
      responses:
        '200':
          description: OK.
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: signDelivery
      tags: [deliveries]
      summary: Confirm a pending or disputed delivery with an on-site signature (staff).
      description: >-
        A revision other than the current one answers 409. A repetition answers 200.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [confirmation, signature]
              properties:
                confirmation: { $ref: '#/components/schemas/SignatureConfirmationInput' }
                signature: { type: string, format: binary, description: 'PNG of at most 512 KB and 2000 × 2000 pixels.' }
            encoding:
              confirmation: { contentType: application/json }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Delivery' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries/{deliveryId}/void:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DeliveryId' }
    post:
      operationId: voidDelivery
      tags: [deliveries]
      summary: Void a delivery; the lines that it replaced are in use again (staff).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoidInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Delivery' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/returns:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    post:
      operationId: createReturn
      tags: [deliveries]
      summary: Record the return of part or all of a line (staff).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReturnInput' }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PpeReturn' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PpeReturn' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/returns/{returnId}/void:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/ReturnId' }
    post:
      operationId: voidReturn
      tags: [deliveries]
      summary: Void a return that is not part of a replacement (staff).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoidInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PpeReturn' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/alerts:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: List alerts by due date (staff).
      description: >-
        state defaults to open. unitId filters replacement alerts; certificate alerts belong to
        the whole company.
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/AlertKind' } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/AlertState' } }
        - { name: urgency, in: query, schema: { $ref: '#/components/schemas/AlertUrgency' } }
        - { $ref: '#/components/parameters/UnitFilter' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertList' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/alert-counts:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: getAlertCounts
      tags: [alerts]
      summary: Count open alerts (staff).
      parameters:
        - { $ref: '#/components/parameters/UnitFilter' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertCounts' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries/{deliveryId}/confirmation:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DeliveryId' }
    post:
      operationId: confirmDelivery
      tags: [deliveries]
      summary: Confirm receipt of a pending delivery (its employee, unless they recorded it).
      description: >-
        A revision other than the current one answers 409. A repetition answers 200.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmationInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Delivery' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries/{deliveryId}/dispute:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DeliveryId' }
    post:
      operationId: disputeDelivery
      tags: [deliveries]
      summary: Report a problem with a pending delivery (its employee).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DisputeInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Delivery' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries/{deliveryId}/revisions:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DeliveryId' }
    post:
      operationId: reviseDelivery
      tags: [deliveries]
      summary: Replace the lines of a disputed or pending delivery and ask for confirmation again (staff).
      description: >-
        Lines and replacement returns need new ids. A repetition answers 200.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliveryRevisionInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Delivery' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries/{deliveryId}/confirmation-links:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DeliveryId' }
    post:
      operationId: createConfirmationLink
      tags: [deliveries]
      summary: Issue a single-use link, valid for 7 days, to confirm a pending delivery (staff).
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConfirmationLink' }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the caller's notifications, newest first.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark notifications as read.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadInput' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/kits:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    post:
      operationId: createKit
      tags: [kits]
      summary: Add a kit (admin).
      description: >-
        A job title belongs to one kit, so a title that another kit has moves to this one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KitInput' }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Kit' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Kit' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listKits
      tags: [kits]
      summary: List the kits by name (staff).
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KitList' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/kits/{kitId}:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/KitId' }
    put:
      operationId: updateKit
      tags: [kits]
      summary: Edit, archive or restore a kit (admin).
      description: >-
        An archived kit has no job titles.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KitInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Kit' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/job-titles:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listJobTitles
      tags: [kits]
      summary: List the job titles of the company, largest headcount first (staff).
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobTitleList' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/forecast:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: getForecast
      tags: [forecast]
      summary: Calculate the quantities that are needed within 90 days, by item and size (staff).
      parameters:
        - { $ref: '#/components/parameters/UnitFilter' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/forecast.xlsx:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: getForecastWorkbook
      tags: [forecast]
      summary: Download the forecast as a spreadsheet in the company's language (staff).
      parameters:
        - { $ref: '#/components/parameters/UnitFilter' }
      responses:
        '200':
          description: OK.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/employees/{employeeId}/ppe-file.pdf:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/EmployeeId' }
    get:
      operationId: getPpeFilePdf
      tags: [reports]
      summary: Render an employee's PPE file (staff, or that employee).
      parameters:
        - { name: includeStatusReasons, in: query, schema: { type: boolean, default: false } }
      responses:
        '200':
          description: OK.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/deliveries/{deliveryId}/receipt.pdf:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DeliveryId' }
    get:
      operationId: getDeliveryReceiptPdf
      tags: [reports]
      summary: Render the receipt of one delivery (staff, or its employee).
      responses:
        '200':
          description: OK.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/acknowledgements:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listAcknowledgements
      tags: [companies]
      summary: List the versions of the acknowledgement, newest first (staff).
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AcknowledgementVersionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAcknowledgement
      tags: [companies]
      summary: Publish a new version of the acknowledgement (admin).
      description: >-
        A text equal to the current version answers 200 and adds none.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcknowledgementInput' }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Acknowledgement' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Acknowledgement' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/documents:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listDocuments
      tags: [documents]
      summary: Search documents, most recently added first (staff).
      description: >-
        unitId, employeeId and ppeItemId select the documents of that owner.
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 200 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/DocumentType' } }
        - { name: ownerKind, in: query, schema: { $ref: '#/components/schemas/DocumentOwnerKind' } }
        - { $ref: '#/components/parameters/UnitFilter' }
        - { name: employeeId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: ppeItemId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: archived, in: query, schema: { type: boolean, default: false } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDocument
      tags: [documents]
      summary: Upload a document (staff).
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [document, file]
              properties:
                document: { $ref: '#/components/schemas/DocumentInput' }
                file: { type: string, format: binary, description: 'PDF, JPEG or PNG of at most 20 MB, judged by its content.' }
            encoding:
              document: { contentType: application/json }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/documents/{documentId}:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DocumentId' }
    get:
      operationId: getDocument
      tags: [documents]
      summary: Read a document with its versions (staff).
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateDocument
      tags: [documents]
      summary: Edit, archive or restore a document (staff).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/documents/{documentId}/versions:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DocumentId' }
    post:
      operationId: createDocumentVersion
      tags: [documents]
      summary: Upload a new version of a document (staff).
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [version, file]
              properties:
                version: { $ref: '#/components/schemas/DocumentVersionInput' }
                file: { type: string, format: binary, description: 'PDF, JPEG or PNG of at most 20 MB, judged by its content.' }
            encoding:
              version: { contentType: application/json }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/documents/{documentId}/versions/{documentVersionId}/file:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/DocumentId' }
      - { $ref: '#/components/parameters/DocumentVersionId' }
    get:
      operationId: getDocumentFile
      tags: [documents]
      summary: Download one version of a document (staff).
      responses:
        '200':
          description: OK.
          content:
            application/pdf:
              schema: { type: string, format: binary }
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/exports:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listAuditExports
      tags: [exports]
      summary: List the audit exports, newest first (admin).
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditExportList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAuditExport
      tags: [exports]
      summary: Queue the build of an audit export (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AuditExportInput' }
      responses:
        '200':
          description: The id was already stored with the same content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditExport' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditExport' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/exports/{exportId}:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/ExportId' }
    get:
      operationId: getAuditExport
      tags: [exports]
      summary: Read an audit export with its progress (admin).
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditExport' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/exports/{exportId}/file:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
      - { $ref: '#/components/parameters/ExportId' }
    get:
      operationId: getAuditExportFile
      tags: [exports]
      summary: Download the ZIP of a completed audit export (admin).
      responses:
        '200':
          description: OK.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/compliance-findings/search:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    post:
      operationId: searchComplianceFindings
      tags: [exports]
      summary: List what an auditor would find in a scope and period (admin). It stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ComplianceFindingSearchInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ComplianceFindingList' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/audit-log:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listAuditEntries
      tags: [auditLog]
      summary: List the audit log, newest first (admin).
      description: >-
        Both dates are inclusive, in the time zone of the company.
      parameters:
        - { name: userId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: entity, in: query, schema: { $ref: '#/components/schemas/AuditEntity' } }
        - { name: fromDate, in: query, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { name: toDate, in: query, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryList' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/audit-log/users:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: listAuditUsers
      tags: [auditLog]
      summary: List the users who have an audit entry, by name (admin).
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditUserList' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{companyId}/audit-log/verification:
    parameters:
      - { $ref: '#/components/parameters/CompanyId' }
    get:
      operationId: verifyAuditLog
      tags: [auditLog]
      summary: Verify the records and files against the audit log (admin). It stores nothing.
      description: >-
        One request works for about two seconds. While state is running, repeat it with nextCursor.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditVerification' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error:
      description: The request was refused and nothing was stored.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
  parameters:
    CompanyId:
      { name: companyId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    UnitId: { name: unitId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    InvitationId:
      { name: invitationId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    EmployeeId:
      { name: employeeId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    StatusChangeId:
      {
        name: statusChangeId,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/Id' },
      }
    PpeItemId:
      { name: ppeItemId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    DeliveryId:
      { name: deliveryId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    ReturnId:
      { name: returnId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    KitId: { name: kitId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    DocumentId: { name: documentId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    DocumentVersionId: { name: documentVersionId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    ExportId: { name: exportId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    UnitFilter: { name: unitId, in: query, schema: { $ref: '#/components/schemas/Id' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
  schemas:
    Id:
      {
        type: string,
        pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
        description: A lowercase UUID.,
      }
    CalendarDate:
      type: string
      format: date
      x-go-type: civil.Date
      x-go-type-import: { path: gearproof/server/internal/civil }
    Name: { type: string, minLength: 1, maxLength: 200 }
    Note: { type: string, minLength: 1, maxLength: 2000 }
    EmailAddress: { type: string, minLength: 3, maxLength: 254 }
    Quantity: { type: integer, minimum: 1, maximum: 99 }
    OneTimeCode: { type: string, pattern: '^[0-9]{6}$' }
    LeadDays: { type: integer, minimum: 0, maximum: 365 }
    Locale: { type: string, enum: [en, pt-BR] }
    Role: { type: string, enum: [admin, technician, employee] }
    EmployeeStatus: { type: string, enum: [active, on_leave, terminated] }
    StatusChangeState: { type: string, enum: [scheduled, applied, cancelled, voided] }
    PpeCategory:
      { type: string, enum: [head, eyes, hearing, respiratory, hands, feet, body, fall, other] }
    ConfirmMethod: { type: string, enum: [online, onsite, prior_record] }
    ConfirmState: { type: string, enum: [pending, confirmed, disputed, not_required] }
    ConfirmChannel: { type: string, enum: [signature, account, link] }
    LineState: { type: string, enum: [in_use, returned, replaced] }
    ReturnReason: { type: string, enum: [worn, damaged, lost, expired, termination] }
    ReturnCondition: { type: string, enum: [good, worn, unusable] }
    AlertKind: { type: string, enum: [replacement_due, certificate_expiry, document_expiry] }
    AlertState: { type: string, enum: [open, resolved] }
    AlertUrgency: { type: string, enum: [overdue, upcoming] }
    TimelineEntryKind: { type: string, enum: [delivery, return, status_change, assignment_change] }
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: 'Stable identifier, such as employee_terminated.' }
        message: { type: string, description: 'The sentence for the user.' }
        fields:
          {
            type: object,
            additionalProperties: { type: string },
            description: 'A message for each refused field, by dotted path such as lines.0.quantity.',
          }
        recovery:
          type: string
          enum: [before_termination]
          description: 'With employee_terminated: the delivery is accepted when sent again with isBeforeTermination.'
    EmailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    RegistrationInput:
      type: object
      additionalProperties: false
      required: [email, code, name, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
        name: { $ref: '#/components/schemas/Name' }
        password:
          { type: string, minLength: 10, maxLength: 72, description: '10 characters to 72 bytes.' }
    LoginInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { type: string, minLength: 1, maxLength: 200 }
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 2000 }
    InvitationAcceptanceInput:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
        name: { $ref: '#/components/schemas/Name' }
        password: { type: string, minLength: 1, maxLength: 200 }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    User:
      type: object
      required: [id, email, name, locale, isDigestEnabled, canCreateCompany]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        name: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        isDigestEnabled: { type: boolean }
        canCreateCompany: { type: boolean }
    UserPatch:
      type: object
      additionalProperties: false
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        isDigestEnabled: { type: boolean }
    UserReference:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
    Unit:
      type: object
      required: [id, companyId, name, archived]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        archived: { type: boolean }
    UnitInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    UnitPatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        archived: { type: boolean }
    Company:
      type: object
      required:
        [
          id,
          name,
          taxId,
          timeZone,
          country,
          locale,
          alertLeadDays,
          archived,
          createdAt,
          units,
          role,
          employeeId,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        taxId: { type: string }
        timeZone: { type: string }
        country: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        alertLeadDays: { type: integer }
        archived: { type: boolean }
        createdAt: { type: string, format: date-time }
        units: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        role:
          { allOf: [{ $ref: '#/components/schemas/Role' }], description: 'The role of the caller.' }
        employeeId:
          {
            allOf: [{ $ref: '#/components/schemas/Id' }],
            nullable: true,
            description: 'The employee record linked to the caller.',
          }
    CompanyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Company' } }
        nextCursor: { type: string, nullable: true }
    CompanyInput:
      type: object
      additionalProperties: false
      required: [name, taxId, timeZone, country, locale, unitNames]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        taxId: { type: string, maxLength: 200 }
        timeZone: { type: string, minLength: 1, maxLength: 64, description: 'IANA time zone.' }
        country:
          {
            type: string,
            pattern: '^[A-Z]{2}$',
            description: 'ISO 3166-1 alpha-2 code, used to read national phone numbers.',
          }
        locale: { $ref: '#/components/schemas/Locale' }
        unitNames:
          { type: array, items: { $ref: '#/components/schemas/Name' }, minItems: 1, maxItems: 200 }
        id: { allOf: [{ $ref: '#/components/schemas/Id' }], description: 'Makes the request idempotent.' }
    CompanyPatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        taxId: { type: string, maxLength: 200 }
        timeZone: { type: string, minLength: 1, maxLength: 64, description: 'IANA time zone.' }
        country:
          {
            type: string,
            pattern: '^[A-Z]{2}$',
            description: 'ISO 3166-1 alpha-2 code, used to read national phone numbers.',
          }
        locale: { $ref: '#/components/schemas/Locale' }
        alertLeadDays: { $ref: '#/components/schemas/LeadDays' }
        archived: { type: boolean }
    Invitation:
      type: object
      required: [id, email, role, employeeId, expiresAt, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        employeeId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    InvitationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { type: string, nullable: true }
    InvitationInput:
      type: object
      additionalProperties: false
      required: [email, role]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        role: { $ref: '#/components/schemas/Role' }
        employeeId:
          {
            allOf: [{ $ref: '#/components/schemas/Id' }],
            description: 'Required for the role employee, refused for any other.',
          }
    Employee:
      type: object
      required:
        [
          id,
          companyId,
          unitId,
          name,
          registrationNo,
          jobTitle,
          phone,
          hireDate,
          status,
          userId,
          createdAt, badgeCode]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        unitId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        registrationNo: { type: string }
        jobTitle: { type: string }
        phone: { type: string, nullable: true, description: 'E.164.' }
        hireDate: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        status: { $ref: '#/components/schemas/EmployeeStatus' }
        userId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        createdAt: { type: string, format: date-time }
        badgeCode: { type: string, nullable: true }
    EmployeeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Employee' } }
        nextCursor: { type: string, nullable: true }
    EmployeeInput:
      type: object
      additionalProperties: false
      required: [name, registrationNo, jobTitle, unitId, hireDate]
      properties:
        id:
          {
            allOf: [{ $ref: '#/components/schemas/Id' }],
            description: 'Makes the request idempotent.',
          }
        name: { $ref: '#/components/schemas/Name' }
        registrationNo: { type: string, minLength: 1, maxLength: 50 }
        jobTitle: { $ref: '#/components/schemas/Name' }
        unitId: { $ref: '#/components/schemas/Id' }
        phone:
          {
            type: string,
            maxLength: 50,
            nullable: true,
            description: 'National or international format.',
          }
        hireDate: { $ref: '#/components/schemas/CalendarDate' }
        inviteEmail: { allOf: [{ $ref: '#/components/schemas/EmailAddress' }], nullable: true }
        badgeCode: { type: string, maxLength: 200, nullable: true, description: 'The text of the barcode or QR code on the badge. Unique within the company.' }
    EmployeeUpdate:
      type: object
      additionalProperties: false
      required: [name, registrationNo, jobTitle, unitId, hireDate]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        registrationNo: { type: string, minLength: 1, maxLength: 50 }
        jobTitle: { $ref: '#/components/schemas/Name' }
        unitId: { $ref: '#/components/schemas/Id' }
        phone:
          {
            type: string,
            maxLength: 50,
            nullable: true,
            description: 'National or international format.',
          }
        hireDate: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        badgeCode: { type: string, maxLength: 200, nullable: true, description: 'The text of the barcode or QR code on the badge. Unique within the company.' }
    LineInUse:
      type: object
      required:
        [
          id,
          deliveryId,
          deliveredAt,
          ppeItemId,
          itemName,
          category,
          certificateNo,
          remainingQuantity,
          size,
          lot,
          dueReplaceDate,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deliveryId: { $ref: '#/components/schemas/Id' }
        deliveredAt: { type: string, format: date-time }
        ppeItemId: { $ref: '#/components/schemas/Id' }
        itemName: { type: string }
        category: { $ref: '#/components/schemas/PpeCategory' }
        certificateNo: { type: string }
        remainingQuantity: { type: integer }
        size: { type: string, nullable: true }
        lot: { type: string, nullable: true }
        dueReplaceDate: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
    UnconfirmedDelivery:
      type: object
      required:
        [
          id,
          deliveredAt,
          confirmState,
          revision,
          disputeNote,
          acknowledgementVersion,
          recordedBy,
          lines, acknowledgementText]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deliveredAt: { type: string, format: date-time }
        confirmState: { $ref: '#/components/schemas/ConfirmState' }
        revision: { type: integer }
        disputeNote: { type: string, nullable: true }
        acknowledgementVersion: { type: integer }
        recordedBy: { $ref: '#/components/schemas/UserReference' }
        lines: { type: array, items: { $ref: '#/components/schemas/DeliveredItem' } }
        acknowledgementText: { type: string }
    DeliveredItem:
      type: object
      description: A line as shown to the person who confirms it.
      required: [id, ppeItemId, itemName, certificateNo, quantity, size]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ppeItemId: { $ref: '#/components/schemas/Id' }
        itemName: { type: string }
        certificateNo: { type: string }
        quantity: { type: integer }
        size: { type: string, nullable: true }
    PpeFile:
      type: object
      description: The current state of one employee.
      required: [employee, linesInUse, unconfirmedDeliveries, lastSizes]
      properties:
        employee: { $ref: '#/components/schemas/Employee' }
        linesInUse: { type: array, items: { $ref: '#/components/schemas/LineInUse' } }
        unconfirmedDeliveries:
          { type: array, items: { $ref: '#/components/schemas/UnconfirmedDelivery' } }
        lastSizes:
          {
            type: object,
            additionalProperties: { type: string },
            description: 'The last delivered size, by ppeItemId.',
          }
        scheduledStatusChange: { $ref: '#/components/schemas/ScheduledStatusChange' }
    Acknowledgement:
      type: object
      required: [version, text]
      properties:
        version: { type: integer }
        text: { type: string }
    SnapshotReferenceData:
      type: object
      required: [company, ppeItems, acknowledgement, kits]
      properties:
        company: { $ref: '#/components/schemas/Company' }
        ppeItems: { type: array, items: { $ref: '#/components/schemas/PpeItem' } }
        acknowledgement: { $ref: '#/components/schemas/Acknowledgement' }
        kits: { type: array, items: { $ref: '#/components/schemas/Kit' }, description: 'Archived kits included.' }
    SnapshotPage:
      type: object
      required: [cursor, hasMore, isReset, serverTime, ppeFiles, removedEmployeeIds]
      properties:
        cursor: { type: string, description: 'Pass it to the next request.' }
        hasMore: { type: boolean }
        isReset:
          {
            type: boolean,
            description: 'True when the feed starts from the beginning and the client must drop its copy.',
          }
        serverTime: { type: string, format: date-time }
        ppeFiles: { type: array, items: { $ref: '#/components/schemas/PpeFile' } }
        removedEmployeeIds:
          {
            type: array,
            items: { $ref: '#/components/schemas/Id' },
            description: 'Employees who left the unit.',
          }
        referenceData:
          {
            allOf: [{ $ref: '#/components/schemas/SnapshotReferenceData' }],
            description: 'Present when it changed after the cursor.',
          }
    Voiding:
      type: object
      required: [reason, at, by]
      properties:
        reason: { type: string }
        at: { type: string, format: date-time }
        by: { $ref: '#/components/schemas/UserReference' }
    VoidInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Note' }
    StatusChange:
      type: object
      required:
        [id, employeeId, from, to, effectiveDate, reason, state, byUserId, recordedBy, at, voiding]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        employeeId: { $ref: '#/components/schemas/Id' }
        from: { $ref: '#/components/schemas/EmployeeStatus' }
        to: { $ref: '#/components/schemas/EmployeeStatus' }
        effectiveDate: { $ref: '#/components/schemas/CalendarDate' }
        reason: { type: string }
        state: { $ref: '#/components/schemas/StatusChangeState' }
        byUserId: { $ref: '#/components/schemas/Id' }
        recordedBy: { $ref: '#/components/schemas/UserReference' }
        at: { type: string, format: date-time }
        voiding: { allOf: [{ $ref: '#/components/schemas/Voiding' }], nullable: true }
        cancelledChangeId:
          {
            allOf: [{ $ref: '#/components/schemas/Id' }],
            description: 'On creation, the scheduled change that this immediate change cancelled.',
          }
    StatusChangeInput:
      type: object
      additionalProperties: false
      required: [to, effectiveDate, reason]
      properties:
        to: { $ref: '#/components/schemas/EmployeeStatus' }
        effectiveDate: { $ref: '#/components/schemas/CalendarDate' }
        reason: { $ref: '#/components/schemas/Note' }
    AssignmentChange:
      type: object
      description: A change of unit, job title or both.
      required: [id, fromUnitName, toUnitName, fromJobTitle, toJobTitle, recordedBy, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fromUnitName: { type: string }
        toUnitName: { type: string }
        fromJobTitle: { type: string }
        toJobTitle: { type: string }
        recordedBy: { $ref: '#/components/schemas/UserReference' }
        at: { type: string, format: date-time }
    PpeItem:
      type: object
      required:
        [
          id,
          companyId,
          name,
          category,
          certificateNo,
          certificateExpiry,
          replaceIntervalDays,
          alertLeadDays,
          manufacturer,
          sizes,
          disposable,
          archived,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        category: { $ref: '#/components/schemas/PpeCategory' }
        certificateNo: { type: string }
        certificateExpiry:
          { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        replaceIntervalDays: { type: integer, nullable: true }
        alertLeadDays: { type: integer, nullable: true }
        manufacturer: { type: string, nullable: true }
        sizes: { type: array, items: { type: string } }
        disposable: { type: boolean }
        archived: { type: boolean }
    PpeItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PpeItem' } }
        nextCursor: { type: string, nullable: true }
    PpeItemInput:
      type: object
      additionalProperties: false
      required: [name, category, certificateNo]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        category: { $ref: '#/components/schemas/PpeCategory' }
        certificateNo: { type: string, maxLength: 50 }
        certificateExpiry:
          { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        replaceIntervalDays: { type: integer, minimum: 1, maximum: 36500, nullable: true }
        alertLeadDays:
          {
            allOf: [{ $ref: '#/components/schemas/LeadDays' }],
            nullable: true,
            description: 'Overrides the lead days of the company.',
          }
        manufacturer: { type: string, maxLength: 200, nullable: true }
        sizes: { type: array, items: { $ref: '#/components/schemas/Size' }, maxItems: 50 }
        disposable: { type: boolean }
        archived: { type: boolean }
        id: { allOf: [{ $ref: '#/components/schemas/Id' }], description: 'On creation, makes the request idempotent. Ignored on update.' }
    Size: { type: string, minLength: 1, maxLength: 20 }
    ReplacedLineInput:
      type: object
      additionalProperties: false
      required: [returnId, lineId, reason]
      properties:
        returnId: { $ref: '#/components/schemas/Id' }
        lineId: { $ref: '#/components/schemas/Id' }
        quantity:
          {
            allOf: [{ $ref: '#/components/schemas/Quantity' }],
            description: 'Defaults to all that is left of the line.',
          }
        reason: { $ref: '#/components/schemas/ReturnReason' }
        condition:
          {
            allOf: [{ $ref: '#/components/schemas/ReturnCondition' }],
            nullable: true,
            description: 'Ignored when the reason is lost.',
          }
    DeliveryLineInput:
      type: object
      additionalProperties: false
      required: [id, ppeItemId, quantity]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ppeItemId: { $ref: '#/components/schemas/Id' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        itemName:
          {
            allOf: [{ $ref: '#/components/schemas/Name' }],
            description: 'As displayed to the employee. Defaults to the current name.',
          }
        certificateNo:
          {
            type: string,
            maxLength: 50,
            description: 'As displayed to the employee. Defaults to the current certificate.',
          }
        lot: { type: string, maxLength: 200, nullable: true }
        size:
          {
            type: string,
            maxLength: 20,
            nullable: true,
            description: 'The empty string means no size. Omitted or null, it defaults to the last size of this item that the employee received.',
          }
        productExpiry: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        replacedLine: { $ref: '#/components/schemas/ReplacedLineInput' }
    DeliveryInput:
      type: object
      additionalProperties: false
      required: [id, employeeId, deliveredAt, confirmMethod, lines]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        employeeId: { $ref: '#/components/schemas/Id' }
        deliveredAt: { type: string, format: date-time }
        confirmMethod: { $ref: '#/components/schemas/ConfirmMethod' }
        signedAt:
          {
            type: string,
            format: date-time,
            description: 'When the employee signed on site. Defaults to the time of the request.',
          }
        acknowledgementVersion: { type: integer, minimum: 1 }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        lines:
          {
            type: array,
            items: { $ref: '#/components/schemas/DeliveryLineInput' },
            minItems: 1,
            maxItems: 50,
          }
        isBeforeTermination: { type: boolean, description: 'Records a delivery that a terminated employee signed before the termination was recorded and took effect.' }
    DeliveryLine:
      type: object
      required:
        [
          id,
          deliveryId,
          ppeItemId,
          itemName,
          category,
          certificateNo,
          quantity,
          remainingQuantity,
          size,
          lot,
          productExpiry,
          dueReplaceDate,
          state,
          closedAt,
          closeReason,
          replacedByLineId,
          replacedReturn,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deliveryId: { $ref: '#/components/schemas/Id' }
        ppeItemId: { $ref: '#/components/schemas/Id' }
        itemName: { type: string }
        category: { $ref: '#/components/schemas/PpeCategory' }
        certificateNo: { type: string }
        quantity: { type: integer }
        remainingQuantity: { type: integer }
        size: { type: string, nullable: true }
        lot: { type: string, nullable: true }
        productExpiry: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        dueReplaceDate: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        state: { $ref: '#/components/schemas/LineState' }
        closedAt: { type: string, format: date-time, nullable: true }
        closeReason: { allOf: [{ $ref: '#/components/schemas/ReturnReason' }], nullable: true }
        replacedByLineId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        replacedReturn:
          {
            allOf: [{ $ref: '#/components/schemas/PpeReturn' }],
            nullable: true,
            description: 'The return of the line that this one replaced.',
          }
    Delivery:
      type: object
      required:
        [
          id,
          companyId,
          employeeId,
          unitName,
          jobTitle,
          deliveredAt,
          recordedAt,
          byUserId,
          recordedBy,
          lat,
          lng,
          locationNote,
          confirmMethod,
          confirmState,
          confirmChannel,
          confirmedAt,
          signatureFileUrl,
          disputeNote,
          revision,
          acknowledgement,
          voiding,
          lines, disputedAt, linkIssuedBy, isBeforeTermination, previousRevisions]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        employeeId: { $ref: '#/components/schemas/Id' }
        unitName: { type: string }
        jobTitle: { type: string }
        deliveredAt: { type: string, format: date-time }
        recordedAt: { type: string, format: date-time }
        byUserId: { $ref: '#/components/schemas/Id' }
        recordedBy: { $ref: '#/components/schemas/UserReference' }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        locationNote:
          {
            type: string,
            nullable: true,
            description: 'Location not captured, in the language of the request, when lat and lng are null.',
          }
        confirmMethod: { $ref: '#/components/schemas/ConfirmMethod' }
        confirmState: { $ref: '#/components/schemas/ConfirmState' }
        confirmChannel: { allOf: [{ $ref: '#/components/schemas/ConfirmChannel' }], nullable: true }
        confirmedAt: { type: string, format: date-time, nullable: true }
        signatureFileUrl:
          {
            type: string,
            nullable: true,
            description: 'Path of the signature download, relative to the API address.',
          }
        disputeNote: { type: string, nullable: true }
        revision: { type: integer }
        acknowledgement: { $ref: '#/components/schemas/Acknowledgement' }
        voiding: { allOf: [{ $ref: '#/components/schemas/Voiding' }], nullable: true }
        lines: { type: array, items: { $ref: '#/components/schemas/DeliveryLine' } }
        disputedAt: { type: string, format: date-time, nullable: true }
        linkIssuedBy: { allOf: [{ $ref: '#/components/schemas/UserReference' }], nullable: true, description: 'Set when confirmChannel is link.' }
        isBeforeTermination: { type: boolean }
        previousRevisions: { type: array, items: { $ref: '#/components/schemas/DeliveryRevision' }, description: 'Oldest first.' }
    ReturnInput:
      type: object
      additionalProperties: false
      required: [id, lineId, quantity, reason, returnedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        lineId: { $ref: '#/components/schemas/Id' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        reason: { $ref: '#/components/schemas/ReturnReason' }
        condition:
          {
            allOf: [{ $ref: '#/components/schemas/ReturnCondition' }],
            nullable: true,
            description: 'Ignored when the reason is lost.',
          }
        returnedAt: { type: string, format: date-time }
    PpeReturn:
      type: object
      required:
        [
          id,
          employeeId,
          lineId,
          itemName,
          category,
          quantity,
          reason,
          condition,
          returnedAt,
          recordedAt,
          recordedBy,
          replacementDeliveryId,
          voiding,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        employeeId: { $ref: '#/components/schemas/Id' }
        lineId: { $ref: '#/components/schemas/Id' }
        itemName: { type: string }
        category: { $ref: '#/components/schemas/PpeCategory' }
        quantity: { type: integer }
        reason: { $ref: '#/components/schemas/ReturnReason' }
        condition: { allOf: [{ $ref: '#/components/schemas/ReturnCondition' }], nullable: true }
        returnedAt: { type: string, format: date-time }
        recordedAt: { type: string, format: date-time }
        recordedBy: { $ref: '#/components/schemas/UserReference' }
        replacementDeliveryId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        voiding: { allOf: [{ $ref: '#/components/schemas/Voiding' }], nullable: true }
    TimelineEntry:
      type: object
      description: Holds the one record that kind names. The return of a replacement is part of its delivery.
      required: [id, kind, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/TimelineEntryKind' }
        at: { type: string, format: date-time }
        delivery: { $ref: '#/components/schemas/Delivery' }
        ppeReturn: { $ref: '#/components/schemas/PpeReturn' }
        statusChange: { $ref: '#/components/schemas/StatusChange' }
        assignmentChange: { $ref: '#/components/schemas/AssignmentChange' }
    TimelineEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimelineEntry' } }
        nextCursor: { type: string, nullable: true }
    AlertEmployee:
      type: object
      required: [id, name, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        status: { $ref: '#/components/schemas/EmployeeStatus' }
    AlertDocument:
      type: object
      required: [id, title, type]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        type: { $ref: '#/components/schemas/DocumentType' }

    Alert:
      type: object
      description: Only document_expiry has document, and its ppeItemId, itemName, category and certificateNo are null.
      required:
        [
          id,
          companyId,
          kind,
          refId,
          dueDate,
          state,
          notifiedAt,
          ppeItemId,
          itemName,
          category,
          certificateNo,
          employee,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AlertKind' }
        refId:
          {
            allOf: [{ $ref: '#/components/schemas/Id' }],
            description: 'The line for replacement_due, the item for certificate_expiry, the document for document_expiry.',
          }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        state: { $ref: '#/components/schemas/AlertState' }
        notifiedAt: { type: string, format: date-time, nullable: true }
        ppeItemId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        itemName: { type: string, nullable: true }
        category: { allOf: [{ $ref: '#/components/schemas/PpeCategory' }], nullable: true }
        certificateNo: { type: string, nullable: true }
        document: { $ref: '#/components/schemas/AlertDocument' }
        employee:
          {
            allOf: [{ $ref: '#/components/schemas/AlertEmployee' }],
            nullable: true,
            description: 'Null for certificate_expiry and for a document that no employee owns.',
          }
    AlertList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        nextCursor: { type: string, nullable: true }
    UrgencyCounts:
      type: object
      required: [overdue, upcoming]
      properties:
        overdue: { type: integer }
        upcoming: { type: integer }
    AlertCounts:
      type: object
      required: [replacementDue, certificateExpiry, documentExpiry]
      properties:
        replacementDue: { $ref: '#/components/schemas/UrgencyCounts' }
        certificateExpiry: { $ref: '#/components/schemas/UrgencyCounts' }
        documentExpiry: { $ref: '#/components/schemas/UrgencyCounts' }

    Forecast:
      type: object
      required: [date, items]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        items:
          type: array
          description: The items with any quantity, by name. The periods start on `date`.
          items: { $ref: '#/components/schemas/ForecastItem' }
    ForecastItem:
      type: object
      required: [ppeItemId, name, category, certificateNo, hasSizes, sizes]
      properties:
        ppeItemId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        category: { $ref: '#/components/schemas/PpeCategory' }
        certificateNo: { type: string }
        hasSizes: { type: boolean, description: 'When true, a null size is an unknown size.' }
        sizes: { type: array, items: { $ref: '#/components/schemas/ForecastSize' } }
    ForecastSize:
      type: object
      description: >-
        The due quantities are cumulative. A line counts each time that it would fall due if
        replaced on time, and an overdue line or a kit gap as if delivered today.
      required: [size, overdueQuantity, kitGapQuantity, dueQuantity30Days, dueQuantity60Days, dueQuantity90Days]
      properties:
        size: { type: string, nullable: true }
        overdueQuantity: { type: integer }
        kitGapQuantity: { type: integer }
        dueQuantity30Days: { type: integer }
        dueQuantity60Days: { type: integer }
        dueQuantity90Days: { type: integer }

    ConfirmationInput:
      type: object
      additionalProperties: false
      required: [revision]
      properties:
        revision: { type: integer, minimum: 1, description: 'The revision that the employee saw.' }
    DisputeInput:
      type: object
      additionalProperties: false
      required: [revision, note]
      properties:
        revision: { type: integer, minimum: 1 }
        note: { $ref: '#/components/schemas/Note' }
    SignatureConfirmationInput:
      type: object
      additionalProperties: false
      required: [revision, signedAt]
      properties:
        revision: { type: integer, minimum: 1 }
        signedAt: { type: string, format: date-time }
    DeliveryRevisionInput:
      type: object
      additionalProperties: false
      required: [revision, deliveredAt, lines]
      properties:
        revision: { type: integer, minimum: 1, description: 'The revision being replaced.' }
        deliveredAt: { type: string, format: date-time }
        acknowledgementVersion: { type: integer, minimum: 1 }
        lines: { type: array, items: { $ref: '#/components/schemas/DeliveryLineInput' }, minItems: 1, maxItems: 50 }
    DeliveryRevision:
      type: object
      description: The content of a delivery before an edit.
      required: [revision, deliveredAt, lines, disputeNote, disputedAt, revisedAt, revisedBy]
      properties:
        revision: { type: integer }
        deliveredAt: { type: string, format: date-time }
        lines: { type: array, items: { $ref: '#/components/schemas/DeliveredItem' } }
        disputeNote: { type: string, nullable: true }
        disputedAt: { type: string, format: date-time, nullable: true }
        revisedAt: { type: string, format: date-time }
        revisedBy: { $ref: '#/components/schemas/UserReference' }
    ConfirmationLink:
      type: object
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    NotificationKind: { type: string, enum: [delivery_pending, delivery_reminder, delivery_confirmed, delivery_disputed, alert_summary] }
    Notification:
      type: object
      required: [id, kind, companyId, companyName, employeeId, employeeName, unitId, deliveryId, newAlertCount, overdueAlertCount, createdAt, readAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        companyId: { $ref: '#/components/schemas/Id' }
        companyName: { type: string }
        employeeId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        employeeName: { type: string, nullable: true }
        unitId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true, description: 'The current unit of the employee.' }
        deliveryId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        newAlertCount: { type: integer }
        overdueAlertCount: { type: integer, description: 'Alerts that became overdue.' }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }
    NotificationList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    NotificationReadInput:
      type: object
      additionalProperties: false
      properties:
        notificationIds: { type: array, items: { $ref: '#/components/schemas/Id' }, minItems: 1, maxItems: 200, description: 'Omit it to mark all.' }
    LiveEventType: { type: string, enum: [company_changed, notifications_changed, heartbeat] }
    LiveEvent:
      type: object
      description: A message of the WebSocket at /events. It says only what to refetch.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        companyId: { $ref: '#/components/schemas/Id' }
    KitEntry:
      type: object
      required: [ppeItemId, alternativePpeItemIds, quantity, replaceIntervalDays]
      properties:
        ppeItemId: { $ref: '#/components/schemas/Id' }
        alternativePpeItemIds: { type: array, items: { $ref: '#/components/schemas/Id' }, maxItems: 10, description: 'Items that satisfy the entry too.' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        replaceIntervalDays: { type: integer, minimum: 1, maximum: 36500, nullable: true, description: 'Overrides the interval of the item and its alternatives.' }
    Kit:
      type: object
      required: [id, name, jobTitles, entries, archived]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        jobTitles: { type: array, items: { type: string }, description: 'Matched regardless of case and accents.' }
        entries: { type: array, items: { $ref: '#/components/schemas/KitEntry' }, description: 'Empty means that no PPE is required.' }
        archived: { type: boolean }
    KitList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Kit' } }
        nextCursor: { type: string, nullable: true }
    KitInput:
      type: object
      additionalProperties: false
      required: [name, jobTitles, entries]
      properties:
        id: { allOf: [{ $ref: '#/components/schemas/Id' }], description: 'On creation, makes the request idempotent. Ignored on update.' }
        name: { $ref: '#/components/schemas/Name' }
        jobTitles: { type: array, items: { $ref: '#/components/schemas/Name' }, maxItems: 1000 }
        entries: { type: array, items: { $ref: '#/components/schemas/KitEntry' }, maxItems: 50 }
        archived: { type: boolean }
    JobTitle:
      type: object
      required: [name, employeeCount, kitId]
      properties:
        name: { type: string }
        employeeCount: { type: integer, description: 'Employees who are not terminated.' }
        kitId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
    JobTitleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobTitle' } }
    ScheduledStatusChange:
      type: object
      required: [id, to, effectiveDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        to: { $ref: '#/components/schemas/EmployeeStatus' }
        effectiveDate: { $ref: '#/components/schemas/CalendarDate' }
    AcknowledgementInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/Note' }
    AcknowledgementVersion:
      type: object
      required: [version, text, createdAt]
      properties:
        version: { type: integer }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    AcknowledgementVersionList:
      type: object
      required: [items, nextCursor, defaultText]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AcknowledgementVersion' } }
        nextCursor: { type: string, nullable: true }
        defaultText: { type: string, description: 'The default text in the language of the company.' }
    DocumentType: { type: string, enum: [certificate, training_record, risk_assessment, scanned_paper_file, other] }
    DocumentOwnerKind: { type: string, enum: [company, unit, employee, ppe_item] }
    DocumentInput:
      type: object
      description: At most one of unitId, employeeId and ppeItemId. With none, the company owns the document.
      additionalProperties: false
      required: [id, title, type]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/DocumentType' }
        unitId: { $ref: '#/components/schemas/Id' }
        employeeId: { $ref: '#/components/schemas/Id' }
        ppeItemId: { $ref: '#/components/schemas/Id' }
        expiryDate: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
    DocumentUpdate:
      type: object
      additionalProperties: false
      required: [title, type, expiryDate, archived]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/DocumentType' }
        expiryDate: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        archived: { type: boolean }
    DocumentVersionInput:
      type: object
      additionalProperties: false
      required: [id, expiryDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        expiryDate: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true, description: 'Becomes the expiry date of the document.' }
    DocumentVersion:
      type: object
      required: [id, number, contentType, byteCount, sha256, uploadedAt, uploadedBy]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: integer }
        contentType: { type: string }
        byteCount: { type: integer }
        sha256: { type: string }
        uploadedAt: { type: string, format: date-time }
        uploadedBy: { $ref: '#/components/schemas/UserReference' }
    DocumentOwner:
      type: object
      required: [kind, id, name]
      properties:
        kind: { $ref: '#/components/schemas/DocumentOwnerKind' }
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
    Document:
      type: object
      required: [id, title, type, owner, expiryDate, archived, createdAt, versions]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        type: { $ref: '#/components/schemas/DocumentType' }
        owner: { $ref: '#/components/schemas/DocumentOwner' }
        expiryDate: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true }
        archived: { type: boolean }
        createdAt: { type: string, format: date-time }
        versions: { type: array, items: { $ref: '#/components/schemas/DocumentVersion' }, description: 'Newest first.' }
    DocumentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        nextCursor: { type: string, nullable: true }
    AuditScopeInput:
      type: object
      description: Units or one employee. With neither, the whole company. Both dates are inclusive.
      additionalProperties: false
      required: [fromDate, toDate]
      properties:
        unitIds: { type: array, items: { $ref: '#/components/schemas/Id' }, minItems: 1, maxItems: 200 }
        employeeId: { $ref: '#/components/schemas/Id' }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        toDate: { $ref: '#/components/schemas/CalendarDate' }
    AuditExportInput:
      type: object
      additionalProperties: false
      required: [id, scope]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        scope: { $ref: '#/components/schemas/AuditScopeInput' }
        includeStatusReasons: { type: boolean }
    AuditExportState: { type: string, enum: [queued, running, completed, failed, expired] }
    AuditExport:
      type: object
      required: [id, state, unitNames, employeeName, fromDate, toDate, progressPercent, employeeCount, byteCount, sha256, requestedBy, createdAt, completedAt, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        state: { $ref: '#/components/schemas/AuditExportState' }
        unitNames: { type: array, items: { type: string } }
        employeeName: { type: string, nullable: true }
        fromDate: { $ref: '#/components/schemas/CalendarDate' }
        toDate: { $ref: '#/components/schemas/CalendarDate' }
        progressPercent: { type: integer }
        employeeCount: { type: integer, nullable: true }
        byteCount: { type: integer, nullable: true }
        sha256: { type: string, nullable: true }
        requestedBy: { $ref: '#/components/schemas/UserReference' }
        createdAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true, description: 'When the ZIP is deleted.' }
    AuditExportList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditExport' } }
        nextCursor: { type: string, nullable: true }
    ComplianceFindingKind: { type: string, enum: [missing_ppe, overdue_replacement, late_replacement, unconfirmed_delivery, disputed_delivery, not_returned, expired_certificate, missing_certificate, expired_document] }
    ComplianceFindingSearchInput:
      type: object
      additionalProperties: false
      required: [scope]
      properties:
        scope: { $ref: '#/components/schemas/AuditScopeInput' }
        kind: { allOf: [{ $ref: '#/components/schemas/ComplianceFindingKind' }], description: 'Without it, only the counts are returned.' }
        cursor: { type: string, maxLength: 2000 }
        limit: { type: integer, minimum: 1, maximum: 200 }
    ComplianceFinding:
      type: object
      required: [id, kind, employeeId, employeeName, unitId, deliveryId, ppeItemId, documentId, subject, date, lateDayCount]
      properties:
        id: { type: string, description: 'Unique within its kind.' }
        kind: { $ref: '#/components/schemas/ComplianceFindingKind' }
        employeeId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        employeeName: { type: string, nullable: true }
        unitId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true, description: 'The current unit of the employee.' }
        deliveryId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        ppeItemId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        documentId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        subject: { type: string, description: 'The item names or the document title.' }
        date: { allOf: [{ $ref: '#/components/schemas/CalendarDate' }], nullable: true, description: 'The due, delivery, termination or expiry date.' }
        lateDayCount: { type: integer, nullable: true }
    ComplianceFindingCount:
      type: object
      required: [kind, count]
      properties:
        kind: { $ref: '#/components/schemas/ComplianceFindingKind' }
        count: { type: integer }
    ComplianceFindingList:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ComplianceFinding' } }
        nextCursor: { type: string, nullable: true }
        counts: { type: array, items: { $ref: '#/components/schemas/ComplianceFindingCount' }, description: 'One for each kind.' }
    AuditEntity: { type: string, enum: [delivery, return, status_change, confirmation_link, employee, ppe_item, kit, document, acknowledgement, invitation, unit, company, audit_export] }
    AuditTarget:
      type: object
      description: The ids that open the record. Those that do not apply are null.
      required: [employeeId, deliveryId, ppeItemId, kitId, documentId]
      properties:
        employeeId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        deliveryId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        ppeItemId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        kitId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        documentId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
    AuditEntry:
      type: object
      required: [sequence, at, user, device, entity, entityId, action, description, target]
      properties:
        sequence: { type: integer, format: int64 }
        at: { type: string, format: date-time }
        user: { allOf: [{ $ref: '#/components/schemas/UserReference' }], nullable: true, description: 'Null for the daily job and for a confirmation link.' }
        device: { type: string, description: 'Empty when unknown.' }
        entity: { $ref: '#/components/schemas/AuditEntity' }
        entityId: { type: string }
        action: { type: string, description: 'A verb, such as create, update or void.' }
        description: { type: string, description: 'A sentence in the language of the request.' }
        target: { $ref: '#/components/schemas/AuditTarget' }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
    AuditUserList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserReference' } }
    AuditVerificationState: { type: string, enum: [running, passed, failed] }
    AuditProblemKind: { type: string, enum: [record_modified, record_deleted, record_inserted, file_modified, file_missing, entry_modified, entry_missing, head_mismatch] }
    AuditRecordType: { type: string, enum: [delivery, delivery_line, delivery_revision, return, status_change, document, document_version, acknowledgement, audit_entry] }
    AuditProblem:
      type: object
      required: [kind, recordType, recordId, sequence, description, target]
      properties:
        kind: { $ref: '#/components/schemas/AuditProblemKind' }
        recordType: { $ref: '#/components/schemas/AuditRecordType' }
        recordId: { type: string, description: 'The id, the version of an acknowledgement, or the sequence of an entry.' }
        sequence: { type: integer, format: int64, nullable: true, description: 'The latest entry of the record. Null for an inserted record.' }
        description: { type: string, description: 'A sentence in the language of the request.' }
        target: { $ref: '#/components/schemas/AuditTarget' }
    AuditChainHead:
      type: object
      required: [sequence, hash]
      properties:
        sequence: { type: integer, format: int64 }
        hash: { type: string }
    AuditVerification:
      type: object
      description: The counts are cumulative over the requests of one verification.
      required: [state, progressPercent, nextCursor, entryCount, recordCount, fileCount, head, checkedAt, problem]
      properties:
        state: { $ref: '#/components/schemas/AuditVerificationState' }
        progressPercent: { type: integer }
        nextCursor: { type: string, nullable: true, description: 'Set while state is running.' }
        entryCount: { type: integer, format: int64 }
        recordCount: { type: integer }
        fileCount: { type: integer }
        head: { $ref: '#/components/schemas/AuditChainHead' }
        checkedAt: { type: string, format: date-time }
        problem: { allOf: [{ $ref: '#/components/schemas/AuditProblem' }], nullable: true, description: 'The first bad record. Set when state is failed.' }
