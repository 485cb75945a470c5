package station

// productBrands holds the products that are one company's trade marks.
var productBrands = map[string]Brand{
	"XP100": BrandIOCL, "XP95": BrandIOCL,
	"Power 100": BrandHPCL, "Power 95": BrandHPCL,
	"Speed 100": BrandBPCL, "Speed 97": BrandBPCL, "Speed": BrandBPCL,
}

// GetProductBrand returns the only brand that sells the product with name, or the empty string when any brand can.
func GetProductBrand(name string) Brand {
	return productBrands[name]
}
