package main

import (
	"strings"
	"testing"

	"github.com/spf13/cobra"
	"github.com/stretchr/testify/require"
)

// executeCommand returns the command's standard output and standard error.
func executeCommand(t *testing.T, arguments ...string) (string, error) {
	return executeWithArguments(t, newRootCommand(), arguments)
}

func executeWithArguments(t *testing.T, root *cobra.Command, arguments []string) (string, error) {
	var output strings.Builder
	root.SetArgs(arguments)
	root.SetOut(&output)
	root.SetErr(&output)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

func TestIssueTokenPrintsOnlyTheLink(t *testing.T) {
	t.Setenv("REVIEW_SIGNING_KEY", strings.Repeat("k", 32))
	t.Setenv("REVIEW_PUBLIC_URL", "https://example.com")

	output, err := executeCommand(t, "issue-token", "Maintainer")

	require.NoError(t, err)
	require.Regexp(t, `^https://example\.com/review/sign-in\?token=[\w.-]+\n$`, output)
}

func TestMissingArgumentErrorHasUsage(t *testing.T) {
	_, err := executeCommand(t, "issue-token")

	require.EqualError(t, err, "accepts 1 arg(s), received 0; usage: stationfeed issue-token NAME [flags]")
}
