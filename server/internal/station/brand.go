package station

// Brand is an oil company's lower-case code.
type Brand string

// The supported brands.
const (
	BrandIOCL   Brand = "iocl"
	BrandHPCL   Brand = "hpcl"
	BrandBPCL   Brand = "bpcl"
	BrandJioBP  Brand = "jiobp"
	BrandNayara Brand = "nayara"
	BrandShell  Brand = "shell"
)

var brandNames = map[Brand]string{
	BrandIOCL:   "IndianOil",
	BrandHPCL:   "HP",
	BrandBPCL:   "Bharat Petroleum",
	BrandJioBP:  "Jio-bp",
	BrandNayara: "Nayara",
	BrandShell:  "Shell",
}

// FindBrand returns the brand whose code or display name is text, ignoring case,
// spaces and punctuation. The result is empty when there is none.
func FindBrand(text string) Brand {
	key := FoldKey(text)
	for brand, name := range brandNames {
		if key == string(brand) || key == FoldKey(name) {
			return brand
		}
	}
	return ""
}

// IsValid reports whether b is a supported brand.
func (b Brand) IsValid() bool {
	return brandNames[b] != ""
}

// DisplayName returns the name that riders see.
func (b Brand) DisplayName() string {
	return brandNames[b]
}

// LocatorName returns the default source label of the brand's locator data.
func (b Brand) LocatorName() string {
	return b.DisplayName() + " outlet locator"
}

// IDPrefix returns the prefix of the brand's station IDs.
func (b Brand) IDPrefix() string {
	return string(b) + "-"
}
