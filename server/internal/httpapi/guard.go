package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"saheli/server/internal/apperror"
	"saheli/server/internal/auth"
	"saheli/server/internal/model"
)

const (
	principalKey = "principal"
	maxBodyBytes = 64 << 10
)

// guard enforces what openapi.yaml declares, in the order: session, rate, role, schema.
type guard struct {
	auth       *auth.Service
	operations map[routeKey]operation

	// The limits by address are generous, because carriers put many phones behind one address.
	signInLimiter  *rateLimiter
	addressLimiter *rateLimiter
	userLimiter    *rateLimiter
}

func newGuard(authService *auth.Service, operations map[routeKey]operation) *guard {
	return &guard{
		auth:           authService,
		operations:     operations,
		signInLimiter:  newRateLimiter(2, 200),
		addressLimiter: newRateLimiter(500, 20_000),
		userLimiter:    newRateLimiter(20, 300),
	}
}

func (g *guard) admitRequest(c *gin.Context) {
	if err := g.checkRequest(c); err != nil {
		WriteError(c, err)
	}
}

func (g *guard) checkRequest(c *gin.Context) error {
	declared, ok := g.operations[routeKey{c.Request.Method, c.FullPath()}]
	if !ok {
		return apperror.ErrNotFound
	}
	if err := g.checkAccess(c, declared); err != nil {
		return err
	}
	if !declared.isMultipart {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	}
	if declared.isPlain {
		return nil
	}
	return validateRequest(c, declared.route)
}

func (g *guard) checkAccess(c *gin.Context, declared operation) error {
	if declared.isPublic {
		if strings.HasPrefix(declared.route.Path, "/auth/") {
			return g.signInLimiter.take(c.ClientIP())
		}
		return g.addressLimiter.take(c.ClientIP())
	}

	principal, err := g.auth.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	c.Set(principalKey, principal)
	if err := g.userLimiter.take(principal.User.ID.String()); err != nil {
		return err
	}
	if declared.requiredRole != "" && !principal.User.HasRole(declared.requiredRole) {
		return apperror.ErrForbidden.WithMessage("operation requires role %s", declared.requiredRole)
	}
	if principal.User.IsSuspended() && !declared.allowsSuspended {
		return apperror.ErrSuspended
	}
	return nil
}

// getPrincipal returns the session of an operation that is not public.
func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalKey).(auth.Principal)
}

// getUser returns the signed-in user of an operation that is not public.
func getUser(ctx context.Context) model.User {
	return getPrincipal(ctx).User
}
