// The status that each kind of caller gets for a valid request about one guard's work at one site.
//
// anon          sends no token
// deact         a deactivated admin with an unexpired token
// guard         that guard                  other guard   a colleague on duty at the same site
// super         the site's supervisor       other super   the supervisor of another site
// client        a viewer of its client      other client  a viewer of another client
// admin         the organisation's admin    forgn         an admin and a guard of another organisation

export const ROUTE_ACCESS = `
                                                               other         other                other  forgn  forgn
                                          anon   deact  guard  guard  super  super  admin  client client admin  guard
GET /health                               200    200    200    200    200    200    200    200    200    200    200
POST /auth/login                          200    200    200    200    200    200    200    200    200    200    200
POST /auth/refresh                        200    200    200    200    200    200    200    200    200    200    200
POST /auth/logout                         204    204    204    204    204    204    204    204    204    204    204
POST /auth/reset-password                 204    204    204    204    204    204    204    204    204    204    204
POST /auth/set-password                   204    204    204    204    204    204    204    204    204    204    204
GET /profile                              401    401    200    200    200    200    200    200    200    200    200
PATCH /profile                            401    401    200    200    200    200    200    200    200    200    200
GET /stream                               401    401    200    200    200    200    200    403    403    200    200
GET /map-settings                         401    401    200    200    200    200    200    403    403    200    200
GET /time-zones                           401    401    403    403    403    403    200    403    403    200    403

POST /sync                                401    401    200    200    403    403    403    403    403    403    200
GET /guard-cache                          401    401    200    200    403    403    403    403    403    403    200
GET /rejected-operations                  401    401    403    403    200    200    200    403    403    200    403
GET /passes                               401    401    200    200    200    200    200    403    403    200    200
GET /passes/{id}                          401    401    200    404    200    404    200    403    403    404    404
POST /passes                              401    401    201    404    403    403    403    403    403    403    404
GET /media/{*}                            401    401    200    404    200    404    200    404    404    404    404
PUT /media/{*}                            401    401    201    404    403    404    403    404    404    404    404
GET /media-links                          401    401    200    404    200    404    200    404    404    404    404

GET /shifts                               401    401    200    200    200    200    200    403    403    200    200
GET /shifts/{id}                          401    401    200    404    200    404    200    403    403    404    404
POST /shifts                              401    401    403    403    201    404    201    403    403    404    403
PATCH /shifts/{id}                        401    401    403    403    200    404    200    403    403    404    403
DELETE /shifts/{id}                       401    401    403    403    204    404    204    403    403    404    403
POST /shifts/{id}/cancel                  401    401    403    403    200    404    200    403    403    404    403
POST /shifts/{id}/correct                 401    401    403    403    200    404    200    403    403    404    403
POST /shift-series                        401    401    403    403    201    404    201    403    403    404    403
GET /shift-activity/{id}                  401    401    403    403    200    404    200    403    403    404    403
GET /roster                               401    401    403    403    200    200    200    403    403    200    403
GET /dashboard                            401    401    403    403    200    200    200    403    403    200    403
GET /urgent-records                       401    401    403    403    200    200    200    403    403    200    403

                                                               other         other                other  forgn  forgn
                                          anon   deact  guard  guard  super  super  admin  client client admin  guard
GET /events                               401    401    200    200    200    200    200    403    403    200    200
GET /events/open                          401    401    403    403    200    200    200    403    403    200    403
GET /events/{id}                          401    401    200    404    200    404    200    403    403    404    404
POST /events                              401    401    201    404    201    404    201    403    403    404    404
PATCH /events/{id}                        401    401    403    403    200    404    200    403    403    404    403
POST /events/{id}/notes                   401    401    403    403    201    404    201    403    403    404    403
GET /alerts                               401    401    403    403    200    200    200    403    403    200    403
GET /alerts/{id}                          401    401    403    403    200    404    200    403    403    404    403
POST /alerts/{id}/acknowledge             401    401    403    403    200    404    200    403    403    404    403
POST /alerts/{id}/resolve                 401    401    403    403    200    404    200    403    403    404    403

GET /tasks                                401    401    200    200    200    200    200    403    403    200    200
GET /tasks/{id}                           401    401    200    404    200    404    200    403    403    404    404
POST /tasks                               401    401    403    403    201    404    201    403    403    404    403
PATCH /tasks/{id}                         401    401    403    403    200    404    200    403    403    404    403
DELETE /tasks/{id}                        401    401    403    403    204    404    204    403    403    404    403

GET /messages                             401    401    200    200    200    200    200    403    403    200    200
GET /messages/{id}                        401    401    200    404    200    404    200    403    403    404    404
POST /messages                            401    401    201    404    201    404    201    403    403    404    404
POST /messages/read                       401    401    403    403    204    204    204    403    403    204    403
GET /message-threads                      401    401    403    403    200    200    200    403    403    200    403
GET /message-threads/unread-count         401    401    403    403    200    200    200    403    403    200    403
GET /message-threads/{id}                 401    401    403    403    200    404    200    403    403    404    403

GET /reports/{type}                       401    401    403    403    200    200    200    403    403    200    403
GET /reports/shifts/{id}                  401    401    403    403    200    404    200    403    403    404    403
GET /reports/events/{id}                  401    401    403    403    200    404    200    403    403    404    403
GET /report-shares                        401    401    403    403    200    200    200    200    200    200    403
GET /report-shares/{id}                   401    401    403    403    200    404    200    200    404    404    403
GET /report-shares/{id}/report            401    401    403    403    200    404    200    200    404    404    403
POST /report-shares                       401    401    403    403    201    404    201    403    403    404    403
DELETE /report-shares/{id}                401    401    403    403    204    404    204    403    403    404    403
POST /report-shares/verify                200    200    200    200    200    200    200    200    200    200    200

                                                               other         other                other  forgn  forgn
                                          anon   deact  guard  guard  super  super  admin  client client admin  guard
GET /clients                              401    401    403    403    200    200    200    403    403    200    403
GET /clients/{id}                         401    401    403    403    200    404    200    403    403    404    403
POST /clients                             401    401    403    403    403    403    201    403    403    201    403
PATCH /clients/{id}                       401    401    403    403    403    403    200    403    403    404    403
DELETE /clients/{id}                      401    401    403    403    403    403    204    403    403    404    403

GET /sites                                401    401    403    403    200    200    200    403    403    200    403
GET /sites/{id}                           401    401    403    403    200    404    200    403    403    404    403
POST /sites                               401    401    403    403    403    403    201    403    403    404    403
PATCH /sites/{id}                         401    401    403    403    403    403    200    403    403    404    403
DELETE /sites/{id}                        401    401    403    403    403    403    204    403    403    404    403
GET /sites/{id}/labels                    401    401    403    403    403    403    200    403    403    404    403
GET /sites/{id}/instruction-confirmations 401    401    403    403    200    404    200    403    403    404    403

GET /checkpoints                          401    401    403    403    200    200    200    403    403    200    403
GET /checkpoints/{id}                     401    401    403    403    200    404    200    403    403    404    403
POST /checkpoints                         401    401    403    403    403    403    201    403    403    404    403
PATCH /checkpoints/{id}                   401    401    403    403    403    403    200    403    403    404    403
DELETE /checkpoints/{id}                  401    401    403    403    403    403    204    403    403    404    403

GET /routes                               401    401    403    403    200    200    200    403    403    200    403
GET /routes/{id}                          401    401    403    403    200    404    200    403    403    404    403
POST /routes                              401    401    403    403    403    403    201    403    403    404    403
PATCH /routes/{id}                        401    401    403    403    403    403    200    403    403    404    403
DELETE /routes/{id}                       401    401    403    403    403    403    204    403    403    404    403

GET /assets                               401    401    403    403    200    200    200    403    403    200    403
GET /assets/{id}                          401    401    403    403    200    404    200    403    403    404    403
POST /assets                              401    401    403    403    403    403    201    403    403    404    403
PATCH /assets/{id}                        401    401    403    403    403    403    200    403    403    404    403
DELETE /assets/{id}                       401    401    403    403    403    403    204    403    403    404    403

GET /access-chips                         401    401    403    403    403    403    200    403    403    200    403
GET /access-chips/{id}                    401    401    403    403    403    403    200    403    403    404    403
POST /access-chips                        401    401    403    403    403    403    201    403    403    404    403
PATCH /access-chips/{id}                  401    401    403    403    403    403    200    403    403    404    403
DELETE /access-chips/{id}                 401    401    403    403    403    403    204    403    403    404    403

GET /devices                              401    401    403    403    403    403    200    403    403    200    403
GET /devices/{id}                         401    401    403    403    403    403    200    403    403    404    403
POST /devices                             401    401    201    201    201    201    201    403    403    201    201
PATCH /devices/{id}                       401    401    403    403    403    403    200    403    403    404    403
DELETE /devices/{id}                      401    401    403    403    403    403    204    403    403    404    403

                                                               other         other                other  forgn  forgn
                                          anon   deact  guard  guard  super  super  admin  client client admin  guard
GET /users                                401    401    403    403    200    200    200    403    403    200    403
GET /users/{id}                           401    401    403    403    200    404    200    403    403    404    403
POST /users                               401    401    403    403    403    403    201    403    403    404    403
PATCH /users/{id}                         401    401    403    403    403    403    200    403    403    404    403
DELETE /users/{id}                        401    401    403    403    403    403    204    403    403    404    403
POST /users/{id}/invitation               401    401    403    403    403    403    200    403    403    404    403

GET /organisation                         401    401    403    403    403    403    200    403    403    200    403
PATCH /organisation                       401    401    403    403    403    403    200    403    403    200    403
GET /organisation/setup                   401    401    403    403    403    403    200    403    403    200    403
GET /audit-entries                        401    401    403    403    403    403    200    403    403    200    403
GET /audit-entries/{id}                   401    401    403    403    403    403    200    403    403    404    403
GET /retention                            401    401    403    403    403    403    200    403    403    200    403
PATCH /retention                          401    401    403    403    403    403    200    403    403    200    403
GET /retention/preview                    401    401    403    403    403    403    200    403    403    200    403
GET /data-subjects                        401    401    403    403    403    403    200    403    403    200    403
GET /data-subjects/users/{id}             401    401    403    403    403    403    200    403    403    404    403
GET /data-subjects/users/{id}/export      401    401    403    403    403    403    200    403    403    404    403
DELETE /data-subjects/users/{id}          401    401    403    403    403    403    204    403    403    404    403
GET /data-subjects/visitors/{id}          401    401    403    403    403    403    200    403    403    404    403
GET /data-subjects/visitors/{id}/export   401    401    403    403    403    403    200    403    403    404    403
DELETE /data-subjects/visitors/{id}       401    401    403    403    403    403    204    403    403    404    403

POST /imports/{collection}                401    401    403    403    403    403    200    403    403    404    403
GET /imports/{collection}/template        401    401    403    403    403    403    200    403    403    200    403
GET /exports/clients                      401    401    403    403    200    200    200    403    403    200    403
GET /exports/sites                        401    401    403    403    200    200    200    403    403    200    403
GET /exports/checkpoints                  401    401    403    403    200    200    200    403    403    200    403
GET /exports/routes                       401    401    403    403    200    200    200    403    403    200    403
GET /exports/shifts                       401    401    403    403    200    200    200    403    403    200    403
GET /exports/users                        401    401    403    403    200    200    200    403    403    200    403
GET /exports/events                       401    401    403    403    200    200    200    403    403    200    403
GET /exports/tasks                        401    401    403    403    200    200    200    403    403    200    403
GET /exports/assets                       401    401    403    403    200    200    200    403    403    200    403
GET /exports/devices                      401    401    403    403    403    403    200    403    403    200    403
GET /exports/access-chips                 401    401    403    403    403    403    200    403    403    200    403
GET /exports/audit-entries                401    401    403    403    403    403    200    403    403    200    403
`;

