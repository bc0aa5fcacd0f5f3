package library

import (
	"github.com/gin-gonic/gin"

	"runup/server/internal/httpapi"
	"runup/server/internal/ratelimit"
)

type handler struct {
	corpus        *Corpus
	searchLimiter *ratelimit.Limiter
}

func (h handler) ListLibraryDocuments(c *gin.Context) {
	httpapi.Respond(c, h.corpus.Catalog(), nil)
}

func (h handler) GetLibraryPage(c *gin.Context, documentID Identifier, params GetLibraryPageParams) {
	found, err := h.corpus.FindPage(documentID, params.Locator)
	httpapi.Respond(c, found, err)
}

func (h handler) DownloadLibraryFile(c *gin.Context, documentID Identifier, kind LibraryFileKind, params DownloadLibraryFileParams) {
	path, err := h.corpus.FindFilePath(documentID, kind, params.Version)
	if err != nil {
		httpapi.Fail(c, err)
		return
	}
	c.Header("Content-Type", "application/octet-stream")
	// The app stores the file itself, and an HTTP cache could answer a range with the wrong one.
	c.Header("Cache-Control", "no-store")
	c.File(path)
}

func (h handler) SearchLibrary(c *gin.Context, params SearchLibraryParams) {
	if !httpapi.AllowRequest(c, h.searchLimiter, httpapi.UserID(c)) {
		return
	}
	documentID := ""
	if params.DocumentID != nil {
		documentID = *params.DocumentID
	}
	results, err := h.corpus.Search(params.Query, documentID)
	httpapi.Respond(c, LibrarySearchResults{Results: results}, err)
}
