openapi: 3.1.0
info:
  title: Chalkline API
  version: 1.0.0
paths:
  /api/v1/auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/platform-sign-in:
    post:
      operationId: signInWithPlatform
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlatformSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/refresh:
    post:
      operationId: refreshAccessToken
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/sign-in:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/sign-up:
    post:
      operationId: signUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/change-orders/{changeOrderId}:
    get:
      operationId: getChangeOrder
      parameters:
      - in: path
        name: changeOrderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - change-orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/change-orders/{changeOrderId}/approve:
    post:
      operationId: approveChangeOrder
      parameters:
      - in: path
        name: changeOrderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - change-orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/change-orders/{changeOrderId}/reject:
    post:
      operationId: rejectChangeOrder
      parameters:
      - in: path
        name: changeOrderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - change-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectChangeOrderRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/change-orders/{changeOrderId}/withdraw:
    post:
      operationId: withdrawChangeOrder
      parameters:
      - in: path
        name: changeOrderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - change-orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/documents/{documentId}/content:
    get:
      operationId: getDocumentContent
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The whole file.
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The part that the Range header selects.
        '302':
          description: A redirect to a signed URL on the object store.
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/documents/{documentId}/pages/{pageNumber}:
    get:
      operationId: getDocumentPageImage
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: pageNumber
        schema:
          type: integer
        required: true
      tags:
      - documents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The whole file.
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The part that the Range header selects.
        '302':
          description: A redirect to a signed URL on the object store.
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/documents/{documentId}/thumbnail:
    get:
      operationId: getDocumentThumbnail
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The whole file.
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The part that the Range header selects.
        '302':
          description: A redirect to a signed URL on the object store.
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/documents/{documentId}/versions:
    get:
      operationId: listDocumentVersions
      parameters:
      - in: path
        name: documentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DocumentListItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invites/{inviteId}:
    delete:
      operationId: revokeInvite
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invites/accept:
    post:
      operationId: acceptInvite
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptInviteRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/invites/preview:
    post:
      operationId: previewInvite
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewInviteRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateProfileRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAccount
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/me/avatar:
    put:
      operationId: setAvatar
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AvatarRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAvatar
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/me/deletion-preview:
    get:
      operationId: previewAccountDeletion
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/me/device-token:
    put:
      operationId: registerDeviceToken
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: unregisterDeviceToken
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/measurement/authorization:
    post:
      operationId: startMeasurementAuthorization
      tags:
      - measurement
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementAuthorization'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/measurement/connection:
    get:
      operationId: getMeasurementConnection
      tags:
      - measurement
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementConnection'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: connectMeasurementAccount
      tags:
      - measurement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConnectMeasurementRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementConnection'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: disconnectMeasurementAccount
      tags:
      - measurement
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/messages/{messageId}:
    delete:
      operationId: deleteMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/messages/search:
    get:
      operationId: searchMessages
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: query
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageSearchPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects:
    get:
      operationId: listProjects
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createProject
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateProjectRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}:
    get:
      operationId: getProject
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProject
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateProjectRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteProject
      parameters:
      - in: query
        name: confirmationName
        schema:
          type: string
          minLength: 1
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/archive:
    post:
      operationId: archiveProject
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/change-orders:
    get:
      operationId: listChangeOrders
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeOrderList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: postChangeOrder
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostChangeOrderRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PostChangeOrderRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/documents:
    get:
      operationId: listDocuments
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,16}$
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: query
        schema:
          type: string
          maxLength: 200
      - in: query
        name: type
        schema:
          enum:
          - photo
          - file
          - plan
          - measurement
          type: string
          minLength: 1
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: uploadDocument
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadDocumentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/invites:
    get:
      operationId: listInvites
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createInvite
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateInviteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/measurement-links:
    post:
      operationId: shareMeasurementProject
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShareMeasurementRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/measurement-projects:
    get:
      operationId: listMeasurementProjects
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2048
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: query
        schema:
          type: string
          maxLength: 200
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementProjectPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/members:
    get:
      operationId: listMembers
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/members/{userId}:
    patch:
      operationId: changeMemberRole
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChangeRoleRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/membership:
    patch:
      operationId: updateMembership
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMembershipRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: query
        name: afterSequence
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      - in: query
        name: anchorSequence
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      - in: query
        name: beforeSequence
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: sendMessage
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendMessageRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/messages/changes:
    get:
      operationId: listMessageChanges
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: sinceRevision
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageChanges'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/projects/{projectId}/unarchive:
    post:
      operationId: unarchiveProject
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/users/{userId}/avatar:
    get:
      operationId: getAvatar
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: version
        schema:
          type: string
        description: Makes the URL unique per photo.
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The whole file.
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: The part that the Range header selects.
        '302':
          description: A redirect to a signed URL on the object store.
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AcceptInviteRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
        token:
          type: string
          minLength: 1
          maxLength: 64
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    AssignableRole:
      enum:
      - member
      - client
      type: string
    AuthResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    AvatarRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ChangeOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        number:
          type: integer
        title:
          type: string
        description:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        documentId:
          type:
          - string
          - 'null'
          format: uuid
        document:
          oneOf:
          - $ref: '#/components/schemas/Document'
          - type: 'null'
        state:
          $ref: '#/components/schemas/ChangeOrderState'
        createdBy:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
        decidedBy:
          type:
          - string
          - 'null'
          format: uuid
        decidedByName:
          type:
          - string
          - 'null'
        decidedAt:
          type:
          - string
          - 'null'
          format: date-time
        reason:
          type: string
      required:
      - amount
      - createdAt
      - createdBy
      - currency
      - decidedAt
      - decidedBy
      - decidedByName
      - description
      - document
      - documentId
      - id
      - number
      - projectId
      - reason
      - state
      - title
    ChangeOrderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeOrder'
        approvedTotal:
          type: string
          format: decimal
        pendingTotal:
          type: string
          format: decimal
        currency:
          type:
          - string
          - 'null'
      required:
      - approvedTotal
      - currency
      - pendingTotal
      - results
    ChangeOrderState:
      enum:
      - pending
      - approved
      - rejected
      - withdrawn
      type: string
    ConnectMeasurementRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 4096
        state:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - state
    CreateInviteRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/AssignableRole'
        email:
          type:
          - string
          - 'null'
          format: email
          minLength: 1
          maxLength: 254
      required:
      - role
    CreateProjectRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        siteAddress:
          type:
          - string
          - 'null'
          maxLength: 200
        description:
          type:
          - string
          - 'null'
          maxLength: 500
        clientTempId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - clientTempId
      - name
    DeletionPreview:
      type: object
      properties:
        ownedProjects:
          type: array
          items:
            $ref: '#/components/schemas/OwnedProject'
      required:
      - ownedProjects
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
          maxLength: 512
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - token
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        uploaderId:
          type:
          - string
          - 'null'
          format: uuid
        kind:
          $ref: '#/components/schemas/DocumentKind'
        fileName:
          type: string
        mimeType:
          type: string
        sizeBytes:
          type: integer
        createdAt:
          type: string
          format: date-time
        width:
          type:
          - integer
          - 'null'
        height:
          type:
          - integer
          - 'null'
        previewState:
          $ref: '#/components/schemas/PreviewState'
        pageCount:
          type:
          - integer
          - 'null'
        totalPageCount:
          type:
          - integer
          - 'null'
        planName:
          type:
          - string
          - 'null'
        version:
          type:
          - integer
          - 'null'
        latestVersion:
          type:
          - integer
          - 'null'
        latestDocumentId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - createdAt
      - fileName
      - height
      - id
      - kind
      - latestDocumentId
      - latestVersion
      - mimeType
      - pageCount
      - planName
      - previewState
      - projectId
      - sizeBytes
      - totalPageCount
      - uploaderId
      - version
      - width
    DocumentKind:
      enum:
      - photo
      - file
      - plan
      type: string
    DocumentListItem:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/DocumentListItemType'
        messageId:
          type: string
          format: uuid
        messageSequence:
          type: integer
        senderId:
          type:
          - string
          - 'null'
          format: uuid
        sentAt:
          type: string
          format: date-time
        body:
          type: string
        document:
          oneOf:
          - $ref: '#/components/schemas/Document'
          - type: 'null'
        measurementLink:
          oneOf:
          - $ref: '#/components/schemas/MeasurementLink'
          - type: 'null'
        nextVersion:
          type:
          - integer
          - 'null'
      required:
      - body
      - document
      - measurementLink
      - messageId
      - messageSequence
      - nextVersion
      - senderId
      - sentAt
      - type
    DocumentListItemType:
      enum:
      - photo
      - file
      - plan
      - measurement
      type: string
    DocumentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DocumentListItem'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        attr:
          type:
          - string
          - 'null'
      required:
      - attr
      - code
      - detail
    ErrorCode:
      enum:
      - blank
      - invalid
      - invalid_choice
      - max_decimal_places
      - max_digits
      - max_length
      - max_string_length
      - max_value
      - max_whole_digits
      - min_length
      - min_value
      - 'null'
      - null_characters_not_allowed
      - required
      - surrogate_characters_not_allowed
      - error
      - method_not_allowed
      - not_authenticated
      - not_found
      - parse_error
      - permission_denied
      - range_not_satisfiable
      - request_too_large
      - service_unavailable
      - throttled
      - token_not_valid
      - unsupported_media_type
      - email_taken
      - invalid_credentials
      - invalid_id_token
      - password_entirely_numeric
      - password_too_common
      - password_too_similar
      - already_member
      - confirmation_name_mismatch
      - invite_expired
      - invite_not_found
      - invite_revoked
      - invite_used
      - project_archived
      - change_order_not_pending
      - currency_mismatch
      - document_not_found
      - file_empty
      - file_too_large
      - message_not_deletable
      - photo_invalid
      - plan_type_unsupported
      - reply_target_not_found
      - measurement_not_configured
      - measurement_not_connected
      - measurement_project_not_found
      - measurement_state_invalid
      - measurement_token_rejected
      - measurement_unreachable
      - measurement_viewer_url_invalid
      type: string
    ErrorResponse:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ErrorType'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/Error'
      required:
      - errors
      - type
    ErrorType:
      enum:
      - validation_error
      - client_error
      - server_error
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        email:
          type:
          - string
          - 'null'
        code:
          type: string
        url:
          type: string
        role:
          $ref: '#/components/schemas/AssignableRole'
        state:
          $ref: '#/components/schemas/InviteState'
        expiresAt:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
      required:
      - code
      - createdBy
      - email
      - expiresAt
      - id
      - projectId
      - role
      - state
      - url
    InvitePreview:
      type: object
      properties:
        projectName:
          type: string
        inviterName:
          type: string
        role:
          $ref: '#/components/schemas/AssignableRole'
      required:
      - inviterName
      - projectName
      - role
    InviteState:
      enum:
      - pending
      - accepted
      - revoked
      - expired
      type: string
    MeasurementAuthorization:
      type: object
      properties:
        authorizationUrl:
          type: string
        redirectUri:
          type: string
      required:
      - authorizationUrl
      - redirectUri
    MeasurementConnection:
      type: object
      properties:
        isConfigured:
          type: boolean
        isConnected:
          type: boolean
        connectedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - connectedAt
      - isConfigured
      - isConnected
    MeasurementLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        externalProjectId:
          type: string
        name:
          type: string
        modifiedAt:
          type: string
          format: date-time
        viewerUrl:
          type: string
        sharedBy:
          type:
          - string
          - 'null'
          format: uuid
        isUpdated:
          type: boolean
        isDeleted:
          type: boolean
      required:
      - externalProjectId
      - id
      - isDeleted
      - isUpdated
      - modifiedAt
      - name
      - projectId
      - sharedBy
      - viewerUrl
    MeasurementProject:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        modifiedAt:
          type: string
          format: date-time
        isShared:
          type: boolean
        isUpdated:
          type: boolean
      required:
      - id
      - isShared
      - isUpdated
      - modifiedAt
      - name
    MeasurementProjectPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MeasurementProject'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    Member:
      type: object
      description: Clients get no e-mail address but their own. People who left keep
        only their name.
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        companyName:
          type: string
        email:
          type:
          - string
          - 'null'
        avatarUrl:
          type:
          - string
          - 'null'
        role:
          $ref: '#/components/schemas/Role'
        joinedAt:
          type: string
          format: date-time
        removedAt:
          type:
          - string
          - 'null'
          format: date-time
        lastReadSequence:
          type: integer
      required:
      - avatarUrl
      - companyName
      - displayName
      - email
      - joinedAt
      - lastReadSequence
      - removedAt
      - role
      - userId
    MembershipReadEvent:
      type: object
      properties:
        type:
          type: string
          enum:
          - membership.read
        projectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        lastReadSequence:
          type: integer
      required:
      - lastReadSequence
      - projectId
      - type
      - userId
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        senderId:
          type:
          - string
          - 'null'
          format: uuid
        type:
          $ref: '#/components/schemas/MessageType'
        body:
          type: string
        deleted:
          type: boolean
        projectId:
          type: string
          format: uuid
        clientTempId:
          type:
          - string
          - 'null'
        sentAt:
          type: string
          format: date-time
        revision:
          type: integer
        document:
          oneOf:
          - $ref: '#/components/schemas/Document'
          - type: 'null'
        changeOrder:
          oneOf:
          - $ref: '#/components/schemas/ChangeOrder'
          - type: 'null'
        measurementLink:
          oneOf:
          - $ref: '#/components/schemas/MeasurementLink'
          - type: 'null'
        replyTo:
          oneOf:
          - $ref: '#/components/schemas/MessageQuote'
          - type: 'null'
        systemEvent:
          oneOf:
          - $ref: '#/components/schemas/SystemEvent'
          - type: 'null'
      required:
      - body
      - changeOrder
      - clientTempId
      - deleted
      - document
      - id
      - measurementLink
      - projectId
      - replyTo
      - revision
      - senderId
      - sentAt
      - sequence
      - systemEvent
      - type
    MessageChanges:
      type: object
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        revision:
          type: integer
        isTruncated:
          type: boolean
      required:
      - isTruncated
      - messages
      - revision
    MessageEvent:
      type: object
      properties:
        type:
          type: string
          enum:
          - message.created
          - message.updated
          - message.deleted
          - changeOrder.updated
        projectId:
          type: string
          format: uuid
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - projectId
      - type
    MessagePage:
      type: object
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        hasOlderMessages:
          type: boolean
        hasNewerMessages:
          type: boolean
        revision:
          type: integer
      required:
      - hasNewerMessages
      - hasOlderMessages
      - messages
      - revision
    MessagePreview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        senderId:
          type:
          - string
          - 'null'
          format: uuid
        type:
          $ref: '#/components/schemas/MessageType'
        body:
          type: string
        deleted:
          type: boolean
        projectId:
          type: string
          format: uuid
        clientTempId:
          type:
          - string
          - 'null'
        sentAt:
          type: string
          format: date-time
        revision:
          type: integer
        document:
          oneOf:
          - $ref: '#/components/schemas/Document'
          - type: 'null'
        changeOrder:
          oneOf:
          - $ref: '#/components/schemas/ChangeOrder'
          - type: 'null'
        measurementLink:
          oneOf:
          - $ref: '#/components/schemas/MeasurementLink'
          - type: 'null'
        replyTo:
          oneOf:
          - $ref: '#/components/schemas/MessageQuote'
          - type: 'null'
        systemEvent:
          oneOf:
          - $ref: '#/components/schemas/SystemEvent'
          - type: 'null'
        senderName:
          type:
          - string
          - 'null'
      required:
      - body
      - changeOrder
      - clientTempId
      - deleted
      - document
      - id
      - measurementLink
      - projectId
      - replyTo
      - revision
      - senderId
      - senderName
      - sentAt
      - sequence
      - systemEvent
      - type
    MessageQuote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        senderId:
          type:
          - string
          - 'null'
          format: uuid
        type:
          $ref: '#/components/schemas/MessageType'
        body:
          type: string
        deleted:
          type: boolean
        title:
          type: string
      required:
      - body
      - deleted
      - id
      - senderId
      - sequence
      - title
      - type
    MessageSearchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MessagePreview'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    MessageType:
      enum:
      - text
      - photo
      - file
      - changeOrder
      - planUpdate
      - measurement
      - system
      type: string
    'Null':
      type: 'null'
    OwnedProject:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        newOwnerName:
          type:
          - string
          - 'null'
      required:
      - id
      - name
      - newOwnerName
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedChangeRoleRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/AssignableRole'
    PatchedUpdateMembershipRequest:
      type: object
      properties:
        muted:
          type: boolean
        lastReadSequence:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
    PatchedUpdateProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        companyName:
          type:
          - string
          - 'null'
          maxLength: 80
        notifyMessages:
          type: boolean
        notifyChangeOrders:
          type: boolean
        notifyPlanUpdates:
          type: boolean
    PatchedUpdateProjectRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        siteAddress:
          type:
          - string
          - 'null'
          maxLength: 200
        description:
          type:
          - string
          - 'null'
          maxLength: 500
    PlatformSignInRequest:
      type: object
      properties:
        provider:
          $ref: '#/components/schemas/SignInProvider'
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
        displayName:
          type:
          - string
          - 'null'
          maxLength: 80
      required:
      - idToken
      - provider
    PongEvent:
      type: object
      properties:
        type:
          type: string
          enum:
          - pong
      required:
      - type
    PostChangeOrderRequest:
      type: object
      properties:
        clientTempId:
          type: string
          minLength: 1
          maxLength: 64
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type:
          - string
          - 'null'
          maxLength: 2000
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
          minLength: 1
          maxLength: 3
          pattern: ^[A-Za-z]{3}$
        file:
          type: string
          format: binary
        fileName:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - amount
      - clientTempId
      - currency
      - title
    PreviewInviteRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - token
    PreviewState:
      enum:
      - pending
      - ready
      - unavailable
      type: string
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        siteAddress:
          type: string
        description:
          type: string
        status:
          $ref: '#/components/schemas/ProjectStatus'
        currency:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
        lastActivityAt:
          type: string
          format: date-time
        revision:
          type: integer
        ownerId:
          type: string
          format: uuid
        lastMessage:
          oneOf:
          - $ref: '#/components/schemas/MessagePreview'
          - type: 'null'
        pendingChangeOrderCount:
          type: integer
        role:
          $ref: '#/components/schemas/Role'
        muted:
          type: boolean
        lastReadSequence:
          type: integer
        unreadCount:
          type: integer
      required:
      - createdAt
      - currency
      - description
      - id
      - lastActivityAt
      - lastMessage
      - lastReadSequence
      - muted
      - name
      - ownerId
      - pendingChangeOrderCount
      - revision
      - role
      - siteAddress
      - status
      - unreadCount
    ProjectEvent:
      type: object
      properties:
        type:
          type: string
          enum:
          - project.updated
          - invite.changed
        projectId:
          type: string
          format: uuid
      required:
      - projectId
      - type
    ProjectStatus:
      enum:
      - active
      - archived
      type: string
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 8192
      required:
      - refreshToken
    RejectChangeOrderRequest:
      type: object
      properties:
        reason:
          type:
          - string
          - 'null'
          maxLength: 500
    Role:
      enum:
      - owner
      - member
      - client
      type: string
    SendMessageRequest:
      type: object
      properties:
        clientTempId:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type:
          - string
          - 'null'
          maxLength: 4000
        replyToId:
          type:
          - string
          - 'null'
          format: uuid
        documentId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - clientTempId
    ServerEvent:
      description: A frame that the server sends on /ws.
      oneOf:
      - $ref: '#/components/schemas/MessageEvent'
      - $ref: '#/components/schemas/ProjectEvent'
      - $ref: '#/components/schemas/MembershipReadEvent'
      - $ref: '#/components/schemas/TypingEvent'
      - $ref: '#/components/schemas/PongEvent'
    ShareMeasurementRequest:
      type: object
      properties:
        clientTempId:
          type: string
          minLength: 1
          maxLength: 64
        externalProjectId:
          type: string
          minLength: 1
          maxLength: 255
        body:
          type:
          - string
          - 'null'
          maxLength: 4000
      required:
      - clientTempId
      - externalProjectId
    SignInProvider:
      enum:
      - apple
      - google
      type: string
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 8
          maxLength: 128
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        companyName:
          type:
          - string
          - 'null'
          maxLength: 80
      required:
      - displayName
      - email
      - password
    SystemEvent:
      type: object
      description: What a system message reports. The message's sender is the actor.
      properties:
        kind:
          $ref: '#/components/schemas/SystemEventKind'
        subjectUserId:
          type:
          - string
          - 'null'
          format: uuid
        role:
          oneOf:
          - $ref: '#/components/schemas/Role'
          - $ref: '#/components/schemas/Null'
        changeOrderId:
          type:
          - string
          - 'null'
          format: uuid
        number:
          type:
          - integer
          - 'null'
        amount:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type:
          - string
          - 'null'
        actorName:
          type:
          - string
          - 'null'
      required:
      - actorName
      - amount
      - changeOrderId
      - currency
      - kind
      - number
      - role
      - subjectUserId
    SystemEventKind:
      enum:
      - memberJoined
      - memberLeft
      - memberRemoved
      - roleChanged
      - ownerChanged
      - projectArchived
      - projectUnarchived
      - changeOrderApproved
      - changeOrderRejected
      - changeOrderWithdrawn
      type: string
    TypingEvent:
      type: object
      properties:
        type:
          type: string
          enum:
          - typing
        projectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
      required:
      - projectId
      - type
      - userId
    UploadDocumentRequest:
      type: object
      properties:
        clientTempId:
          type: string
          minLength: 1
          maxLength: 64
        kind:
          $ref: '#/components/schemas/DocumentKind'
        file:
          type: string
          format: binary
        fileName:
          type: string
          minLength: 1
          maxLength: 1024
        body:
          type:
          - string
          - 'null'
          maxLength: 4000
        planName:
          type:
          - string
          - 'null'
          maxLength: 80
      required:
      - clientTempId
      - file
      - fileName
      - kind
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        companyName:
          type: string
        avatarUrl:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
        notifyMessages:
          type: boolean
        notifyChangeOrders:
          type: boolean
        notifyPlanUpdates:
          type: boolean
      required:
      - avatarUrl
      - companyName
      - createdAt
      - displayName
      - email
      - id
      - notifyChangeOrders
      - notifyMessages
      - notifyPlanUpdates
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