/** The status of the operation's result, or of POST /sync if that rejects the whole request. */
export const OPERATION_ACCESS = `
                                                               other         other                other  forgn  forgn
                                          anon   deact  guard  guard  super  super  admin  client client admin  guard
startShift                                401    401    201    404    403    403    403    403    403    403    404
endShift                                  401    401    201    404    403    403    403    403    403    403    404
createPass                                401    401    201    404    403    403    403    403    403    403    404
createEvent                               401    401    201    404    403    403    403    403    403    403    404
checkOutVisit                             401    401    201    404    403    403    403    403    403    403    404
completeTask                              401    401    201    404    403    403    403    403    403    403    404
declineTask                               401    401    201    404    403    403    403    403    403    403    404
createMessage                             401    401    201    404    403    403    403    403    403    403    404
triggerSos                                401    401    201    404    403    403    403    403    403    403    404
addSosLocation                            401    401    201    404    403    403    403    403    403    403    404
createWelfareCheck                        401    401    201    404    403    403    403    403    403    403    404
confirmInstructions                       401    401    201    201    403    403    403    403    403    403    404
readMessages                              401    401    201    201    403    403    403    403    403    403    201
`;

export const FILE_ACCESS = `
                                                               other         other                other  forgn  forgn
                                          anon   deact  guard  guard  super  super  admin  client client admin  guard
event photo                               401    401    200    404    200    404    200    404    404    404    404
task photo                                401    401    200    404    200    404    200    404    404    404    404
shared PDF                                401    401    404    404    200    404    200    200    404    404    404
shared CSV                                401    401    404    404    200    404    200    200    404    404    404
`;
