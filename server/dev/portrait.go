package main

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"slices"
)

const portraitSidePx = 384

var (
	scarfColors = []color.RGBA{{15, 110, 104, 255}, {122, 62, 128, 255}, {178, 74, 58, 255}, {48, 82, 140, 255}, {176, 128, 40, 255}}
	skinColor   = color.RGBA{222, 172, 134, 255}
	hairColor   = color.RGBA{52, 38, 34, 255}
	lipColor    = color.RGBA{170, 84, 82, 255}
)

// ellipse is measured in percent of the portrait's side.
type ellipse struct {
	centerX, centerY, radiusX, radiusY float64
	fill                               color.RGBA
}

func (e ellipse) containsPixel(x, y int) bool {
	offsetX := (float64(x)*100/portraitSidePx - e.centerX) / e.radiusX
	offsetY := (float64(y)*100/portraitSidePx - e.centerY) / e.radiusY
	return offsetX*offsetX+offsetY*offsetY <= 1
}

// drawPortrait returns a PNG of a woman in a headscarf, whose colour depends on index.
func drawPortrait(index int, background color.RGBA) ([]byte, error) {
	scarfColor := scarfColors[index%len(scarfColors)]
	frontToBack := []ellipse{
		{43, 45, 1.7, 2.1, hairColor},
		{57, 45, 1.7, 2.1, hairColor},
		{50, 54.5, 6.5, 3, skinColor},
		{50, 56.5, 5.5, 3, lipColor},
		{50, 48, 16, 17, skinColor},
		{50, 43, 16.5, 17, hairColor},
		{50, 47, 25, 31, scarfColor},
		{50, 103, 41, 36, scarfColor},
		{50, 50, 100, 100, background},
	}
	portrait := image.NewRGBA(image.Rect(0, 0, portraitSidePx, portraitSidePx))
	for y := range portraitSidePx {
		for x := range portraitSidePx {
			shapeIndex := slices.IndexFunc(frontToBack, func(shape ellipse) bool { return shape.containsPixel(x, y) })
			portrait.SetRGBA(x, y, frontToBack[shapeIndex].fill)
		}
	}
	var content bytes.Buffer
	err := png.Encode(&content, portrait)
	return content.Bytes(), err
}
