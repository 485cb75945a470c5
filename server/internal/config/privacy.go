package config

// Privacy holds the operator's details on the page /privacy.
type Privacy struct {
	OperatorName  string `env:"OPERATOR_NAME"`
	OperatorEmail string `env:"OPERATOR_EMAIL" validate:"omitempty,email"`
}
