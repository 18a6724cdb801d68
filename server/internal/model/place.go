package model

// ImportedPlace is a place that an operator added to the bundled list.
type ImportedPlace struct {
	Key        string `gorm:"primaryKey"`
	Name       string
	NameUr     string
	Category   string
	Region     string
	Lat        float64
	Lng        float64
	Aliases    []string `gorm:"serializer:json"`
	Population int
	Source     string
}
