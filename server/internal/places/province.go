package places

// provincesByCode is keyed by GeoNames admin1 code.
var provincesByCode = map[string]Name{
	"02": {English: "Balochistan", Urdu: "بلوچستان"},
	"03": {English: "Khyber Pakhtunkhwa", Urdu: "خیبر پختونخوا"},
	"04": {English: "Punjab", Urdu: "پنجاب"},
	"05": {English: "Sindh", Urdu: "سندھ"},
	"06": {English: "Azad Kashmir", Urdu: "آزاد کشمیر"},
	"07": {English: "Gilgit-Baltistan", Urdu: "گلگت بلتستان"},
	"08": {English: "Islamabad Capital Territory", Urdu: "وفاقی دارالحکومت"},
}

var countryName = Name{English: "Pakistan", Urdu: "پاکستان"}

func isProvince(region string) bool {
	for _, province := range provincesByCode {
		if province.English == region {
			return true
		}
	}
	return false
}
