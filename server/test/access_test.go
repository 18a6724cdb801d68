package test

import (
	"cmp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/test/fixture"
)

func TestOnlyTheListedOperationsArePublic(t *testing.T) {
	var publicIDs []string
	for _, operation := range newOperationEnv(t).operations {
		if operation.isPublic {
			publicIDs = append(publicIDs, operation.OperationID)
		}
	}

	require.ElementsMatch(t, []string{
		"getHealth", "getReadiness", "getConfig", "openSocket", "getSharePage", "getShareAsset",
		"sendCode", "createSession", "receiveQueryCallback", "receiveBodyCallback",
	}, publicIDs)
}

func TestEveryOperationUnderReviewRequiresTheReviewerRole(t *testing.T) {
	for _, operation := range newOperationEnv(t).operations {
		assert.Equal(t, strings.HasPrefix(operation.pathTemplate, "/review/"), operation.role == apigen.RoleReviewer, operation.OperationID)
	}
}

func TestEveryPrivateOperationRefusesASignedOutCaller(t *testing.T) {
	env := newOperationEnv(t)

	for _, operation := range env.operations {
		if !operation.isPublic {
			assert.EqualValues(t, "UNAUTHENTICATED", operation.getRefusalCode(t, env.signedOut), operation.OperationID)
		}
	}
}

func TestEveryOperationRefusesEachWrongRole(t *testing.T) {
	env := newOperationEnv(t)
	unregistered := env.signIn(t, env.generatePhone())
	// Every registered user holds the passenger role.
	callersWithoutRole := map[apigen.Role][]actor{
		apigen.RolePassenger: {unregistered},
		apigen.RoleCaptain:   {unregistered, env.ride.passenger, env.reviewer},
		apigen.RoleReviewer:  {unregistered, env.ride.passenger, env.ride.captain},
	}

	for _, operation := range env.operations {
		for _, caller := range callersWithoutRole[operation.role] {
			assert.EqualValues(t, "FORBIDDEN", operation.getRefusalCode(t, caller), operation.OperationID)
		}
	}
}

func TestEveryOperationRefusesASuspendedUserUnlessItDeclaresOtherwise(t *testing.T) {
	env := newOperationEnv(t)

	for _, operation := range env.operations {
		if operation.isPublic {
			continue
		}
		// Each call has its own user, because two of the operations end her session.
		caller := env.createUser(t, "Hira Shah", cmp.Or(operation.role, apigen.RolePassenger))
		env.reviewer.suspendUser(t, caller)

		isRefused := operation.getRefusalCode(t, caller) == "ACCOUNT_SUSPENDED"

		assert.Equal(t, operation.Extensions["x-allow-suspended"] != true, isRefused, operation.OperationID)
	}
}

func TestEveryOperationRefusesAnotherUsersIDs(t *testing.T) {
	env := newOperationEnv(t)
	passenger := env.createPassenger(t)
	// Any car captain may offer on the request, so this one has a rickshaw.
	captain := env.createCaptain(t, func(c *fixture.Captain) { c.Vehicle.Type = apigen.VehicleTypeRickshaw })

	for _, operation := range env.operations {
		hasPathID := strings.Contains(operation.pathTemplate, "{id}")
		if operation.role == apigen.RoleReviewer || (!hasPathID && operation.strangerCode == "") {
			continue
		}
		stranger := passenger
		if operation.role == apigen.RoleCaptain {
			stranger = captain
		}

		require.NotEmpty(t, operation.strangerCode, "%s has an id in its path", operation.OperationID)
		assert.Equal(t, operation.strangerCode, operation.getRefusalCode(t, stranger), operation.OperationID)
	}
}
