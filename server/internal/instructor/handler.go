package instructor

import (
	"github.com/gin-gonic/gin"

	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

type handler struct {
	service                                                Service
	userCodeLimiter, addressCodeLimiter, assignmentLimiter *ratelimit.Limiter
}

func (h handler) CreateLink(c *gin.Context) {
	var body LinkRequest
	if !httpapi.BindJSON(c, &body) {
		return
	}
	// A user over their own limit must not use up the limit of a school's shared address.
	if !httpapi.AllowRequest(c, h.userCodeLimiter, httpapi.UserID(c)) || !httpapi.AllowRequest(c, h.addressCodeLimiter, httpapi.ClientNetwork(c)) {
		return
	}
	student, err := h.service.LinkStudent(c.Request.Context(), httpapi.UserID(c), body.Code)
	httpapi.Respond(c, student, err)
}

func (h handler) DeleteLink(c *gin.Context, linkID string) {
	httpapi.RespondNoContent(c, h.service.unlink(c.Request.Context(), httpapi.UserID(c), linkID))
}

func (h handler) RotateStudentCode(c *gin.Context) {
	httpapi.RespondNoContent(c, h.service.rotateStudentCode(c.Request.Context(), httpapi.UserID(c)))
}

func (h handler) ListStudents(c *gin.Context) {
	roster, err := h.service.loadRoster(c.Request.Context(), httpapi.UserID(c))
	httpapi.Respond(c, roster, err)
}

func (h handler) GetStudent(c *gin.Context, studentID string) {
	detail, err := h.service.loadStudentDetail(c.Request.Context(), httpapi.UserID(c), studentID)
	httpapi.Respond(c, detail, err)
}

func (h handler) ListAssignments(c *gin.Context) {
	assignments, err := h.service.listRecentAssignments(c.Request.Context(), httpapi.UserID(c))
	httpapi.Respond(c, AssignmentList{Assignments: assignments}, err)
}

func (h handler) GetAssignment(c *gin.Context, assignmentID string) {
	assignment, err := h.service.loadAssignment(c.Request.Context(), httpapi.UserID(c), assignmentID)
	httpapi.Respond(c, assignment, err)
}

func (h handler) CreateAssignment(c *gin.Context) {
	var body struct {
		ID string `json:"id"`
		AssignmentDraft
	}
	if httpapi.BindJSON(c, &body) {
		h.saveAssignment(c, body.ID, body.AssignmentDraft)
	}
}

func (h handler) UpdateAssignment(c *gin.Context, assignmentID string) {
	var body AssignmentDraft
	if !httpapi.BindJSON(c, &body) {
		return
	}
	if _, err := h.service.loadAssignment(c.Request.Context(), httpapi.UserID(c), assignmentID); err != nil {
		httpapi.Fail(c, err)
		return
	}
	h.saveAssignment(c, assignmentID, body)
}

func (h handler) WithdrawAssignment(c *gin.Context, assignmentID string) {
	httpapi.RespondNoContent(c, h.service.withdrawAssignment(c.Request.Context(), httpapi.UserID(c), assignmentID))
}

func (h handler) saveAssignment(c *gin.Context, assignmentID string, draft AssignmentDraft) {
	if !httpapi.AllowRequest(c, h.assignmentLimiter, httpapi.UserID(c)) {
		return
	}
	httpapi.RespondNoContent(c, h.service.SaveAssignment(c.Request.Context(), httpapi.UserID(c), assignmentID, draft))
}
