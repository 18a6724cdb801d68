package places

import (
	"embed"
	"fmt"
	"sync"
)

//go:embed data/*.csv
var bundledFiles embed.FS

// getBundledSnapshot indexes the embedded list once per process. It panics on an
// invalid embedded file, which the package's tests rule out.
var getBundledSnapshot = sync.OnceValue(func() *snapshot {
	bundled, err := readBundledPlaces()
	if err != nil {
		panic(fmt.Errorf("read bundled places: %w", err))
	}
	return newSnapshot(bundled)
})

func readBundledPlaces() ([]Place, error) {
	entries, err := bundledFiles.ReadDir("data")
	if err != nil {
		return nil, err
	}
	var bundled []Place
	for _, entry := range entries {
		content, err := bundledFiles.ReadFile("data/" + entry.Name())
		if err != nil {
			return nil, err
		}
		file, err := ParseFile(content)
		if err != nil {
			return nil, fmt.Errorf("%s: %w", entry.Name(), err)
		}
		for _, row := range file.Rows {
			bundled = append(bundled, row.Place)
		}
	}
	return bundled, nil
}
