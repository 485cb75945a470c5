package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/access"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/review"
)

func newIssueTokenCommand() *cobra.Command {
	var lifetime time.Duration
	command := &cobra.Command{
		Use:   "issue-token NAME",
		Short: "Print a link that signs a maintainer in to the review page",
		Long: "Print a sign-in link for the maintainer NAME, which the history records with each correction.\n" +
			"REVIEW_SIGNING_KEY and REVIEW_PUBLIC_URL must be those of `serve`. Anyone who has the link can use it until it expires.",
		Example: `  stationfeed issue-token "Your Name" --lifetime 72h`,
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			settings, err := config.Load[config.Review]()
			if err != nil {
				return err
			}
			signer, err := access.NewSigner(settings.SigningKey)
			if err != nil {
				return err
			}
			token, err := signer.IssueToken(arguments[0], lifetime, time.Now())
			if err != nil {
				return err
			}
			fmt.Fprintln(command.OutOrStdout(), review.FormatSignInLink(settings.PublicURL, token))
			return nil
		},
	}
	command.Flags().DurationVar(&lifetime, "lifetime", 12*time.Hour, "time until the link and its session expire, at most 720h")
	return command
}
