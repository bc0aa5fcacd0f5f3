package uploads

import (
	"os"
	"path/filepath"
	"time"
)

// Config holds the settings of upload processing.
type Config struct {
	TesseractPath string `env:"TESSERACT_PATH" envDefault:"tesseract"`
	// CacheDirectory holds PDFium's compiled code. The default is in the user's cache directory.
	CacheDirectory string `env:"UPLOAD_CACHE_DIR"`
	// CompileAtStartup fills the cache in the background. Without it, the first PDF does.
	CompileAtStartup bool          `env:"UPLOAD_COMPILE_AT_STARTUP" envDefault:"true"`
	Timeout          time.Duration `env:"UPLOAD_TIMEOUT" envDefault:"10m"`
	// RecoveryInterval is how often jobs that Redis does not have are enqueued again.
	RecoveryInterval time.Duration `env:"UPLOAD_RECOVERY_INTERVAL" envDefault:"15s"`
}

// ResolveCacheDirectory returns CacheDirectory or its default. A user without a cache directory
// gets one in dataDirectory.
func (c Config) ResolveCacheDirectory(dataDirectory string) string {
	if c.CacheDirectory != "" {
		return c.CacheDirectory
	}
	if userDirectory, err := os.UserCacheDir(); err == nil {
		return filepath.Join(userDirectory, "runup", "pdfium")
	}
	return filepath.Join(dataDirectory, "cache")
}
